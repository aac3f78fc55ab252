import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';
import type { Ads } from './ads/ads';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { FileSharer } from './files/fileSharer';
import type { FileStore } from './files/fileStore';
import type { NotesPicker } from './imports/notesPicker';
import type { TextRecognizer } from './imports/textRecognizer';
import type { Network } from './network/network';
import type { Push } from './push/push';
import type { AnswerRecognizer } from './speech/answerRecognizer';
import type { SpeechRecorder } from './speech/speechRecorder';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { TokenStorage } from './storage/tokenStorage';
import type { TopicRepository } from './topics/topicRepository';

export interface TimePickerProps {
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  /** Its `baseURL` is the address of the API. */
  http: AxiosInstance;
  /** Opens a WebSocket to `path` on the API. */
  openSocket: (path: string) => WebSocket;
  clock: Clock;
  network: Network;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileStore;
  fileSharer: FileSharer;
  topics: TopicRepository;
  recorder: SpeechRecorder;
  answerRecognizer: AnswerRecognizer;
  notesPicker: NotesPicker;
  textRecognizer: TextRecognizer;
  billing: Billing;
  ads: Ads;
  push: Push;
  TimePicker: ComponentType<TimePickerProps>;
  createId: () => string;
  /** Returns a number in [0, 1). */
  random: () => number;
  openSystemSettings: () => Promise<void>;
  /** Themes the keyboard, pickers and other system views. `unspecified` follows the system. */
  setColorScheme: (scheme: NonNullable<ColorSchemeName>) => void;
}
