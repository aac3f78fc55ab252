import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network';

export function createDeviceNetwork(): Network {
  // The default reachability probe calls a third-party host; API requests already tell us.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
