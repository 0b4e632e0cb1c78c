import type { PcmAudio } from "./pcm";

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const SAMPLE_RATE_OFFSET = 24;

function createHeader(sampleRateHz: number, dataByteCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeText = (offset: number, text: string): void =>
    header.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );
  writeText(0, "RIFF");
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeText(8, "WAVEfmt ");
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(SAMPLE_RATE_OFFSET, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true); // Bytes per second
  view.setUint16(32, BYTES_PER_SAMPLE, true); // Block alignment
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true); // Bits per sample
  writeText(36, "data");
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Samples are copied in native byte order, which is little-endian on every supported CPU. */
export function encodeWav({ samples, sampleRateHz }: PcmAudio): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  bytes.set(createHeader(sampleRateHz, samples.byteLength));
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}

/** Reads only the layout that `encodeWav` writes, and throws for any other. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  if (bytes.length >= HEADER_BYTE_COUNT) {
    const sampleRateHz = new DataView(bytes.buffer, bytes.byteOffset).getUint32(
      SAMPLE_RATE_OFFSET,
      true,
    );
    const expectedHeader = createHeader(sampleRateHz, bytes.length - HEADER_BYTE_COUNT);
    if (expectedHeader.every((byte, index) => byte === bytes[index])) {
      const data = new Uint8Array(bytes.subarray(HEADER_BYTE_COUNT));
      return { samples: new Int16Array(data.buffer), sampleRateHz };
    }
  }
  throw new Error(`Expected a mono 16-bit PCM WAV file with a ${HEADER_BYTE_COUNT}-byte header`);
}
