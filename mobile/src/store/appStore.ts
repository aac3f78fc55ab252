import { createStore, type StoreApi } from 'zustand/vanilla';
import type { User } from '../domain/types';
import { createApi } from '../services/api/createApi';
import type { Api, ServerConfig } from '../services/api/generated';
import { logWarning } from '../services/logging';
import { openPartition, type Partition } from '../services/storage/partition';
import type { Services } from '../services/types';
import { createAccount, type Account } from './account';
import { createPersistedStore } from './persistedStore';
import { resumeTranscription } from './sessionActions';

export type ThemePreference = 'system' | 'light' | 'dark';

interface DeviceState {
  theme: ThemePreference;
  /** The user at their latest sign-in; their partition holds the current version. */
  signedInUser: User | null;
  serverConfig: ServerConfig | null;
}

interface RuntimeState {
  account: Account | null;
  isOnline: boolean;
  /** True while changes are held in memory because the phone's storage refuses them. */
  isStorageFailing: boolean;
  /** True when stored data could not be read, until the user has seen the notice. */
  hasUnreadableData: boolean;
}

/** The state that does not belong to one user. */
export interface AppStore {
  services: Services;
  partition: Partition;
  /** For the requests that need no token. */
  publicApi: Api;
  device: StoreApi<DeviceState>;
  runtime: StoreApi<RuntimeState>;
}

async function openMonitoredPartition(
  { services, runtime }: Pick<AppStore, 'services' | 'runtime'>,
  name: string,
): Promise<Partition> {
  const partition = await openPartition(services.keyValueStorage, name, (isStored) =>
    runtime.setState({ isStorageFailing: !isStored }),
  );
  if (partition.unreadableKeys.length > 0) runtime.setState({ hasUnreadableData: true });
  return partition;
}

/** The cache has a copy of every unsent session, and sending a session twice is harmless. */
function requeueCachedSessions(account: Account): void {
  const { outbox, sessionCache } = account;
  for (const { session, audio } of sessionCache.getState().entries) {
    outbox.records.enqueue(session.id, { kind: 'saveSession', session });
    if (audio && !session.hasRecording) outbox.recordings.enqueue(session.id, audio);
    if (audio || session.hasRecording) resumeTranscription(account, session);
  }
}

export async function openAccount(
  app: AppStore,
  user: User,
  token: string | null,
): Promise<Account> {
  const partition = await openMonitoredPartition(app, `users/${user.id}`);
  const account = createAccount(app.services, partition, user, token);
  if (partition.unreadableKeys.length > 0) requeueCachedSessions(account);
  return account;
}

/** An unreadable token counts as expired, because a keystore failure can be permanent. */
async function readToken({ tokenStorage }: Services): Promise<string | null> {
  try {
    return await tokenStorage.getToken();
  } catch (error) {
    logWarning('Reading the stored token failed.', error);
    return null;
  }
}

/** Reads the stored state. It makes no request, so the app starts equally fast offline. */
export async function loadAppStore(services: Services): Promise<AppStore> {
  const runtime = createStore<RuntimeState>(() => ({
    account: null,
    isOnline: true,
    isStorageFailing: false,
    hasUnreadableData: false,
  }));
  const [partition, token] = await Promise.all([
    openMonitoredPartition({ services, runtime }, 'device'),
    readToken(services),
  ]);
  const device = createPersistedStore<DeviceState>(partition, 'state', {
    theme: 'system',
    signedInUser: null,
    serverConfig: null,
  });
  const app = { services, partition, publicApi: createApi(services.http), device, runtime };
  const { signedInUser } = device.getState();
  if (signedInUser) runtime.setState({ account: await openAccount(app, signedInUser, token) });
  return app;
}

const appStoreByServices = new WeakMap<Services, Promise<AppStore>>();

/**
 * Loads the state once a process. Android can recreate the activity while requests are in flight,
 * and two copies of the stores would overwrite each other's stored values.
 */
export function getAppStore(services: Services): Promise<AppStore> {
  const appStore =
    appStoreByServices.get(services) ??
    loadAppStore(services).catch((error: unknown) => {
      appStoreByServices.delete(services);
      throw error;
    });
  appStoreByServices.set(services, appStore);
  return appStore;
}

export async function refreshServerConfig({ publicApi, device }: AppStore): Promise<void> {
  const { data: serverConfig } = await publicApi.getConfig();
  device.setState({ serverConfig });
}
