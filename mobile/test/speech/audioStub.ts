import { File, Paths } from 'expo-file-system';

export const RECORDED_BYTES = [7, 8, 9];

/** Stands in for expo-audio's native recorder, which resets its duration when it stops. */
class AudioRecorder {
  static latest: AudioRecorder;
  file = new File(Paths.cache, 'recording.m4a');
  uri = this.file.uri;
  status = { isRecording: false, durationMillis: 0, metering: -30 };
  emitStatus: (status: object) => void = () => {};
  release = jest.fn();
  prepareToRecordAsync = prepareToRecordAsync;

  constructor() {
    AudioRecorder.latest = this;
  }

  addListener(_name: string, listener: (status: object) => void) {
    this.emitStatus = listener;
    return { remove: jest.fn() };
  }

  getStatus() {
    return this.status;
  }

  record() {
    this.status.isRecording = true;
  }

  async stop() {
    this.status = { ...this.status, isRecording: false, durationMillis: 0 };
    this.file.write(Uint8Array.from(RECORDED_BYTES));
  }
}

export const prepareToRecordAsync = jest.fn();
export const setAudioModeAsync = jest.fn();
export const setIsAudioActiveAsync = jest.fn();
export const AudioModule = { AudioRecorder };
export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a', ios: {}, android: {} } };
