import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

const START_TIMEOUT_MS = 5000;
const END_TIMEOUT_MS = 2000;
const ABORT_TIMEOUT_MS = 1000;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;
const SILENCE_ERRORS: readonly string[] = ['no-speech', 'speech-timeout'];

export interface RecognitionListener {
  onStart?: () => void;
  onResult: (text: string, isFinal: boolean) => void;
  onLevel?: (level: number) => void;
}

export interface RecognitionOutcome {
  /** Null after silence and after a requested stop. */
  error: ExpoSpeechRecognitionErrorCode | 'start-timeout' | null;
  /** The completed WAV file, when `recordingOptions.persist` is set. */
  audioUri: string | null;
}

export interface Recognition {
  /** Always resolves, even when the recognizer never emits `end`. */
  outcome: Promise<RecognitionOutcome>;
  stop(): void;
}

/** Runs the native recognizer once, from `start` to `end`. */
export function startRecognition(
  options: ExpoSpeechRecognitionOptions,
  listener: RecognitionListener,
): Recognition {
  const result: RecognitionOutcome = { error: null, audioUri: null };
  let state: 'starting' | 'listening' | 'ending' | 'ended' = 'starting';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveOutcome: (outcome: RecognitionOutcome) => void;
  const outcome = new Promise<RecognitionOutcome>((resolve) => (resolveOutcome = resolve));

  function setDeadline(timeoutMs: number, onTimeout: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, timeoutMs);
  }

  function finish(): void {
    state = 'ended';
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    resolveOutcome(result);
  }

  /** Aborting releases the microphone and completes the audio file. */
  function abort(): void {
    state = 'ending';
    setDeadline(ABORT_TIMEOUT_MS, finish);
    recognizer.abort();
  }

  function expectEnd(): void {
    if (state === 'ending') return;
    state = 'ending';
    setDeadline(END_TIMEOUT_MS, abort);
  }

  const subscriptions = [
    recognizer.addListener('start', () => {
      if (state !== 'starting') return;
      state = 'listening';
      clearTimeout(timer);
      listener.onStart?.();
    }),
    recognizer.addListener('result', ({ results, isFinal }) =>
      listener.onResult(results[0]?.transcript ?? '', isFinal),
    ),
    recognizer.addListener('volumechange', ({ value }) =>
      listener.onLevel?.((value - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME)),
    ),
    recognizer.addListener('audioend', ({ uri }) => {
      result.audioUri = uri ?? result.audioUri;
    }),
    recognizer.addListener('error', ({ error }) => {
      // Android answers `stop` with the error `client` when it has no final result.
      const isCausedByStop = state === 'ending' && (error === 'client' || error === 'aborted');
      if (!isCausedByStop && !SILENCE_ERRORS.includes(error)) result.error ??= error;
      expectEnd();
    }),
    recognizer.addListener('end', () => {
      // Android can emit `end` twice, so one that precedes `start` belongs to the previous run.
      if (state !== 'starting') finish();
    }),
  ];

  setDeadline(START_TIMEOUT_MS, () => {
    result.error = 'start-timeout';
    abort();
  });
  recognizer.start(options);

  return {
    outcome,
    stop() {
      if (state === 'ending' || state === 'ended') return;
      expectEnd();
      recognizer.stop();
    },
  };
}
