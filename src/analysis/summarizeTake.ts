import { findComfortableKey, serializeKey } from '../music/keys';
import { roundNoteRange, type NoteRange } from '../music/notes';
import { findGlideContour } from './glideContour';
import type { RoomProfile } from './roomAnalyzer';
import type { Run } from './runs';
import { getMedian, getPercentiles, roundToDecimals } from './statistics';
import type { StepAnalysis } from './stepAnalyzer';
import { SUNG_STEPS, type SungStep } from './steps';
import type { Measurements, PitchTrace, TakeSummary } from './summaryTypes';
import { findSungRuns } from './sungRuns';
import { getTimbreLabel } from './timbre';
import { convertRunToTrace, locateNote } from './trace';
import { findInvalidReason } from './validity';
import { findHeldRuns, measureVowel } from './vowel';

const GLIDE_STEPS = ['glideUp', 'glideDown'] as const;
const RANGE_PERCENTILES = [2, 98];
const TESSITURA_PERCENTILES = [25, 75];
const MIN_RANGE_SEMITONES = 5;

/** Stored precision: a cent for pitches, and a tenth for cents and decibels. */
const MIDI_DECIMALS = 2;
const CENTS_DECIMALS = 1;
const DB_DECIMALS = 1;
const RATE_DECIMALS = 2;

export interface TakeAnalysis {
  room: RoomProfile;
  steps: Record<SungStep, StepAnalysis>;
}

type RunsByStep = Record<SungStep, Run[]>;

export function summarizeTake({ room, steps }: TakeAnalysis, a4Hz: number): TakeSummary {
  const sungRuns = mapSungSteps(step => findSungRuns(steps[step], a4Hz));
  const countedRuns: RunsByStep = {
    vowel: findHeldRuns(sungRuns.vowel),
    glideUp: findGlideContour(sungRuns.glideUp),
    glideDown: findGlideContour(sungRuns.glideDown),
    phrase: sungRuns.phrase,
  };

  const invalidReasons: TakeSummary['invalidReasons'] = {};
  for (const step of SUNG_STEPS) {
    const reason = findInvalidReason(steps[step], countedRuns[step]);
    if (reason) {
      invalidReasons[step] = reason;
    }
  }
  const isValid = (step: SungStep) => !invalidReasons[step];

  let range = GLIDE_STEPS.every(isValid)
    ? measureSpan([...countedRuns.glideUp, ...countedRuns.glideDown], RANGE_PERCENTILES)
    : null;
  if (range && countSemitones(range) < MIN_RANGE_SEMITONES) {
    range = null;
    invalidReasons.glideUp = 'rangeTooNarrow';
    invalidReasons.glideDown = 'rangeTooNarrow';
  }
  const tessitura = isValid('phrase')
    ? measureSpan(countedRuns.phrase, TESSITURA_PERCENTILES)
    : null;
  const validSungSteps = SUNG_STEPS.filter(isValid);

  return {
    measurements: {
      noiseFloorDb: roundToDecimals(room.noiseFloorDb, DB_DECIMALS),
      lowestMidi: range && range.lowMidi,
      highestMidi: range && range.highMidi,
      rangeSemitones: range && countSemitones(range),
      ...summarizeVowel(isValid('vowel') ? countedRuns.vowel : null),
      ...summarizeTimbre(
        validSungSteps.flatMap(step => collectCentroidsHz(steps[step], countedRuns[step])),
      ),
      tessituraLowMidi: tessitura && tessitura.lowMidi,
      tessituraHighMidi: tessitura && tessitura.highMidi,
      comfortableKey: range && tessitura && serializeKey(findComfortableKey(range, tessitura)),
      validSteps: ['silence', ...validSungSteps],
    },
    invalidReasons,
    trace: {
      runs: mapSungSteps(step => sungRuns[step].map(convertRunToTrace)),
      extremes: range && locateExtremes(countedRuns, range),
    },
  };
}

/** Whether the take measured anything about the voice. The noise floor does not count. */
export function hasAnyFigure(measurements: Measurements): boolean {
  const { lowestMidi, vowelMidi, centroidHz, tessituraLowMidi } = measurements;
  return [lowestMidi, vowelMidi, centroidHz, tessituraLowMidi].some(figure => figure !== null);
}

function mapSungSteps<T>(getValue: (step: SungStep) => T): Record<SungStep, T> {
  return {
    vowel: getValue('vowel'),
    glideUp: getValue('glideUp'),
    glideDown: getValue('glideDown'),
    phrase: getValue('phrase'),
  };
}

function measureSpan(runs: Run[], percentiles: number[]): NoteRange {
  const midis = runs.flatMap(run => run.midis);
  const [lowMidi, highMidi] = getPercentiles(midis, percentiles).map(midi =>
    roundToDecimals(midi, MIDI_DECIMALS),
  );
  return { lowMidi, highMidi };
}

function countSemitones(range: NoteRange): number {
  const { lowMidi, highMidi } = roundNoteRange(range);
  return highMidi - lowMidi;
}

function summarizeVowel(heldRuns: Run[] | null) {
  const vowel = heldRuns && measureVowel(heldRuns);
  const vibrato = vowel && vowel.vibrato;
  return {
    vowelMidi: vowel && roundToDecimals(vowel.midi, MIDI_DECIMALS),
    accuracyCents: vowel && roundToDecimals(vowel.accuracyCents, CENTS_DECIMALS),
    stabilityCents: vowel && roundToDecimals(vowel.stabilityCents, CENTS_DECIMALS),
    vibratoRateHz: vibrato && roundToDecimals(vibrato.rateHz, RATE_DECIMALS),
    vibratoExtentCents: vibrato && Math.round(vibrato.extentCents),
  };
}

function collectCentroidsHz({ centroidsHz }: StepAnalysis, runs: Run[]): number[] {
  return runs.flatMap(({ startFrame, midis }) =>
    Array.from(centroidsHz.subarray(startFrame, startFrame + midis.length).filter(hz => hz > 0)),
  );
}

function summarizeTimbre(centroidsHz: number[]) {
  if (centroidsHz.length === 0) {
    return { centroidHz: null, timbreLabel: null };
  }
  const centroidHz = Math.round(getMedian(centroidsHz));
  return { centroidHz, timbreLabel: getTimbreLabel(centroidHz) };
}

function locateExtremes(countedRuns: RunsByStep, range: NoteRange): PitchTrace['extremes'] {
  const up = { step: 'glideUp' as const, runs: countedRuns.glideUp };
  const down = { step: 'glideDown' as const, runs: countedRuns.glideDown };
  return {
    lowest: locateNote([down, up], range.lowMidi),
    highest: locateNote([up, down], range.highMidi),
  };
}
