export const WAV_SAMPLE_RATE = 16_000;
export const WAV_MIME_TYPE = 'audio/wav';

const BYTES_PER_SAMPLE = 2;
const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const WAV_HEADER_SIZE = 44;

/** Returns the `data` chunk. Its offset varies, because iOS pads the header with a filler chunk. */
export function extractPcm(wav: Uint8Array): Uint8Array {
  const view = new DataView(wav.buffer, wav.byteOffset, wav.byteLength);
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= wav.length) {
    const chunkId = String.fromCharCode(...wav.subarray(offset, offset + 4));
    const chunkSize = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_SIZE;
    if (chunkId === 'data') return wav.subarray(offset, offset + chunkSize);
    offset += chunkSize + (chunkSize % 2);
  }
  throw new Error(`WAV file of ${wav.length} bytes has no data chunk.`);
}

/** Joins segments of 16 kHz, 16-bit mono PCM into one WAV file. */
export function encodeWav(pcmSegments: readonly Uint8Array[]): ArrayBuffer {
  const dataSize = pcmSegments.reduce((sum, segment) => sum + segment.length, 0);
  const wav = new Uint8Array(WAV_HEADER_SIZE + dataSize);
  const view = new DataView(wav.buffer);
  const writeAscii = (offset: number, text: string) =>
    wav.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );

  writeAscii(0, 'RIFF');
  view.setUint32(4, wav.length - CHUNK_HEADER_SIZE, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Chunk size
  view.setUint16(20, 1, true); // Linear PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, WAV_SAMPLE_RATE, true);
  view.setUint32(28, WAV_SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(36, 'data');
  view.setUint32(40, dataSize, true);

  let offset = WAV_HEADER_SIZE;
  for (const segment of pcmSegments) {
    wav.set(segment, offset);
    offset += segment.length;
  }
  return wav.buffer;
}
