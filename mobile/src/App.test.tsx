import { screen } from '@testing-library/react-native';
import { stubAppState } from '../test/appState';
import { launchApp, pressButton } from '../test/renderApp';
import { createTestDevice } from '../test/testDevice';
import { loadAppStore } from './store/appStore';

test('offers recovery when the stored state cannot be loaded', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  jest
    .spyOn(device.services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('locked'));
  await launchApp(device);

  await pressButton('Back to SayGist');

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('requests the server configuration again on return to the app', async () => {
  const emitAppState = stubAppState();
  const device = createTestDevice();
  device.server.isReachable = false;
  await launchApp(device);
  device.server.isReachable = true;

  await emitAppState('active');

  expect(device.server.requests.map(({ route }) => route)).toContain('GET /config');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)(
  'with the theme "%s", sets the scheme of system views to "%s"',
  async (theme, expected) => {
    const device = createTestDevice();
    const app = await loadAppStore(device.services);
    app.device.setState({ theme });
    await app.partition.close();

    await launchApp(device);

    expect(device.services.setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
