import { act } from '@testing-library/react-native';
import { stubAppState } from '../../test/appState';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import type { TestDevice } from '../../test/testDevice';
import { updateUser } from '../store/profileActions';

function countRequests({ server }: TestDevice, expectedRoute: string): number {
  return server.requests.filter(({ route }) => route === expectedRoute).length;
}

async function setOnline(device: TestDevice, isOnline: boolean): Promise<void> {
  act(() => device.setOnline(isOnline));
  await advanceTime();
}

test('pulls once at launch', async () => {
  const device = await renderApp();

  expect(countRequests(device, 'GET /changes')).toBe(1);
});

test('renews the token at launch', async () => {
  const device = await renderApp({
    arrange: (_, { server }) =>
      server.handle('POST /auth/refresh', () => ({ body: { token: 'renewed' } })),
  });

  expect(await device.services.tokenStorage.getToken()).toBe('renewed');
});

test('pulls on return to the app', async () => {
  const emitAppState = stubAppState();
  const device = await renderApp();

  await emitAppState('active');

  expect(countRequests(device, 'GET /changes')).toBe(2);
});

test('pulls on reconnection', async () => {
  const device = await renderApp();
  await setOnline(device, false);

  await setOnline(device, true);

  expect(countRequests(device, 'GET /changes')).toBe(2);
});

test('repeats a failed request after 20 s', async () => {
  const device = await renderApp({
    arrange(account, { server }) {
      updateUser(account, { reminderTime: '07:30' });
      server.handle('PATCH /me', () => buildErrorReply(503, 'unavailable'));
    },
  });
  const requestCount = countRequests(device, 'PATCH /me');

  await advanceTime(20_000);

  expect(countRequests(device, 'PATCH /me')).toBeGreaterThan(requestCount);
});

test('repeats a failed write on return to the app, offline too', async () => {
  const emitAppState = stubAppState();
  const device = await renderApp();
  await setOnline(device, false);
  device.services.keyValueStorage.isFull = true;
  await pressButton('Start studying');
  device.services.keyValueStorage.isFull = false;

  await emitAppState('active');

  expect((await device.openAccount()).practice.getState().activeSession).not.toBeNull();
});
