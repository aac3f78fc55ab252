import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { logWarning } from '../logging';
import type { Network } from './network';

export function createDeviceNetwork(): Network {
  // The default reachability probe calls a third-party host, and API requests make it redundant.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happened while the app was in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    NetInfo.refresh().catch((error: unknown) => {
      logWarning('Refreshing the network state failed.', error);
    });
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
