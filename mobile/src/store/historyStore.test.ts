import { buildSummary } from '../../test/factories';
import { createTestDevice } from '../../test/testDevice';

test('orders the history by submission time, whatever the order of arrival', async () => {
  const { history } = await createTestDevice().openAccount();
  const sessions = ['2027-01-03', '2026-12-31', '2027-01-02'].map((localDate) =>
    buildSummary({ localDate }),
  );

  history.mergeSessions(sessions);

  expect(history.getState().sessions).toEqual([sessions[1], sessions[2], sessions[0]]);
});

test('keeps an in-depth score when the version without it arrives later', async () => {
  const { history } = await createTestDevice().openAccount();
  const summary = buildSummary();
  const inDepth = { overall: 70, informativeness: 7, accuracy: 7, structure: 7, delivery: 7 };
  history.mergeSessions([{ ...summary, inDepth }]);

  history.mergeSessions([summary]);

  expect(history.getState().sessions).toMatchObject([{ inDepth }]);
});

test('the only session of a month stays removed after a restart', async () => {
  const device = createTestDevice();
  const { history, partition } = await device.openAccount();
  const summary = buildSummary();
  history.mergeSessions([summary]);

  history.removeSessions(new Set([summary.id]));
  await partition.flush();

  expect((await device.openAccount()).history.getState().sessions).toEqual([]);
});
