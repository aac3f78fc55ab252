import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real component loads its font asynchronously, after the test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-keep-awake');
// Handled failures, such as a lost connection, are logged by design.
jest.mock('../src/services/logging');
jest.mock('expo-audio', () => {
  const player = { replace: jest.fn(), play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  return {
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 0 }),
  };
});
