import type { AnswerRecognizer } from '../src/services/speech/answerRecognizer';

const UTTERANCE_DURATION_MS = 600;

export interface FakeAnswerRecognizer extends AnswerRecognizer {
  script: {
    isAvailable: boolean;
    /** Null makes recognition fail. */
    transcript: string | null;
  };
}

/** Hears `script.transcript`, and ends after a short utterance or on `stop`. */
export function createFakeAnswerRecognizer(): FakeAnswerRecognizer {
  const recognizer: FakeAnswerRecognizer = {
    script: { isAvailable: true, transcript: '' },
    isAvailable: () => recognizer.script.isAvailable,
    startListening(_language, onPartialTranscript) {
      let stop: () => void;
      const ended = new Promise<void>((resolve) => (stop = resolve));
      const timer = setTimeout(() => stop(), UTTERANCE_DURATION_MS);
      const transcript = ended.then(() => {
        clearTimeout(timer);
        const text = recognizer.script.transcript;
        if (text === null) throw new Error('script.transcript is null.');
        onPartialTranscript(text);
        return text;
      });
      return { transcript, stop: () => stop() };
    },
  };
  return recognizer;
}
