import type { Capture } from '../../domain/practice/capture';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/**
 * How this phone turns speech into text: `onDevice` works offline, `network` needs a connection,
 * and `downloadable` needs one until `downloadSpeechModel` has finished.
 */
export type TranscriptionSupport = 'onDevice' | 'downloadable' | 'network' | 'none';

export function canRecognizeSpeech(support: TranscriptionSupport, isOnline: boolean): boolean {
  return support === 'onDevice' || (support !== 'none' && isOnline);
}

export interface CaptureOptions {
  /** Technical terms that bias the recognizer. */
  vocabulary: string[];
  isOnline: boolean;
  /** Receives the input level, from 0 to 1, about ten times a second. */
  onLevel: (level: number) => void;
  /** Called when a call or a device error ends the capture. `stop` still returns what was heard. */
  onInterrupted: () => void;
}

export interface ActiveCapture {
  /** Releases the microphone and resolves once the audio is in the file store. */
  stop(): Promise<Capture>;
}

export interface SpeechRecorder {
  /** The microphone permission. Without the speech permission, support is `none` instead. */
  getPermission(): Promise<PermissionStatus>;
  /** Asks for the microphone, and for speech recognition where the platform requires it. */
  requestPermission(): Promise<PermissionStatus>;
  getTranscriptionSupport(): Promise<TranscriptionSupport>;
  downloadSpeechModel(): Promise<void>;
  /** Resolves once the microphone is open, and rejects when it cannot be opened. */
  startCapture(options: CaptureOptions): Promise<ActiveCapture>;
}
