import {
  getStepSampleCount,
  STEP_DURATION_S,
  STEPS,
  type Step,
  type SungStep,
} from '../../src/analysis/steps';
import {
  addPause,
  addVibrato,
  bendContour,
  createContour,
  type Contour,
  type ContourPoint,
  type VibratoShape,
} from './contour';
import { convertSignalToPcm, createNoise, mixSignals } from './signal';
import { synthesizeVoice } from './synthesizeVoice';

/** Pitches are MIDI against A4 = 440 Hz. */
export interface SampleTakeOptions {
  lowMidi: number;
  highMidi: number;
  vowelMidi: number;
  /** The phrase's first and lowest note; it rises a fifth from there. */
  phraseMidi: number;
  /** The vowel's vibrato; null for a straight tone. */
  vibrato: VibratoShape | null;
  roomNoiseDb: number;
  voiceLevelDb: number;
  /** Steps that hold room noise only. */
  silentSteps: readonly Step[];
  seed: number;
}

const DEFAULT_OPTIONS: SampleTakeOptions = {
  lowMidi: 45, // A2
  highMidi: 72, // C5
  vowelMidi: 55.07, // G3, 7 cents sharp
  phraseMidi: 52, // E3
  vibrato: { rateHz: 5.6, extentCents: 42 },
  roomNoiseDb: -64,
  voiceLevelDb: -20,
  silentSteps: [],
  seed: 1,
};

/** Two lines of "Happy Birthday": semitones above the first note, and lengths in beats. */
const PHRASE_SEMITONES = [0, 0, 2, 0, 5, 4, 0, 0, 2, 0, 7, 5];
const PHRASE_BEATS = [0.75, 0.25, 1, 1, 1, 2, 0.75, 0.25, 1, 1, 1, 2];
const BEAT_S = 0.72;
const CONSONANT_S = 0.06;
const START_S = 0.6;

/** The 40 s of a generated singer in a quiet room. */
export function createSampleTake(options: Partial<SampleTakeOptions> = {}): Int16Array {
  const take = new Int16Array(STEPS.reduce((count, step) => count + getStepSampleCount(step), 0));
  let offset = 0;
  for (const step of STEPS) {
    take.set(createSampleStep(step, options), offset);
    offset += getStepSampleCount(step);
  }
  return take;
}

/** One step of the take that createSampleTake returns for the same options. */
export function createSampleStep(step: Step, overrides: Partial<SampleTakeOptions> = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const durationS = STEP_DURATION_S[step];
  const seed = options.seed * STEPS.length + STEPS.indexOf(step);
  const room = createNoise(durationS, options.roomNoiseDb, -seed);
  if (step === 'silence' || options.silentSteps.includes(step)) {
    return convertSignalToPcm(room);
  }
  const contour = bendContour(createStepContour(step, options), getWanderSemitones);
  const voice = { seed, levelDb: options.voiceLevelDb, vowel: 'e' as const, tiltHz: 4000 };
  return convertSignalToPcm(mixSignals(room, synthesizeVoice(durationS, contour, voice)));
}

/** The slow, irregular drift of a real voice: a few cents. */
function getWanderSemitones(timeS: number): number {
  return 0.04 * Math.sin(2.9 * timeS) + 0.03 * Math.sin(7.1 * timeS + 1);
}

function createStepContour(step: SungStep, options: SampleTakeOptions): Contour {
  const { lowMidi, highMidi, vowelMidi, vibrato } = options;
  const middleMidi = lowMidi + 0.4 * (highMidi - lowMidi);
  switch (step) {
    case 'vowel': {
      const note = createContour([
        [START_S, vowelMidi - 0.8],
        [START_S + 0.15, vowelMidi],
        [5.6, vowelMidi],
      ]);
      return vibrato ? addVibrato(note, vibrato, START_S + 0.2) : note;
    }
    case 'glideUp':
      return createGlide(middleMidi, highMidi);
    case 'glideDown':
      return createGlide(middleMidi + 0.2 * (highMidi - lowMidi), lowMidi);
    case 'phrase':
      return createPhrase(options.phraseMidi);
  }
}

/** Eases from one held note to another. */
function createGlide(startMidi: number, endMidi: number): Contour {
  return timeS => {
    if (timeS < START_S || timeS > 9.4) {
      return null;
    }
    const progress = Math.max(0, Math.min(1, (timeS - 1) / 7));
    return startMidi + ((endMidi - startMidi) * (1 - Math.cos(Math.PI * progress))) / 2;
  };
}

function createPhrase(firstMidi: number): Contour {
  const points: ContourPoint[] = [];
  const noteEndsS: number[] = [];
  let timeS = START_S;
  PHRASE_SEMITONES.forEach((semitones, index) => {
    const midi = firstMidi + semitones;
    const endS = timeS + PHRASE_BEATS[index] * BEAT_S;
    points.push([timeS, midi - 0.5], [timeS + 0.06, midi], [endS - 0.01, midi]);
    noteEndsS.push(endS);
    timeS = endS;
  });
  return noteEndsS.reduce(
    (contour, endS) => addPause(contour, endS - CONSONANT_S, CONSONANT_S),
    createContour(points),
  );
}
