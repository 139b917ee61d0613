import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';

const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
/** Integer PCM, floating point, A-law and mu-law. */
const SUPPORTED_FORMATS = [1, FORMAT_FLOAT, 6, 7];
const MIN_SAMPLE_RATE_HZ = 8000;

/** The fields of wavefile's untyped `fmt` that are used here. */
interface FormatChunk {
  audioFormat: number;
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
  subformat: number[];
}

/** Reads a WAV file as 16-bit mono at 44.1 kHz. An error names `path` and the cause. */
export function readWav(path: string): Int16Array {
  try {
    return decodeWav(readFileSync(path));
  } catch (error) {
    throw new Error(`${path}: ${describeError(error)}`, { cause: error });
  }
}

function describeError(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' ? 'no such file' : message;
}

function decodeWav(bytes: Uint8Array): Int16Array {
  const wav = parseWav(bytes);
  const { sampleRate } = wav.fmt as FormatChunk;
  if (sampleRate < MIN_SAMPLE_RATE_HZ) {
    throw new Error(`sample rate ${sampleRate} Hz is below ${MIN_SAMPLE_RATE_HZ} Hz`);
  }
  if (wav.bitDepth !== '16') {
    wav.toBitDepth('16');
  }
  const samples = mixToMono(wav);
  return sampleRate === SAMPLE_RATE_HZ ? samples : resample(samples, sampleRate);
}

function parseWav(bytes: Uint8Array): WaveFile {
  let wav: WaveFile;
  try {
    wav = new WaveFile(bytes);
  } catch (error) {
    throw new Error(`not a WAV file (${describeError(error)})`, { cause: error });
  }
  const { audioFormat, subformat, numChannels, bitsPerSample } = wav.fmt as FormatChunk;
  const format = audioFormat === FORMAT_EXTENSIBLE ? subformat[0] : audioFormat;
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new Error(`unsupported WAV encoding (format tag ${format})`);
  }
  if (numChannels < 1) {
    throw new Error('the WAV header declares no channels');
  }
  // wavefile takes 32-bit samples under an extensible header for integers.
  if (audioFormat === FORMAT_EXTENSIBLE && format === FORMAT_FLOAT && bitsPerSample === 32) {
    const { sampleRate } = wav.fmt as FormatChunk;
    const { samples } = wav.data as { samples: Uint8Array };
    const floats = new Float32Array(Uint8Array.from(samples).buffer);
    wav.fromScratch(numChannels, sampleRate, '32f', floats);
  }
  return wav;
}

function mixToMono(wav: WaveFile): Int16Array {
  const { numChannels } = wav.fmt as FormatChunk;
  const interleaved = wav.getSamples(true);
  const samples = new Int16Array(Math.floor(interleaved.length / numChannels));
  for (let index = 0; index < samples.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < numChannels; channel++) {
      sum += interleaved[index * numChannels + channel];
    }
    samples[index] = Math.round(sum / numChannels);
  }
  return samples;
}

function resample(samples: Int16Array, sampleRateHz: number): Int16Array {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '16', samples);
  wav.toSampleRate(SAMPLE_RATE_HZ);
  return Int16Array.from(wav.getSamples(true));
}
