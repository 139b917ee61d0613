import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { readWav } from './readWav';

const directory = mkdtempSync(join(tmpdir(), 'ambitus-wav-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFile(bytes: Uint8Array | string): string {
  const path = join(directory, 'input.wav');
  writeFileSync(path, bytes);
  return path;
}

/** A tenth of a second of 441 Hz at half of `fullScale`. */
function createSine(sampleRateHz: number, fullScale: number): number[] {
  return Array.from(
    { length: sampleRateHz / 10 },
    (_, index) => 0.5 * fullScale * Math.sin((2 * Math.PI * 441 * index) / sampleRateHz),
  );
}

function createWav(sampleRateHz: number, bitDepth: string, channels: number[][]): WaveFile {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, bitDepth, channels);
  return wav;
}

function expectSine(samples: Int16Array): void {
  expect(samples).toHaveLength(4410);
  expect(Math.max(...samples) / 32768).toBeCloseTo(0.5, 1);
  const upwardCrossings = samples.filter(
    (sample, index) => sample < 8000 && samples[index + 1] >= 8000,
  );
  expect(upwardCrossings.length).toBeGreaterThanOrEqual(44);
  expect(upwardCrossings.length).toBeLessThanOrEqual(45);
}

test('returns 16-bit mono samples at 44.1 kHz unchanged', () => {
  const samples = [0, 1, -1, 32767, -32768];

  const path = writeFile(createWav(44100, '16', [samples]).toBuffer());

  expect(Array.from(readWav(path))).toEqual(samples);
});

test.each([
  { sampleRateHz: 48000, bitDepth: '24', fullScale: 2 ** 23, channelCount: 2 },
  { sampleRateHz: 16000, bitDepth: '16', fullScale: 2 ** 15, channelCount: 1 },
  { sampleRateHz: 44100, bitDepth: '32f', fullScale: 1, channelCount: 1 },
  { sampleRateHz: 44100, bitDepth: '32', fullScale: 2 ** 31, channelCount: 6 },
])('converts $channelCount channels of $bitDepth bits at $sampleRateHz Hz', format => {
  const channels = Array(format.channelCount).fill(
    createSine(format.sampleRateHz, format.fullScale),
  );

  const path = writeFile(createWav(format.sampleRateHz, format.bitDepth, channels).toBuffer());

  expectSine(readWav(path));
});

test('converts floating-point samples under an extensible header', () => {
  const wav = createWav(44100, '32f', [createSine(44100, 1)]);
  Object.assign(wav.fmt, {
    chunkSize: 40,
    audioFormat: 0xfffe,
    cbSize: 22,
    validBitsPerSample: 32,
    subformat: [3, 0x100000, 0xaa000080, 0x719b3800],
  });

  expectSine(readWav(writeFile(wav.toBuffer())));
});

test('refuses a compressed encoding', () => {
  const wav = createWav(44100, '16', [[0, 0]]);
  Object.assign(wav.fmt, { audioFormat: 85 });

  expect(() => readWav(writeFile(wav.toBuffer()))).toThrow(
    'unsupported WAV encoding (format tag 85)',
  );
});

test.each(['', 'plain text, long enough to hold a header of 44 bytes'])('refuses "%s"', text => {
  expect(() => readWav(writeFile(text))).toThrow('input.wav: not a WAV file');
});

test('names a missing file', () => {
  expect(() => readWav(join(directory, 'missing.wav'))).toThrow('missing.wav: no such file');
});
