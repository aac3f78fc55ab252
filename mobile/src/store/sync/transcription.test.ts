import { arrangeAccount } from '../../../test/arrangeAccount';
import { buildSession } from '../../../test/factories';
import { PASSING_TRANSCRIPT, submitExplanation } from '../../../test/practiceSteps';
import { buildErrorReply } from '../../../test/stubServer';
import { summarizeSession } from '../../domain/progress/sessionSummary';
import { discardRejectedWork, fetchSession } from '../sessionActions';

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
