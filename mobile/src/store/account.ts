import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActiveSession } from '../domain/practice/activeSession';
import type { DailyAssignment } from '../domain/topics/dailyTopic';
import type { Category, User } from '../domain/types';
import { createApi } from '../services/api/createApi';
import type { Api } from '../services/api/generated';
import { uploadRecording } from '../services/api/recordings';
import type { Partition } from '../services/storage/partition';
import type { Services } from '../services/types';
import { createDraftStores, type DraftStores } from './draftStores';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createPersistedStore } from './persistedStore';
import { createPlanStore, type PlanStore } from './planStore';
import { createSessionCacheStore, type SessionCacheStore } from './sessionCacheStore';
import { scoreSession, transcribeSession } from './sessionActions';
import { createOutbox, listQueues, type Outbox } from './sync/outbox';
import { isDeletion, sendRecordTask } from './sync/recordTasks';
import { createSync, type Sync } from './sync/sync';

export interface PracticeState {
  activeSession: ActiveSession | null;
  assignment: DailyAssignment | null;
  /** The category that a Pro user chose. It is kept, but not applied, after Pro expires. */
  category: Category | null;
}

export interface ProfileState {
  user: User;
  isSetupComplete: boolean;
  /** The device's time zone that the user chose not to switch to. */
  declinedTimeZone: string | null;
  /** The sessions whose medal animation Result has already played. */
  celebratedSessionIds: string[];
}

/** The data and connection of one signed-in user. Nothing in it is shared with another user. */
export interface Account {
  services: Services;
  partition: Partition;
  api: Api;
  /** The token is null after the server has refused it; local data and queues stay usable. */
  credentials: StoreApi<{ token: string | null }>;
  profile: StoreApi<ProfileState>;
  practice: StoreApi<PracticeState>;
  history: HistoryStore;
  sessionCache: SessionCacheStore;
  plan: PlanStore;
  drafts: DraftStores;
  outbox: Outbox;
  sync: Sync;
  /** The sessions whose in-depth score the user is waiting for. */
  scoring: StoreApi<{ awaitedSessionIds: string[] }>;
}

export function createAccount(
  services: Services,
  partition: Partition,
  user: User,
  token: string | null,
): Account {
  const credentials = createStore(() => ({ token }));
  const api = createApi(services.http, () => credentials.getState().token ?? undefined);
  const outbox = createOutbox(partition, {
    sendRecord: (task, id) => sendRecordTask(api, task, id),
    sendRecording: async (audio, sessionId) =>
      uploadRecording(api, sessionId, await services.files.readBytes(audio.name)),
    transcribeSession: ({ keywords }, sessionId) => transcribeSession(account, sessionId, keywords),
    scoreSession: (_, sessionId) => scoreSession(account, sessionId),
  });
  const data = {
    partition,
    api,
    credentials,
    outbox,
    profile: createPersistedStore<ProfileState>(partition, 'profile', {
      user,
      isSetupComplete: false,
      declinedTimeZone: null,
      celebratedSessionIds: [],
    }),
    history: createHistoryStore(partition),
    sessionCache: createSessionCacheStore(partition, services.files, (sessionId) =>
      listQueues(outbox).some((queue) => queue.findEntry(sessionId)),
    ),
    plan: createPlanStore(partition, (id) => isDeletion(outbox.records.findEntry(id)?.task)),
    drafts: createDraftStores(partition),
  };
  const account: Account = {
    ...data,
    services,
    practice: createPersistedStore<PracticeState>(partition, 'practice', {
      activeSession: null,
      assignment: null,
      category: null,
    }),
    sync: createSync(data),
    scoring: createStore(() => ({ awaitedSessionIds: [] as string[] })),
  };
  return account;
}
