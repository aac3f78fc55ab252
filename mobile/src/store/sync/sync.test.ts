import { AxiosError } from 'axios';
import { arrangeAccount } from '../../../test/arrangeAccount';
import { submitExplanation } from '../../../test/practiceSteps';
import { buildErrorReply } from '../../../test/stubServer';
import type { TestDevice } from '../../../test/testDevice';
import { updateUser } from '../profileActions';
import { countUnsentItems, findRejection } from './outbox';

function listWrites({ server }: TestDevice) {
  return server.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));
}

test('submitting with a transcript makes no request', async () => {
  const { device, server, account } = await arrangeAccount();

  await submitExplanation(account, device);

  expect(server.requests).toEqual([]);
});

test('sends the session and then its recording', async () => {
  const { device, account } = await arrangeAccount();
  const id = await submitExplanation(account, device);

  await account.sync.run();

  expect(listWrites(device)).toEqual([`PUT /sessions/${id}`, `PUT /sessions/${id}/recording`]);
});

test('stores a change on the phone before sending it', async () => {
  const { device, server, account } = await arrangeAccount();
  const events: string[] = [];
  await account.partition.flush();
  jest.spyOn(device.services.keyValueStorage, 'multiSet').mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('stored');
  });
  server.handle('PATCH /me', () => {
    events.push('sent');
    return { status: 204 };
  });
  updateUser(account, { reminderTime: '07:30' });

  await account.sync.run();

  expect(events).toEqual(['stored', 'sent']);
});

test('keeps unsent work through many failures and a restart', async () => {
  const { device, account } = await arrangeAccount();
  device.setOnline(false);
  await submitExplanation(account, device);
  for (let count = 0; count < 20; count += 1) await account.sync.run();

  const restarted = await device.openAccount();

  expect(countUnsentItems(restarted.outbox)).toBe(1);
});

test.each([
  [429, 'rate_limited'],
  [503, 'unavailable'],
] as const)('retries after the status %i', async (status, code) => {
  const { device, server, account } = await arrangeAccount();
  await submitExplanation(account, device);
  server.handle('PUT /sessions/*', () => buildErrorReply(status, code));
  await account.sync.run();

  server.handle('PUT /sessions/*', () => ({ status: 204 }));
  await account.sync.run();

  expect(countUnsentItems(account.outbox)).toBe(0);
});

test('keeps a rejected session visible without blocking the next one', async () => {
  const { device, server, account } = await arrangeAccount();
  const rejectedId = await submitExplanation(account, device);
  await submitExplanation(account, device);
  server.handle(`PUT /sessions/${rejectedId}`, () =>
    buildErrorReply(422, 'invalid_request', 'Invalid.'),
  );

  await account.sync.run();

  expect(findRejection(account.outbox)).toBe('Invalid.');
  expect(countUnsentItems(account.outbox)).toBe(1);
});

test('does not repeat a rejected request', async () => {
  const { device, server, account } = await arrangeAccount();
  server.handle('PATCH /me', () => buildErrorReply(422, 'invalid_request'));
  updateUser(account, { reminderTime: '07:30' });

  await account.sync.run();
  await account.sync.run();

  expect(listWrites(device)).toEqual(['PATCH /me']);
});

test('repeats a rejected request once its rejection is cleared', async () => {
  const { device, server, account } = await arrangeAccount();
  server.handle('PATCH /me', () => buildErrorReply(422, 'invalid_request'));
  updateUser(account, { reminderTime: '07:30' });
  await account.sync.run();

  account.outbox.records.clearRejections();
  await account.sync.run();

  expect(listWrites(device)).toEqual(['PATCH /me', 'PATCH /me']);
});

test('drops a task whose resource the server has deleted', async () => {
  const { device, server, account } = await arrangeAccount();
  const id = await submitExplanation(account, device);
  server.handle('PUT /sessions/*', () => buildErrorReply(410, 'deleted'));

  await account.sync.run();

  expect(account.outbox.records.findEntry(id)).toBeUndefined();
});

test('keeps a change that was made while the previous one was in flight', async () => {
  const { server, account } = await arrangeAccount();
  updateUser(account, { reminderTime: '07:30' });
  server.handle('PATCH /me', () => {
    updateUser(account, { reminderTime: '08:00' });
    return { status: 204 };
  });

  await account.outbox.records.drain();

  expect(account.outbox.records.getState().entries).toMatchObject([
    { task: { changes: { reminderTime: '08:00' } } },
  ]);
});

test.each([
  ['uploads no recording before its session is saved', 'PUT /sessions/*', /recording$/],
  ['requests no transcript before the upload', 'PUT /sessions/*/recording', /transcription$/],
])('%s', async (_, failingRoute, dependentRoute) => {
  const { device, server, account } = await arrangeAccount();
  server.handle(failingRoute, () => buildErrorReply(503, 'unavailable'));
  await submitExplanation(account, device, null);

  await account.sync.run();

  expect(listWrites(device)).not.toContainEqual(expect.stringMatching(dependentRoute));
});

test('requests no in-depth score before its session is saved', async () => {
  const { device, server, account } = await arrangeAccount();
  server.handle('PUT /sessions/*', () => buildErrorReply(503, 'unavailable'));
  const id = await submitExplanation(account, device);
  account.outbox.scores.enqueue(id, null);

  await account.sync.run();

  expect(listWrites(device)).not.toContain(`POST /sessions/${id}/score`);
});

test('keeps the request for an in-depth score when its connection is lost', async () => {
  const { device, server, account } = await arrangeAccount();
  server.handle('POST /sessions/*/score', () => Promise.reject(new AxiosError('Network Error')));
  const id = await submitExplanation(account, device);
  account.outbox.scores.enqueue(id, null);

  await account.sync.sendScoreRequests();

  expect(account.outbox.scores.findEntry(id)).toMatchObject({ rejection: null });
});

test('keeps a new token when the server refuses the previous one', async () => {
  const { server, account } = await arrangeAccount();
  server.handle('GET /changes', () => {
    account.credentials.setState({ token: 'renewed' });
    return buildErrorReply(401, 'unauthorized');
  });

  await account.sync.run();

  expect(account.credentials.getState().token).toBe('renewed');
});

test('keeps the queue when the token has expired', async () => {
  const { device, server, account } = await arrangeAccount();
  await submitExplanation(account, device);
  server.handle('PUT /sessions/*', () => buildErrorReply(401, 'unauthorized'));

  await account.sync.run();

  expect(account.credentials.getState().token).toBeNull();
  expect(countUnsentItems(account.outbox)).toBe(1);
});

test('makes no request without a token', async () => {
  const { device, server, account } = await arrangeAccount();
  await submitExplanation(account, device);
  account.credentials.setState({ token: null });

  await account.sync.run();

  expect(server.requests).toEqual([]);
});

test('sends a session while an earlier recording is still uploading', async () => {
  const { device, server, account } = await arrangeAccount();
  const uploadStarted = new Promise((resolve) => {
    server.handle('PUT /sessions/*/recording', () => new Promise(() => resolve(null)));
  });
  await submitExplanation(account, device);
  void account.sync.run();
  await uploadStarted;
  const id = await submitExplanation(account, device);

  await account.outbox.records.drain();

  expect(listWrites(device)).toContain(`PUT /sessions/${id}`);
});
