import { AxiosError } from 'axios';
import { buildSession, buildSummary } from '../../../test/factories';
import { buildMemorizationTest } from '../../../test/importFactories';
import { PASSING_TRANSCRIPT, submitExplanation } from '../../../test/practiceSteps';
import { buildErrorReply } from '../../../test/stubServer';
import { createTestDevice, type TestDevice } from '../../../test/testDevice';
import { summarizeSession } from '../../domain/progress/sessionSummary';
import { updateUser } from '../profileActions';
import { discardRejectedWork, fetchSession, transcribeSession } from '../sessionActions';
import { startRound } from '../testRunActions';
import { applyChanges, removeLocalRecords } from './applyChanges';
import { countUnsentItems, findRejection } from './outbox';

async function arrangeAccount() {
  const device = createTestDevice();
  return { device, server: device.server, account: await device.openAccount() };
}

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

test('pulls from the cursor of the previous pull', async () => {
  const { server, account } = await arrangeAccount();
  server.changes = { cursor: 7 };
  await account.sync.run();
  const getChanges = jest.spyOn(account.api, 'getChanges');

  await account.sync.run();

  expect(getChanges).toHaveBeenCalledWith({ query: { cursor: 7 } });
});

test('pulls every page of changes', async () => {
  const { server, account } = await arrangeAccount();
  server.changes = { hasMore: true };

  await account.sync.run();

  expect(server.requests.map(({ route }) => route)).toEqual(['GET /changes', 'GET /changes']);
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

test('scores a session from the transcript of the server', async () => {
  const { device, server, account } = await arrangeAccount();
  server.handle('POST /sessions/*/transcription', () => ({
    body: { transcript: PASSING_TRANSCRIPT },
  }));
  await submitExplanation(account, device, null);

  await account.sync.run();

  expect(account.history.getState().sessions).toMatchObject([
    { state: 'scored', keywordScore: 60 },
  ]);
});

test('scores a session that another phone left without a transcript', async () => {
  const { server, account } = await arrangeAccount();
  const session = buildSession({ state: 'submitted', keywordScore: null, hasRecording: true });
  account.history.mergeSessions([summarizeSession(session)]);
  server.handle('GET /sessions/*', () => ({ body: session }));
  server.handle('POST /sessions/*/transcription', () => ({
    body: { transcript: PASSING_TRANSCRIPT },
  }));

  await fetchSession(account, session.id);
  await account.sync.run();

  expect(account.history.getState().sessions).toMatchObject([{ keywordScore: 60 }]);
});

test('fails a session without a transcript when its rejected recording is discarded', async () => {
  const { device, server, account } = await arrangeAccount();
  server.handle('PUT /sessions/*/recording', () => buildErrorReply(422, 'recording_unreadable'));
  await submitExplanation(account, device, null);
  await account.sync.run();

  discardRejectedWork(account);

  expect(account.history.getState().sessions).toMatchObject([{ state: 'failed' }]);
});

test('does not replace a scored session with its earlier version', async () => {
  const { device, server, account } = await arrangeAccount();
  const id = await submitExplanation(account, device);
  server.changes = { sessions: [buildSummary({ id, state: 'submitted', keywordScore: null })] };

  await account.sync.run();

  expect(account.history.getState().sessions).toMatchObject([{ state: 'scored' }]);
});

test('removes a deleted session and its recording from the phone', async () => {
  const { device, server, account } = await arrangeAccount();
  const id = await submitExplanation(account, device);
  server.changes = { deletions: [{ kind: 'session', id }] };

  await account.sync.run();

  expect(account.history.getState().sessions).toEqual([]);
  expect(device.services.files.bytesByName.size).toBe(0);
});

test('does not restore a deleted session from a late response', async () => {
  const { server, account } = await arrangeAccount();
  const session = buildSession();
  account.history.mergeSessions([summarizeSession(session)]);
  server.handle('GET /sessions/*', () => {
    removeLocalRecords(account, new Set([session.id]));
    return { body: session };
  });

  await fetchSession(account, session.id);

  expect(account.history.getState().sessions).toEqual([]);
});

test('does not restore a deleted session from a late transcript', async () => {
  const { server, account } = await arrangeAccount();
  const session = buildSession({ state: 'submitted', keywordScore: null });
  server.handle('GET /sessions/*', () => ({ body: session }));
  server.handle('POST /sessions/*/transcription', () => {
    removeLocalRecords(account, new Set([session.id]));
    return { body: { transcript: PASSING_TRANSCRIPT } };
  });
  account.history.mergeSessions([summarizeSession(session)]);

  await transcribeSession(account, session.id, []);

  expect(account.history.getState().sessions).toEqual([]);
});

test('removes the unfinished round of a deleted test', async () => {
  const { server, account } = await arrangeAccount();
  const deletedTest = buildMemorizationTest();
  startRound(account, deletedTest, false);
  server.changes = { deletions: [{ kind: 'test', id: deletedTest.id }] };

  await account.sync.run();

  expect(account.drafts.testRuns.getState().runByTestId).toEqual({});
});

test('keeps an unsent setting when older data is pulled', async () => {
  const { account } = await arrangeAccount();
  const { data: olderChanges } = await account.api.getChanges();
  updateUser(account, { reminderTime: '07:30' });

  applyChanges(account, olderChanges);

  expect(account.profile.getState().user.reminderTime).toBe('07:30');
});
