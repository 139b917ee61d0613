import { FULL_SCALE } from '../../src/analysis/frames';
import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';
import { createRandom } from './random';

/** Mono audio at SAMPLE_RATE_HZ, with full scale at 1. */
export type Signal = Float32Array;

export function convertSecondsToSamples(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function getRms(signal: Signal): number {
  let squareSum = 0;
  for (let index = 0; index < signal.length; index++) {
    squareSum += signal[index] * signal[index];
  }
  return Math.sqrt(squareSum / signal.length);
}

export function createSilence(durationS: number): Signal {
  return new Float32Array(convertSecondsToSamples(durationS));
}

/** White noise with an RMS level of `levelDb` dBFS. */
export function createNoise(durationS: number, levelDb: number, seed: number): Signal {
  const noise = createSilence(durationS);
  const { getUniform } = createRandom(seed);
  const peakToPeak = convertDbToGain(levelDb) * Math.sqrt(12);
  for (let index = 0; index < noise.length; index++) {
    noise[index] = peakToPeak * (getUniform() - 0.5);
  }
  return noise;
}

/** A copy of `base` with `addition` added from `startS` on. The result has the length of `base`. */
export function mixSignals(base: Signal, addition: Signal, startS = 0): Signal {
  const mix = base.slice();
  const offset = convertSecondsToSamples(startS);
  const count = Math.min(addition.length, base.length - offset);
  for (let index = 0; index < count; index++) {
    mix[offset + index] += addition[index];
  }
  return mix;
}

/** Rounds to 16 bits and clips at full scale. */
export function convertSignalToPcm(signal: Signal): Int16Array {
  const samples = new Int16Array(signal.length);
  for (let index = 0; index < signal.length; index++) {
    const sample = Math.round(signal[index] * FULL_SCALE);
    samples[index] = Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, sample));
  }
  return samples;
}

export function convertPcmToSignal(samples: Int16Array): Signal {
  return new Float32Array(samples).map(sample => sample / FULL_SCALE);
}
