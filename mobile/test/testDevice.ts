import { createAdjustableClock } from '../dev/adjustableClock';
import { createFakeAds } from '../dev/ads.fake';
import { createFakeAnswerRecognizer } from '../dev/answerRecognizer.fake';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakeNotesPicker } from '../dev/notesPicker.fake';
import { createFakePush } from '../dev/push.fake';
import { createFakeSpeechRecorder } from '../dev/speechRecorder.fake';
import type { Topic, User } from '../src/domain/types';
import { createTopicRepository } from '../src/services/topics/topicRepository';
import type { Services } from '../src/services/types';
import type { Account } from '../src/store/account';
import { loadAppStore } from '../src/store/appStore';
import { completeSignIn } from '../src/store/authActions';
import { buildTopic, buildUser, createTestId, NOW_MS } from './factories';
import {
  createMemoryFileStore,
  createMemoryNetwork,
  createMemorySocket,
  createMemoryStorage,
  createMemoryTokenStorage,
} from './memoryServices';
import { createStubServer } from './stubServer';
import { TestTimePicker } from './TestTimePicker';

export interface TestDeviceOptions {
  user?: User;
  topics?: readonly Topic[];
}

/** A phone made of fakes, with a stub server. Its storage outlives each launch of the app. */
export function createTestDevice({
  user = buildUser(),
  topics = [buildTopic()],
}: TestDeviceOptions = {}) {
  const server = createStubServer({ ...user });
  const clock = createAdjustableClock();
  clock.setTime(NOW_MS);
  clock.setTimeZone(user.timezone);
  const files = createMemoryFileStore();
  const sockets: ReturnType<typeof createMemorySocket>[] = [];
  const createId = createTestId;

  const services = {
    http: server.http,
    openSocket() {
      const socket = createMemorySocket();
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    clock,
    files,
    createId,
    network: createMemoryNetwork(),
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    fileSharer: {
      shareText: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    topics: createTopicRepository(topics),
    recorder: createFakeSpeechRecorder({ clock, files, createId }),
    answerRecognizer: createFakeAnswerRecognizer(),
    notesPicker: createFakeNotesPicker({ files, createId }),
    textRecognizer: { recognizeText: jest.fn(async (): Promise<string | null> => null) },
    billing: createFakeBilling({ clock }),
    ads: createFakeAds(),
    push: createFakePush(),
    TimePicker: TestTimePicker,
    random: () => 0,
    openSystemSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
  } satisfies Services;

  /** Loads the stored account, as a launch of the app does, after signing in if needed. */
  async function openAccount(): Promise<Account> {
    const app = await loadAppStore(services);
    if (!app.runtime.getState().account) {
      await completeSignIn(app, { user, token: 'token', isNewUser: false });
    }
    return app.runtime.getState().account!;
  }

  function setOnline(isOnline: boolean): void {
    server.isReachable = isOnline;
    services.network.setOnline(isOnline);
  }

  return { user, server, services, sockets, openAccount, setOnline };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
