import type { BrowserControls, BrowserOptions } from '../../dev/browser/browserServices';
import { getLocalDate } from '../../src/domain/time/localDate';
import type { PracticeSessionSummary, Topic } from '../../src/domain/types';
import { openPartition } from '../../src/services/storage/partition';
import type { PracticeState, ProfileState } from '../../src/store/account';
import { createHistoryStore } from '../../src/store/historyStore';
import { createMemoryStorage } from '../../test/memoryServices';
import type { TestUser } from './users';

/** The key of the token in `dev/browser/browserServices.ts`, which only a browser can load. */
const TOKEN_KEY = 'saygist-dev/token';

/** Changes to the `script` of each fake, such as `{ recorder: { permission: 'denied' } }`. */
export type FakeScripts = {
  [Name in keyof BrowserControls]?: BrowserControls[Name] extends { script: infer Script }
    ? Partial<Script>
    : never;
};

export interface AccountOptions {
  /** False opens the app on Setup. */
  isSetupComplete?: boolean;
  /** Stored on the phone only, which is faster than `seedSessions` for a long history. */
  history?: PracticeSessionSummary[];
  /** The built-in topic that Today offers. The default is a random one. */
  dailyTopic?: Topic;
}

export interface LaunchState {
  options: BrowserOptions;
  scripts: FakeScripts;
  storedValues: [key: string, value: string][];
}

/** Returns what the app stores for a user who has signed in. */
export async function createStoredValues(
  { token, api, ...user }: TestUser,
  { isSetupComplete = true, history = [], dailyTopic }: AccountOptions,
): Promise<LaunchState['storedValues']> {
  const storage = createMemoryStorage();
  const devicePartition = await openPartition(storage, 'device', () => undefined);
  const userPartition = await openPartition(storage, `users/${user.id}`, () => undefined);
  devicePartition.write('state', { signedInUser: user });
  userPartition.write('profile', { user, isSetupComplete } satisfies Partial<ProfileState>);
  if (dailyTopic) {
    const assignment: PracticeState['assignment'] = {
      date: getLocalDate(Date.now(), user.timezone),
      rerollCount: 0,
      topicIdByCategory: { any: dailyTopic.id },
      offeredIds: [dailyTopic.id],
    };
    userPartition.write('practice', { assignment });
  }
  createHistoryStore(userPartition).mergeSessions(history);
  await Promise.all([devicePartition.close(), userPartition.close()]);
  return [...storage.values, [TOKEN_KEY, token]];
}

/** Runs in the page before each load. The stored values are written before the first only. */
export function applyLaunchState({ options, scripts, storedValues }: LaunchState): void {
  if (location.protocol !== 'http:' || window.top !== window) return;
  window.saygistOptions = options;

  if (!localStorage.getItem('e2e/isSeeded')) {
    localStorage.setItem('e2e/isSeeded', 'true');
    for (const [key, value] of storedValues) localStorage.setItem(key, value);
  }

  // The setter changes the fakes after the app creates them and before it renders.
  let controls: Record<string, { script: object }>;
  Object.defineProperty(window, 'saygist', {
    get: () => controls,
    set(value: typeof controls) {
      controls = value;
      for (const [name, script] of Object.entries(scripts)) {
        Object.assign(value[name]!.script, script);
      }
    },
  });
}
