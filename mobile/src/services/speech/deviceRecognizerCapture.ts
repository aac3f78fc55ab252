import { File } from 'expo-file-system';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { StoredFile } from '../../domain/types';
import { logWarning } from '../logging';
import { type CaptureSource, LEVEL_INTERVAL_MS, type RecorderDependencies } from './captureTracker';
import { type Recognition, startRecognition } from './deviceRecognition';
import type { RecognizerSupport } from './deviceRecognizerSupport';
import { createTranscriptAccumulator } from './transcriptAccumulator';
import { encodeWav, extractPcm, WAV_MIME_TYPE, WAV_SAMPLE_RATE } from './wav';

/** Android reports `busy` when a run starts before the previous one is released. */
const RESTART_DELAY_MS = 100;
const MAX_CONSECUTIVE_FAILURES = 2;

export interface RecognizerCaptureOptions extends RecognizerSupport {
  vocabulary: string[];
  onStart: () => void;
  onLevel: (level: number) => void;
  /** Called when the capture ends without `stop`. The microphone is already released. */
  onEnded: (reason: 'interrupted' | 'failed') => void;
}

function buildRecognitionOptions({
  support,
  locale,
  vocabulary,
}: RecognizerCaptureOptions): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    iosTaskHint: 'dictation',
    requiresOnDeviceRecognition: support === 'onDevice',
    contextualStrings: vocabulary,
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    recordingOptions: {
      persist: recognizer.supportsRecording(),
      outputSampleRate: WAV_SAMPLE_RATE,
      outputEncoding: 'pcmFormatInt16',
    },
  };
}

/** Moves the cached file of each run into one stored file. A failure keeps the transcript. */
async function storeSegments(
  { files, createId }: RecorderDependencies,
  segmentUris: string[],
): Promise<StoredFile | null> {
  if (segmentUris.length === 0) return null;
  const name = `${createId()}.wav`;
  try {
    const segments = segmentUris.map((uri) => new File(uri));
    const contents = await Promise.all(segments.map((segment) => segment.bytes()));
    segments.forEach((segment) => segment.delete());
    await files.writeBytes(name, encodeWav(contents.map(extractPcm)));
    return { name, mimeType: WAV_MIME_TYPE };
  } catch (error) {
    logWarning(`Storing recording "${name}" failed.`, error);
    return null;
  }
}

/** Captures through the recognizer, and restarts it whenever it ends by itself, as after a pause. */
export function startRecognizerCapture(
  dependencies: RecorderDependencies,
  options: RecognizerCaptureOptions,
): CaptureSource {
  const transcript = createTranscriptAccumulator();
  const segmentUris = new Set<string>();
  let recognition: Recognition | undefined;
  let isStopped = false;
  let hasFailed = false;

  async function runRecognizer(): Promise<void> {
    let failureCount = 0;
    while (!isStopped) {
      recognition = startRecognition(buildRecognitionOptions(options), {
        onStart: options.onStart,
        onLevel: options.onLevel,
        onResult(text, isFinal) {
          failureCount = 0;
          transcript.addResult(text, isFinal);
        },
      });
      const { error, audioUri } = await recognition.outcome;
      transcript.commitInterim();
      if (audioUri) segmentUris.add(audioUri);
      if (error === 'interrupted') return options.onEnded('interrupted');
      hasFailed ||= error !== null;
      failureCount = error ? failureCount + 1 : 0;
      if (isStopped) return;
      if (failureCount >= MAX_CONSECUTIVE_FAILURES || error === 'start-timeout') {
        return options.onEnded('failed');
      }
      await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    }
  }

  const completion = runRecognizer().catch((error: unknown) => {
    logWarning('Starting speech recognition failed.', error);
    hasFailed = true;
    options.onEnded('failed');
  });

  return {
    async stop() {
      isStopped = true;
      recognition?.stop();
      await completion;
      const text = transcript.getText();
      return {
        transcript: hasFailed && !text ? null : text,
        audio: await storeSegments(dependencies, [...segmentUris]),
      };
    },
  };
}
