import { screen } from '@testing-library/react-native';
// Phones hold this data. Never edit it: a new format needs a migration and a fixture of its own.
import storedValues from '../test/fixtures/storageVersion1.json';
import { buildProUser } from '../test/factories';
import { PASSING_TRANSCRIPT } from '../test/practiceSteps';
import { launchApp, pressButton } from '../test/renderApp';
import { createTestDevice } from '../test/testDevice';
import { loadAppStore } from './store/appStore';
import { countUnsentItems } from './store/sync/outbox';

const USER_ID = '00000000-0000-4000-8000-000000000001';
const QUEUED_RECORDING_NAME = '00000000-0000-4000-8000-000000000004.wav';

async function createUpgradedDevice() {
  const device = createTestDevice({ user: buildProUser({ id: USER_ID }) });
  const { files, keyValueStorage, tokenStorage } = device.services;
  await keyValueStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await files.writeBytes(QUEUED_RECORDING_NAME, new ArrayBuffer(4));
  await tokenStorage.setToken('token');
  return device;
}

describe('data stored in format version 1', () => {
  test('loads into every store', async () => {
    const app = await loadAppStore((await createUpgradedDevice()).services);
    const { account, hasUnreadableData } = app.runtime.getState();
    const { drafts, history, plan, practice, profile, sessionCache, sync } = account!;

    expect(hasUnreadableData).toBe(false);
    expect(app.device.getState().theme).toBe('dark');
    expect(profile.getState().user.reminderTime).toBe('07:30');
    expect(practice.getState().assignment?.date).toBe('2027-01-15');
    expect(history.getState().sessions).toHaveLength(3);
    expect(sessionCache.getState().entries).toHaveLength(2);
    expect(sync.getState().hasPulled).toBe(true);
    expect(plan.getState()).toMatchObject({
      programs: [{ title: 'Defences' }],
      topics: [{ title: 'Sourdough' }],
      tests: [{ title: 'Spanish food' }],
      testAttempts: [{ testId: 'test-1' }],
    });
    expect(drafts.goal.getState().text).toBe('How tides work');
    expect(drafts.import.source.getState().pdf?.displayName).toBe('Notes.pdf');
    expect(drafts.import.analysis.getState().job?.status).toBe('ready');
    expect(drafts.import.edits.getState().title).toBe('Food words');
    expect(drafts.testRuns.getState().runByTestId['test-1']?.answers).toHaveLength(1);
  });

  test('has its unsent work delivered', async () => {
    const device = await createUpgradedDevice();
    device.server.handle('POST /sessions/*/transcription', () => ({
      body: { transcript: PASSING_TRANSCRIPT },
    }));
    const { outbox, sync } = await device.openAccount();
    expect(countUnsentItems(outbox)).toBe(5);

    await sync.run();

    expect(countUnsentItems(outbox)).toBe(0);
  });

  test('resumes the unfinished session through to its result', async () => {
    const device = await createUpgradedDevice();
    device.setOnline(false);
    await launchApp(device);

    await pressButton('Review and submit');
    await pressButton('Submit');

    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  });
});
