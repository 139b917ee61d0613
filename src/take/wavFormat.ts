import { SAMPLE_RATE_HZ } from '../analysis/steps';
import type { ByteRange } from '../services';

const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** A run of samples in a WAV file. */
export interface SampleRange {
  startIndex: number;
  sampleCount: number;
}

export function getByteRange({ startIndex, sampleCount }: SampleRange): ByteRange {
  return {
    position: WAV_HEADER_BYTE_COUNT + startIndex * BYTES_PER_SAMPLE,
    length: sampleCount * BYTES_PER_SAMPLE,
  };
}

/** The 44-byte header of a 16-bit mono PCM file that holds `sampleCount` samples. */
export function createWavHeader(sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;
  const setText = (position: number, text: string) =>
    header.set(
      Array.from(text, character => character.charCodeAt(0)),
      position,
    );

  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true); // Bytes per second
  view.setUint16(32, BYTES_PER_SAMPLE, true); // Block alignment
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true); // Bits per sample
  setText(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}
