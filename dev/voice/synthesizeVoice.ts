import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';
import { convertMidiToHz, STANDARD_A4_HZ } from '../../src/music/notes';
import type { Contour } from './contour';
import { createRandom, type Random } from './random';
import { convertDbToGain, createSilence, getRms, type Signal } from './signal';

/** Formant frequencies in Hz. */
export const VOWEL_FORMANTS = {
  a: [730, 1090, 2440, 3400],
  e: [530, 1840, 2480, 3500],
  i: [300, 2290, 3010, 3700],
  o: [500, 840, 2410, 3300],
  u: [320, 870, 2240, 3300],
};
const FORMANT_BANDWIDTHS_HZ = [90, 110, 160, 250];
/** A singer keeps each formant at least this far above the pitch or the formant below it. */
const MIN_FORMANT_RATIO = 1.15;

const MAX_HARMONIC_HZ = 9000;
/** The contour, the formants and the gain are updated once per block. */
const BLOCK_SIZE = 64;
/** The time constant of a note's attack and release. */
const ENVELOPE_S = 0.012;
/** The level is evened out over this many blocks to either side (35 ms). */
const LEVELING_RADIUS_BLOCKS = 24;

export interface Voice {
  seed: number;
  /** RMS level in dBFS while singing. */
  levelDb: number;
  vowel: keyof typeof VOWEL_FORMANTS;
  /** The source falls by 6 dB an octave above this frequency: higher is brighter. */
  tiltHz: number;
  /** Standard deviation of each period's length and of its amplitude, as ratios. */
  jitter: number;
  shimmer: number;
  /** Breath noise relative to the voice. */
  breathDb: number;
  /** From 0 to 1, by time: how much weaker every second period is (period doubling). */
  getSubharmonicDepth(timeS: number): number;
}

const DEFAULT_VOICE: Voice = {
  seed: 1,
  levelDb: -22,
  vowel: 'a',
  tiltHz: 200,
  jitter: 0.003,
  shimmer: 0.03,
  breathDb: -35,
  getSubharmonicDepth: () => 0,
};

