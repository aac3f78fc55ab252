import { createMemoryStorage } from '../../../test/memoryServices';
import { openPartition } from '../../services/storage/partition';
import { createQueue } from './queue';

async function arrangeQueue() {
  const partition = await openPartition(createMemoryStorage(), 'test', jest.fn());
  const sendTask = jest.fn(async (_task: string, _id: string) => {});
  return { sendTask, queue: createQueue(partition, 'test', { sendTask, isReady: () => true }) };
}

test('sends only the latest task of a resource', async () => {
  const { queue, sendTask } = await arrangeQueue();
  queue.enqueue('a', 'earlier');
  queue.enqueue('a', 'later');

  await queue.drain();

  expect(sendTask.mock.calls).toEqual([['later', 'a']]);
});

test('skips a task that was removed while an earlier one was in flight', async () => {
  const { queue, sendTask } = await arrangeQueue();
  queue.enqueue('a', 'first');
  queue.enqueue('b', 'second');
  sendTask.mockImplementationOnce(async () => queue.removeEntries(new Set(['b'])));

  await queue.drain();

  expect(sendTask.mock.calls).toEqual([['first', 'a']]);
});
