import NetInfo from '@react-native-community/netinfo';
import { stubAppState } from '../../../test/appState';
import { createDeviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('reads the network state again on return to the app', async () => {
  const emitAppState = stubAppState();
  createDeviceNetwork();

  await emitAppState('background');
  await emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
