import type { AnswerListening } from '../../src/services/speech/answerRecognizer';

export const BROWSER_LANGUAGE = 'en-US';
const END_TIMEOUT_MS = 2000;

/** The part of the Web Speech API used here, which TypeScript's DOM library lacks. */
interface WebSpeechRecognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: (event: { results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start(): void;
  stop(): void;
}

interface WebSpeechRecognitionClass {
  new (): WebSpeechRecognition;
  available?: (options: { langs: string[]; processLocally: true }) => Promise<string>;
}

const { SpeechRecognition: RecognitionClass } = globalThis as {
  SpeechRecognition?: WebSpeechRecognitionClass;
};

/** Only on-device recognition is used: the other kind sends audio to the browser's vendor. */
export async function canRecognizeOnDevice(language: string): Promise<boolean> {
  const status = await RecognitionClass?.available?.({ langs: [language], processLocally: true });
  return status === 'available';
}

/** Runs the browser's on-device recognizer once. */
export function startBrowserRecognition(
  options: { lang: string; continuous: boolean },
  onPartialTranscript?: (text: string) => void,
): AnswerListening {
  if (!RecognitionClass) throw new Error('This browser has no SpeechRecognition.');
  const recognition = Object.assign(new RecognitionClass(), options, {
    interimResults: true,
    processLocally: true,
  });
  const transcript = new Promise<string>((resolve, reject) => {
    let text = '';
    recognition.onresult = ({ results }) => {
      text = Array.from(results, (result) => result[0]?.transcript.trim()).join(' ');
      onPartialTranscript?.(text);
    };
    recognition.onerror = ({ error }) => {
      if (error !== 'no-speech') reject(new Error(`Speech recognition failed with "${error}".`));
    };
    recognition.onend = () => resolve(text);
  });
  recognition.start();
  return {
    transcript,
    stop() {
      recognition.stop();
      setTimeout(recognition.onend, END_TIMEOUT_MS);
    },
  };
}
