import { createContour, type Contour } from '../../dev/voice/contour';
import {
  convertSignalToPcm,
  createNoise,
  createSilence,
  mixSignals,
  type Signal,
} from '../../dev/voice/signal';
import { synthesizeVoice, type Voice } from '../../dev/voice/synthesizeVoice';
import { analyzeSteps, type StepSamples } from '../../scripts/analyze/analyzeRecording';
import { STEP_DURATION_S, STEPS, type Step } from '../../src/analysis/steps';
import { summarizeTake } from '../../src/analysis/summarizeTake';
import type { TakeSummary } from '../../src/analysis/summaryTypes';
import { STANDARD_A4_HZ } from '../../src/music/notes';

export const VOICE_LEVEL_DB = -22;
export const QUIET_ROOM_DB = -70;

/** A glide starts, reaches its extreme and ends at these times: the hold is the shortest allowed. */
export const GLIDE_START_S = 0.6;
export const HOLD_START_S = 8;
export const GLIDE_END_S = 8.5;

/** What is heard in each step. A step that is left out holds room noise only. */
export type Sounds = Partial<Record<Step, Signal>>;

export interface Singer {
  lowMidi: number;
  highMidi: number;
  voice: Partial<Voice>;
}

export interface GlideContours {
  glideUp: Contour;
  glideDown: Contour;
}

export function createGlide(startMidi: number, endMidi: number): Contour {
  return createContour([
    [GLIDE_START_S, startMidi],
    [HOLD_START_S, endMidi],
    [GLIDE_END_S, endMidi],
  ]);
}

/** Both glides start a third of the range away from the opposite extreme. */
export function createGlideContours({ lowMidi, highMidi }: Singer): GlideContours {
  const third = (highMidi - lowMidi) / 3;
  return {
    glideUp: createGlide(lowMidi + third, highMidi),
    glideDown: createGlide(highMidi - third, lowMidi),
  };
}

export function singStep(step: Step, contour: Contour, voice: Partial<Voice> = {}): Signal {
  return synthesizeVoice(STEP_DURATION_S[step], contour, { levelDb: VOICE_LEVEL_DB, ...voice });
}

export function singGlides(contours: GlideContours, voice: Partial<Voice>) {
  return {
    glideUp: singStep('glideUp', contours.glideUp, voice),
    glideDown: singStep('glideDown', contours.glideDown, voice),
  };
}

/** Applies `transform` to every step, including the silent ones. */
export function mapSounds(sounds: Sounds, transform: (sound: Signal) => Signal): Sounds {
  return Object.fromEntries(
    STEPS.map(step => [step, transform(sounds[step] ?? createSilence(STEP_DURATION_S[step]))]),
  );
}

/** Mixes `addition` into every step, from `startS` on. */
export function addToSounds(sounds: Sounds, addition: Signal, startS = 0): Sounds {
  return mapSounds(sounds, sound => mixSignals(sound, addition, startS));
}

function recordSounds(sounds: Sounds, roomNoiseDb = QUIET_ROOM_DB): StepSamples {
  const entries = STEPS.map((step, stepIndex) => {
    const room = createNoise(STEP_DURATION_S[step], roomNoiseDb, 1000 + stepIndex);
    const sound = sounds[step];
    return [step, convertSignalToPcm(sound ? mixSignals(room, sound) : room)];
  });
  return Object.fromEntries(entries);
}

export function summarizeSounds(
  sounds: Sounds,
  { roomNoiseDb = QUIET_ROOM_DB, a4Hz = STANDARD_A4_HZ } = {},
): TakeSummary {
  return summarizeTake(analyzeSteps(recordSounds(sounds, roomNoiseDb)), a4Hz);
}

/** The distance between a figure and its expected value; infinite when the figure is missing. */
export function getError(figure: number | null, expected: number | null): number {
  return figure === null || expected === null ? Infinity : Math.abs(figure - expected);
}
