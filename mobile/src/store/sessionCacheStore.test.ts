import { submitExplanation } from '../../test/practiceSteps';
import { createTestDevice } from '../../test/testDevice';

const CAPACITY = 30;

async function countFilesAfterOverflow(isSynced: boolean): Promise<number> {
  const device = createTestDevice();
  const account = await device.openAccount();
  for (let count = 0; count <= CAPACITY; count += 1) {
    await submitExplanation(account, device);
    if (isSynced) await account.sync.run();
  }
  return device.services.files.bytesByName.size;
}

test('keeps the recordings of the 30 most recent sessions', async () => {
  expect(await countFilesAfterOverflow(true)).toBe(CAPACITY);
});

test('never deletes an unsent recording', async () => {
  expect(await countFilesAfterOverflow(false)).toBe(CAPACITY + 1);
});
