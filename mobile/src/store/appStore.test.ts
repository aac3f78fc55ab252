import { buildTopic, buildUser } from '../../test/factories';
import { submitExplanation } from '../../test/practiceSteps';
import { createTestDevice } from '../../test/testDevice';
import { getAppStore, loadAppStore } from './appStore';
import { completeSignIn, renewToken, signOut } from './authActions';
import { countUnsentItems } from './sync/outbox';

async function arrangeUnsentSession() {
  const device = createTestDevice();
  await device.openAccount();
  const app = await loadAppStore(device.services);
  const account = app.runtime.getState().account!;
  await submitExplanation(account, device);
  return { device, app, account, storage: device.services.keyValueStorage };
}

test('another user sees none of the previous user’s data', async () => {
  const { app } = await arrangeUnsentSession();

  await completeSignIn(app, { user: buildUser(), token: 'other', isNewUser: true });

  expect(app.runtime.getState().account?.history.getState().sessions).toEqual([]);
});

test('unsent work is still queued after signing out and in again', async () => {
  const { app, device } = await arrangeUnsentSession();

  await signOut(app);

  expect(countUnsentItems((await device.openAccount()).outbox)).toBe(1);
});

test('a renewal in flight does not store its token after signing out', async () => {
  const { app, account, device } = await arrangeUnsentSession();
  const { tokenStorage } = device.services;
  const deleteToken = tokenStorage.deleteToken;
  const renewal = renewToken(account);
  jest.spyOn(tokenStorage, 'deleteToken').mockImplementation(async () => {
    await deleteToken();
    await renewal;
  });

  await signOut(app);

  expect(await tokenStorage.getToken()).toBeNull();
});

test('opens the stored data without a token when the token is unreadable', async () => {
  const { device } = await arrangeUnsentSession();
  jest.spyOn(device.services.tokenStorage, 'getToken').mockRejectedValue(new Error('Keystore.'));

  const { credentials, history } = await device.openAccount();

  expect(credentials.getState().token).toBeNull();
  expect(history.getState().sessions).toHaveLength(1);
});

test('a recreated Android activity gets the stores that are already loaded', async () => {
  const { services } = createTestDevice();

  expect(await getAppStore(services)).toBe(await getAppStore(services));
});

test('stores every value with its format version', async () => {
  const { storage } = await arrangeUnsentSession();

  const versions = [...storage.values.values()].map((text) => JSON.parse(text).version);

  expect(new Set(versions)).toEqual(new Set([1]));
});

test('reports a full store', async () => {
  const { app, account, device, storage } = await arrangeUnsentSession();
  storage.isFull = true;

  await submitExplanation(account, device);

  expect(app.runtime.getState().isStorageFailing).toBe(true);
});

test('stores the work held in memory once the store has space again', async () => {
  const { account, device, storage } = await arrangeUnsentSession();
  storage.isFull = true;
  await submitExplanation(account, device);

  storage.isFull = false;
  await account.partition.flush();

  expect(countUnsentItems((await device.openAccount()).outbox)).toBe(2);
});

test('pulls the whole history again when a stored month is corrupt', async () => {
  const { account, device, storage } = await arrangeUnsentSession();
  await account.sync.run();
  await account.partition.close();
  storage.values.set(`saygist/users/${device.user.id}/history/2027-01`, '{');

  const { sync } = await device.openAccount();

  expect(sync.getState().hasPulled).toBe(false);
});

describe('with a corrupt queue', () => {
  async function relaunchWithCorruptQueue() {
    const { device, storage } = await arrangeUnsentSession();
    storage.values.set(`saygist/users/${device.user.id}/queues/records`, '{"version":1,"da');
    const app = await loadAppStore(device.services);
    await app.runtime.getState().account?.partition.flush();
    return { storage, runtime: app.runtime.getState() };
  }

  test('reports the unreadable data', async () => {
    expect((await relaunchWithCorruptQueue()).runtime.hasUnreadableData).toBe(true);
  });

  test('queues the unsent session again', async () => {
    const { runtime } = await relaunchWithCorruptQueue();

    expect(runtime.account?.outbox.records.getState().entries).toHaveLength(1);
  });

  test('queues a session that awaits its transcript again', async () => {
    const device = createTestDevice();
    const id = await submitExplanation(await device.openAccount(), device, null);
    const key = `saygist/users/${device.user.id}/queues/transcriptions`;
    device.services.keyValueStorage.values.set(key, '{');

    const { outbox } = await device.openAccount();

    expect(outbox.transcriptions.findEntry(id)?.task).toEqual({ keywords: buildTopic().keywords });
  });

  test('keeps the unreadable text', async () => {
    const { storage } = await relaunchWithCorruptQueue();

    expect([...storage.values.values()].map((text) => JSON.parse(text).data)).toContain(
      '{"version":1,"da',
    );
  });
});
