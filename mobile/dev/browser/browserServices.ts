import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { Topic } from '../../src/domain/types';
import { showToast } from '../../src/services/feedback/toast';
import { createPortableServices } from '../../src/services/portableServices';
import type { TokenStorage } from '../../src/services/storage/tokenStorage';
import { createTopicRepository } from '../../src/services/topics/topicRepository';
import type { Services } from '../../src/services/types';
import {
  createAdjustableClock,
  type AdjustableClock,
  type ClockAdjustment,
} from '../adjustableClock';
import { createFakeAds } from '../ads.fake';
import { createFakeAnswerRecognizer } from '../answerRecognizer.fake';
import { createFakeBilling } from '../billing.fake';
import { getDevApiUrl } from '../devApiUrl';
import { createFakePush } from '../push.fake';
import { createFakeSpeechRecorder } from '../speechRecorder.fake';
import { browserAnswerRecognizer } from './browserAnswerRecognizer';
import { browserFileSharer } from './browserFileSharer';
import { browserFileStore } from './browserFileStore';
import { browserNetwork } from './browserNetwork';
import { createBrowserNotesPicker } from './browserNotesPicker';
import { createBrowserSpeechRecorder } from './browserSpeechRecorder';
import { BrowserTimePicker } from './BrowserTimePicker';

/** Set on `window.saygistOptions` before the page loads. */
export interface BrowserOptions {
  apiUrl?: string;
  /** `fake` replaces the microphone with scripted transcripts. */
  recorder?: 'fake';
  topics?: Topic[];
}

/** Available as `window.saygist`, for tests and the browser's console. */
export type BrowserControls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    saygistOptions?: BrowserOptions;
    saygist: BrowserControls;
  }
}

const TOKEN_KEY = 'saygist-dev/token';
const CLOCK_KEY = 'saygist-dev/clock';

const browserTokenStorage: TokenStorage = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

function createBrowserClock(): AdjustableClock {
  const storedAdjustment = sessionStorage.getItem(CLOCK_KEY);
  return createAdjustableClock(
    storedAdjustment ? (JSON.parse(storedAdjustment) as ClockAdjustment) : undefined,
    (adjustment) => sessionStorage.setItem(CLOCK_KEY, JSON.stringify(adjustment)),
  );
}

function createControls(createId: () => string) {
  const clock = createBrowserClock();
  const files = browserFileStore;
  return {
    clock,
    recorder: createFakeSpeechRecorder({ clock, files, createId }),
    answerRecognizer: createFakeAnswerRecognizer(),
    notesPicker: createBrowserNotesPicker({ files, createId }),
    billing: createFakeBilling({ clock }),
    ads: createFakeAds(),
    push: createFakePush(),
    systemSettingsOpenCount: 0,
  };
}

export function createBrowserServices(): Services {
  // In the popup of a social sign-in, this hands the redirect to the window that opened it.
  maybeCompleteAuthSession();
  const options = window.saygistOptions ?? {};
  const portableServices = createPortableServices(
    options.apiUrl ?? getDevApiUrl(location.hostname),
  );
  const { createId } = portableServices;
  const controls = createControls(createId);
  const { clock, notesPicker, billing, ads, push } = controls;
  const files = browserFileStore;
  const isScripted = options.recorder === 'fake';
  window.saygist = controls;

  return {
    ...portableServices,
    clock,
    notesPicker,
    billing,
    ads,
    push,
    files,
    fileSharer: browserFileSharer,
    network: browserNetwork,
    tokenStorage: browserTokenStorage,
    topics: options.topics ? createTopicRepository(options.topics) : portableServices.topics,
    recorder: isScripted
      ? controls.recorder
      : createBrowserSpeechRecorder({ clock, files, createId }),
    answerRecognizer: isScripted ? controls.answerRecognizer : browserAnswerRecognizer,
    textRecognizer: { recognizeText: () => Promise.resolve(null) },
    TimePicker: BrowserTimePicker,
    // The preview has no system views.
    setColorScheme: () => undefined,
    openSystemSettings() {
      controls.systemSettingsOpenCount += 1;
      showToast('A phone opens its settings here. Use the browser’s site settings.');
      return Promise.resolve();
    },
  };
}
