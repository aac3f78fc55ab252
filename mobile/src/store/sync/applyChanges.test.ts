import { arrangeAccount } from '../../../test/arrangeAccount';
import { buildSession, buildSummary } from '../../../test/factories';
import { buildMemorizationTest } from '../../../test/importFactories';
import { PASSING_TRANSCRIPT, submitExplanation } from '../../../test/practiceSteps';
import { summarizeSession } from '../../domain/progress/sessionSummary';
import { updateUser } from '../profileActions';
import { fetchSession, transcribeSession } from '../sessionActions';
import { startRound } from '../testRunActions';
import { applyChanges, removeLocalRecords } from './applyChanges';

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
