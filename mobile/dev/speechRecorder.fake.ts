import {
  LEVEL_INTERVAL_MS,
  type RecorderDependencies,
  trackCapture,
} from '../src/services/speech/captureTracker';
import type {
  PermissionStatus,
  SpeechRecorder,
  TranscriptionSupport,
} from '../src/services/speech/speechRecorder';
import { encodeWav, WAV_MIME_TYPE, WAV_SAMPLE_RATE } from '../src/services/speech/wav';

/** Syllables and a short breath, repeated. */
const SPEECH_LEVELS = [
  0.35, 0.62, 0.8, 0.55, 0.7, 0.92, 0.48, 0.2, 0.58, 0.75, 0.44, 0.66, 0.85, 0.6, 0.3, 0.08, 0.05,
];
const ONE_SECOND_OF_SILENCE = new Uint8Array(WAV_SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT);

export interface SpeechRecorderScript {
  permission: PermissionStatus;
  /** The user's answer to the dialog, which only an undetermined permission shows. */
  permissionAfterRequest: PermissionStatus;
  support: TranscriptionSupport;
  /** Read when a capture stops. */
  transcript: string | null;
  failsToStart: boolean;
}

export interface FakeSpeechRecorder extends SpeechRecorder {
  script: SpeechRecorderScript;
  /** Ends the running capture as a phone call does. */
  interrupt(): void;
}

export function createFakeSpeechRecorder({
  clock,
  files,
  createId,
}: RecorderDependencies): FakeSpeechRecorder {
  let interruptCapture: (() => void) | undefined;

  const recorder: FakeSpeechRecorder = {
    script: {
      permission: 'granted',
      permissionAfterRequest: 'granted',
      support: 'onDevice',
      transcript: 'This is a scripted explanation.',
      failsToStart: false,
    },
    interrupt: () => interruptCapture?.(),
    getPermission: async () => recorder.script.permission,
    async requestPermission() {
      const { script } = recorder;
      if (script.permission === 'undetermined') script.permission = script.permissionAfterRequest;
      return script.permission;
    },
    getTranscriptionSupport: async () => recorder.script.support,
    async downloadSpeechModel() {
      if (recorder.script.support === 'downloadable') recorder.script.support = 'onDevice';
    },
    startCapture: (options) =>
      trackCapture(clock, options, async (listener) => {
        if (recorder.script.failsToStart) throw new Error('script.failsToStart is true.');
        let sampleCount = 0;
        const meterTimer = setInterval(
          () => listener.onLevel(SPEECH_LEVELS[sampleCount++ % SPEECH_LEVELS.length] ?? 0),
          LEVEL_INTERVAL_MS,
        );
        interruptCapture = listener.onInterrupted;
        return {
          async stop() {
            clearInterval(meterTimer);
            const name = `${createId()}.wav`;
            await files.writeBytes(name, encodeWav([ONE_SECOND_OF_SILENCE]));
            return {
              transcript: recorder.script.transcript,
              audio: { name, mimeType: WAV_MIME_TYPE },
            };
          },
        };
      }),
  };
  return recorder;
}
