import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { buildUser } from './test/factories';
import { advanceTime, pressButton } from './test/renderApp';
import { resetRecognizer } from './test/speech/speechRecognitionStub';
import { createStubServer } from './test/stubServer';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => require('./test/speech/audioStub'));
jest.mock('expo-speech-recognition', () => require('./test/speech/speechRecognitionStub'));

test('the production entry signs a user in and shows a bundled topic', async () => {
  const user = buildUser();
  const server = createStubServer(user);
  server.handle('POST /auth/verify', () => ({ body: { user, token: 'token', isNewUser: true } }));
  axios.defaults.adapter = server.http.defaults.adapter;
  process.env.EXPO_PUBLIC_API_URL = server.http.defaults.baseURL;
  resetRecognizer();

  require('./index');
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<Root />);
  await advanceTime();
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email'), user.email);
  await pressButton('Send code');
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');
  await advanceTime();
  await pressButton('Allow microphone');
  await pressButton('No reminders');

  expect(screen.getByTestId('hero-topic-title')).toBeOnTheScreen();
});
