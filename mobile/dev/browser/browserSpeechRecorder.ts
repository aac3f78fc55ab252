import {
  type CaptureListener,
  type CaptureSource,
  convertDecibelsToLevel,
  LEVEL_INTERVAL_MS,
  type RecorderDependencies,
  trackCapture,
} from '../../src/services/speech/captureTracker';
import type { PermissionStatus, SpeechRecorder } from '../../src/services/speech/speechRecorder';
import {
  BROWSER_LANGUAGE,
  canRecognizeOnDevice,
  startBrowserRecognition,
} from './browserRecognition';

/** Call processing distorts both the levels and the audio that the server transcribes. */
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};
const PERMISSION_BY_STATE = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
} as const;

async function getPermission(): Promise<PermissionStatus> {
  // Browsers offer no microphone on a plain-http address other than localhost.
  if (!isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return PERMISSION_BY_STATE[state];
}

async function requestPermission(): Promise<PermissionStatus> {
  if (!isSecureContext) return 'denied';
  try {
    closeStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
    return 'granted';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Returns a function that stops the meter. */
function startMeter(stream: MediaStream, onLevel: (level: number) => void): () => Promise<void> {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    onLevel(convertDecibelsToLevel(10 * Math.log10(meanSquare)));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return context.close();
  };
}

/** Returns a function that stops recognition. It gives null unless the whole capture was heard. */
function startTranscription(): () => Promise<string | null> {
  const recognition = startBrowserRecognition({ lang: BROWSER_LANGUAGE, continuous: true });
  let isStopped = false;
  const transcript = recognition.transcript.then(
    (text) => (isStopped ? text : null),
    (error: unknown) => {
      console.warn('The browser could not transcribe the recording.', error);
      return null;
    },
  );
  return () => {
    isStopped = true;
    recognition.stop();
    return transcript;
  };
}

async function openMicrophone(
  { files, createId }: RecorderDependencies,
  listener: CaptureListener,
): Promise<CaptureSource> {
  const canRecognize = await canRecognizeOnDevice(BROWSER_LANGUAGE);
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const extension = MediaRecorder.isTypeSupported('audio/webm') ? 'webm' : 'mp4';
  const mimeType = `audio/${extension}`;
  const recorder = new MediaRecorder(stream, { mimeType });
  const recording = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.onstop = listener.onInterrupted;
  recorder.start();
  const stopMeter = startMeter(stream, listener.onLevel);
  const stopTranscription = canRecognize ? startTranscription() : null;

  return {
    async stop() {
      recorder.stop();
      closeStream(stream);
      const [blob, transcript] = await Promise.all([recording, stopTranscription?.(), stopMeter()]);
      const name = `${createId()}.${extension}`;
      await files.writeBytes(name, await blob.arrayBuffer());
      return { transcript: transcript ?? null, audio: { name, mimeType } };
    },
  };
}

export function createBrowserSpeechRecorder(dependencies: RecorderDependencies): SpeechRecorder {
  return {
    getPermission,
    requestPermission,
    getTranscriptionSupport: async () =>
      (await canRecognizeOnDevice(BROWSER_LANGUAGE)) ? 'onDevice' : 'none',
    downloadSpeechModel: () => Promise.reject(new Error('Support is never "downloadable".')),
    startCapture: (options) =>
      trackCapture(dependencies.clock, options, (listener) =>
        openMicrophone(dependencies, listener),
      ),
  };
}
