import fc from 'fast-check';
import { mock } from 'node:test';
import { countUnsentItems } from '../src/store/sync/outbox';
import { runSchedule, schedules } from './convergence/schedule';
import { countServerFiles, expect, logInUser, test } from './support';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 25);
const TIMEOUT_PER_SCHEDULE_MS = 6000;

// The app logs each injected fault.
test.beforeAll(() => void mock.method(console, 'warn', () => {}));
test.afterAll(() => mock.restoreAll());

test('two devices converge on the server’s data under any schedule of faults', async () => {
  test.setTimeout(SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS);

  const property = fc.asyncProperty(schedules, async (schedule) => {
    const user = await logInUser({ timezone: 'UTC' });

    const { devices, submittedSessionIds, savedProgramIds, deletedIds } = await runSchedule(
      user,
      schedule,
    );

    const { data: stored } = await user.api.getChanges();
    const listRemaining = (ids: Set<string>) => [...ids].filter((id) => !deletedIds.has(id)).sort();
    const listIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
    const today = new Date().toISOString().slice(0, 10);
    const progress = devices[0].describeProgress(today);
    expect(listIds(stored.sessions), 'sessions on the server').toEqual(
      listRemaining(submittedSessionIds),
    );
    expect(listIds(stored.programs), 'programs on the server').toEqual(
      listRemaining(savedProgramIds),
    );
    expect(await countServerFiles(user), 'recordings on the server').toBe(stored.sessions.length);
    expect(listIds(progress.sessions), 'sessions on a device').toEqual(listIds(stored.sessions));
    expect(listIds(progress.programs), 'programs on a device').toEqual(listIds(stored.programs));
    expect(devices[1].describeProgress(today), 'the other device').toEqual(progress);
    expect(
      devices.map(({ account }) => countUnsentItems(account.outbox)),
      'unsent items',
    ).toEqual([0, 0]);
  });

  await fc.assert(property, { seed: 20270115, numRuns: SCHEDULE_COUNT, endOnFailure: true });
});
