import type { AnswerRecognizer } from '../../src/services/speech/answerRecognizer';
import {
  BROWSER_LANGUAGE,
  canRecognizeOnDevice,
  startBrowserRecognition,
} from './browserRecognition';

// The browser reports availability asynchronously, so it is queried once, at startup.
let isAvailable = false;
void canRecognizeOnDevice(BROWSER_LANGUAGE).then((result) => (isAvailable = result));

export const browserAnswerRecognizer: AnswerRecognizer = {
  isAvailable: () => isAvailable,
  startListening: (language, onPartialTranscript) =>
    startBrowserRecognition({ lang: language, continuous: false }, onPartialTranscript),
};
