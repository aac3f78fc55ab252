import { LONG_REQUEST_TIMEOUT_MS } from './createApi';
import { getErrorCode } from './apiError';
import type { Api } from './generated';

const EXTENSION_BY_MIME_TYPE: Partial<Record<string, string>> = {
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
  'audio/x-caf': 'caf',
};

export async function uploadRecording(
  api: Api,
  sessionId: string,
  bytes: ArrayBuffer,
): Promise<void> {
  await api.saveRecording({
    path: { sessionId },
    // React Native cannot build a Blob from bytes, and axios sends an ArrayBuffer unchanged.
    body: bytes as unknown as Blob,
    timeout: LONG_REQUEST_TIMEOUT_MS,
  });
}

export async function downloadRecording(
  api: Api,
  sessionId: string,
): Promise<{ name: string; mimeType: string; bytes: ArrayBuffer }> {
  const response = await api.getRecording({
    path: { sessionId },
    responseType: 'arraybuffer',
    timeout: LONG_REQUEST_TIMEOUT_MS,
  });
  const mimeType = String(response.headers['content-type']);
  // The iOS player selects its decoder by file extension.
  const name = `${sessionId}.${EXTENSION_BY_MIME_TYPE[mimeType] ?? 'wav'}`;
  return { name, mimeType, bytes: response.data as unknown as ArrayBuffer };
}

/** Returns the server's transcript of an uploaded recording, or '' when the audio is unreadable. */
export async function requestTranscript(api: Api, sessionId: string): Promise<string> {
  try {
    const { data } = await api.transcribeSession({
      path: { sessionId },
      timeout: LONG_REQUEST_TIMEOUT_MS,
    });
    return data.transcript;
  } catch (error) {
    if (getErrorCode(error) === 'recording_unreadable') return '';
    throw error;
  }
}
