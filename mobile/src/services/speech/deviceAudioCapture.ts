import { AudioModule, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';
import {
  type CaptureListener,
  type CaptureSource,
  convertDecibelsToLevel,
  LEVEL_INTERVAL_MS,
  type RecorderDependencies,
} from './captureTracker';
import { enterRecordingMode } from './deviceAudioSession';

/** Mono AAC. Unlike `useAudioRecorder`, the constructor takes the platform's options flattened. */
function buildRecordingOptions() {
  const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
  return {
    ...(Platform.OS === 'ios' ? ios : android),
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  };
}

/** Captures audio without a transcript, for the server to transcribe. */
export async function startAudioCapture(
  { files, createId }: RecorderDependencies,
  listener: CaptureListener,
): Promise<CaptureSource> {
  await enterRecordingMode();
  const recorder = new AudioModule.AudioRecorder(buildRecordingOptions());
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }

  let isFileLost = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    isFileLost ||= status.url === null;
    if (status.isFinished) listener.onInterrupted();
  });
  const meterTimer = setInterval(() => {
    const { isRecording, metering } = recorder.getStatus();
    // A call pauses the recorder without an event.
    if (!isRecording) listener.onInterrupted();
    else if (metering !== undefined) listener.onLevel(convertDecibelsToLevel(metering));
  }, LEVEL_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(meterTimer);
      subscription.remove();
      const { uri } = recorder;
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
      if (!uri || isFileLost) return { transcript: null, audio: null };
      const name = `${createId()}.m4a`;
      await files.moveFrom(uri, name);
      return { transcript: null, audio: { name, mimeType: 'audio/mp4' } };
    },
  };
}
