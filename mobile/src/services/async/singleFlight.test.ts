import { createSingleFlight } from './singleFlight';

test('calls made during a run share one further run', async () => {
  const task = jest.fn(async () => {});
  const runTask = createSingleFlight(task);

  await Promise.all([runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not fail the next one', async () => {
  const task = jest.fn(async () => {}).mockRejectedValueOnce(new Error('The first run failed.'));
  const runTask = createSingleFlight(task);

  const results = await Promise.allSettled([runTask(), runTask()]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