/** A source-filter voice: band-limited glottal pulses through four formants, plus breath. */
export function synthesizeVoice(
  durationS: number,
  contour: Contour,
  overrides: Partial<Voice> = {},
): Signal {
  const voice = { ...DEFAULT_VOICE, ...overrides };
  const random = createRandom(voice.seed);
  const signal = createSilence(durationS);
  const blocks = Array.from({ length: Math.ceil(signal.length / BLOCK_SIZE) }, (_, index) => {
    const timeS = ((index + 0.5) * BLOCK_SIZE) / SAMPLE_RATE_HZ;
    const midi = contour(timeS);
    return {
      samples: signal.subarray(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
      timeS,
      f0Hz: midi === null ? null : convertMidiToHz(midi, STANDARD_A4_HZ),
    };
  });

  // The source never stops, so that the filters stay settled; the envelope makes the pauses.
  const writePulses = createGlottalSource(voice, random);
  const applyFormants = createVocalTract(voice);
  let f0Hz = blocks.find(block => block.f0Hz !== null)?.f0Hz ?? STANDARD_A4_HZ;
  for (const block of blocks) {
    f0Hz = block.f0Hz ?? f0Hz;
    writePulses(block.samples, f0Hz, voice.getSubharmonicDepth(block.timeS));
    applyFormants(block.samples, f0Hz);
  }

  const localRms = getLocalRms(blocks.map(block => block.samples));
  const applyEnvelope = createEnvelope(voice, random);
  blocks.forEach((block, index) =>
    applyEnvelope(block.samples, localRms[index], block.f0Hz !== null),
  );
  return signal;
}

function createGlottalSource(voice: Voice, random: Random) {
  const state = { phase: 0.5, periodCount: 0, rateFactor: 1, amplitude: 0, harmonicCount: 0 };

  function startPeriod(f0Hz: number, subharmonicDepth: number): void {
    state.phase -= 1;
    state.periodCount += 1;
    state.rateFactor = 1 + voice.jitter * random.getNormal();
    state.amplitude =
      (1 + voice.shimmer * random.getNormal()) * (1 - subharmonicDepth * (state.periodCount % 2));
    state.harmonicCount = Math.floor(MAX_HARMONIC_HZ / f0Hz);
  }

  return function writePulses(samples: Signal, f0Hz: number, subharmonicDepth: number): void {
    for (let index = 0; index < samples.length; index++) {
      if (state.phase >= 0.5) {
        startPeriod(f0Hz, subharmonicDepth);
      }
      // The closed form of a sum of equal cosines, which peaks at phase 0.
      const angle = Math.PI * state.phase || Number.EPSILON;
      const pulse = Math.sin((2 * state.harmonicCount + 1) * angle) / Math.sin(angle) - 1;
      samples[index] = state.amplitude * pulse;
      state.phase += (f0Hz * state.rateFactor) / SAMPLE_RATE_HZ;
    }
  };
}

function createVocalTract(voice: Voice) {
  const tiltFilter = createPoleFilter();
  const tiltFeedback = Math.exp((-2 * Math.PI * voice.tiltHz) / SAMPLE_RATE_HZ);
  const formants = VOWEL_FORMANTS[voice.vowel].map((frequencyHz, index) => ({
    frequencyHz,
    bandwidthHz: FORMANT_BANDWIDTHS_HZ[index],
    applyFilter: createPoleFilter(),
  }));

  return function applyFormants(samples: Signal, f0Hz: number): void {
    tiltFilter(samples, tiltFeedback, 0);
    let lowerHz = f0Hz;
    for (const { frequencyHz, bandwidthHz, applyFilter } of formants) {
      const raisedHz = Math.max(frequencyHz, lowerHz * MIN_FORMANT_RATIO);
      const radius = Math.exp((-Math.PI * bandwidthHz * (raisedHz / frequencyHz)) / SAMPLE_RATE_HZ);
      const angle = (2 * Math.PI * raisedHz) / SAMPLE_RATE_HZ;
      applyFilter(samples, 2 * radius * Math.cos(angle), -radius * radius);
      lowerHz = raisedHz;
    }
  };
}

/** A two-pole filter with unity gain at DC, applied in place. */
function createPoleFilter() {
  const state = { output1: 0, output2: 0 };
  return function applyFilter(samples: Signal, feedback1: number, feedback2: number): void {
    const gain = 1 - feedback1 - feedback2;
    let { output1, output2 } = state;
    for (let index = 0; index < samples.length; index++) {
      const output = gain * samples[index] + feedback1 * output1 + feedback2 * output2;
      output2 = output1;
      output1 = output;
      samples[index] = output;
    }
    state.output1 = output1;
    state.output2 = output2;
  };
}

/** The RMS around each block, under a triangular window. */
function getLocalRms(blocks: Signal[]): number[] {
  const powers = blocks.map(samples => getRms(samples) ** 2);
  return powers.map((_, center) => {
    const first = Math.max(0, center - LEVELING_RADIUS_BLOCKS);
    const last = Math.min(powers.length - 1, center + LEVELING_RADIUS_BLOCKS);
    let weightSum = 0;
    let powerSum = 0;
    for (let index = first; index <= last; index++) {
      const weight = LEVELING_RADIUS_BLOCKS + 1 - Math.abs(index - center);
      weightSum += weight;
      powerSum += weight * powers[index];
    }
    return Math.sqrt(powerSum / weightSum);
  });
}

function createEnvelope(voice: Voice, random: Random) {
  const sungGain = convertDbToGain(voice.levelDb);
  const breathPeakToPeak = convertDbToGain(voice.breathDb) * Math.sqrt(12);
  const smoothing = 1 / (ENVELOPE_S * SAMPLE_RATE_HZ);
  const state = { gain: 0 };

  return function applyEnvelope(samples: Signal, rms: number, isSung: boolean): void {
    for (let index = 0; index < samples.length; index++) {
      state.gain += smoothing * ((isSung ? sungGain : 0) - state.gain);
      const breath = breathPeakToPeak * (random.getUniform() - 0.5);
      samples[index] = state.gain * (samples[index] / rms + breath);
    }
  };
}
