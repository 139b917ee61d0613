import { convertHzToMidi } from '../music/notes';
import { convertSecondsToFrames } from './frames';
import {
  countVoicedFrames,
  findRuns,
  getEndMidi,
  getStartMidi,
  smoothVibrato,
  type Run,
} from './runs';
import { getMedian, getPercentiles } from './statistics';
import type { StepAnalysis } from './stepAnalyzer';

/** A knock rings at a pitch, but loses this much level in each third of its length. */
const MIN_KNOCK_DECAY_DB = 3;
const MAX_KNOCK_FRAMES = convertSecondsToFrames(0.8);
/** The first frames of a run overlap the silence before it, so they read low. */
const ATTACK_FRAMES = 2;

/** Mains hum and its second harmonic. 50 Hz itself is below the lowest pitch. */
const HUM_FREQUENCIES_HZ = [60, 100, 120];
/** The mains frequency stays within 0.3% of its nominal value. */
const HUM_TOLERANCE_SEMITONES = 0.05;

/** No voice keeps the middle half of its frames within these spreads: 1 cent and 0.3 cent. */
const MAX_HUM_SPREAD_SEMITONES = 0.01;
const MAX_BEEP_SPREAD_SEMITONES = 0.003;

/** A beep is short, a small part of its step, and apart from the pitch on either side of it. */
const MAX_BEEP_FRAMES = convertSecondsToFrames(1);
const MAX_BEEP_SHARE = 0.25;
const MIN_BEEP_DISTANCE_SEMITONES = 2.5;

/** The step's runs without the pitched sounds that are not a voice: knocks, hum and beeps. */
export function findSungRuns({ f0sHz, levelsDb }: StepAnalysis, a4Hz: number): Run[] {
  return dropBeeps(
    findRuns(f0sHz, a4Hz).filter(run => !isKnock(run, levelsDb) && !isHum(run, a4Hz)),
  );
}

function isKnock({ startFrame, midis }: Run, levelsDb: Float32Array): boolean {
  if (midis.length > MAX_KNOCK_FRAMES) {
    return false;
  }
  const thirdFrames = Math.floor((midis.length - 1 - ATTACK_FRAMES) / 3);
  return [0, 1, 2].every(third => {
    const frameIndex = startFrame + ATTACK_FRAMES + third * thirdFrames;
    return levelsDb[frameIndex] - levelsDb[frameIndex + thirdFrames] >= MIN_KNOCK_DECAY_DB;
  });
}

/** Hum that was there in the silence step is below the level gate; this finds hum that began later. */
function isHum(run: Run, a4Hz: number): boolean {
  const midi = getMedian(run.midis);
  const isAtMains = HUM_FREQUENCIES_HZ.some(
    humHz => Math.abs(midi - convertHzToMidi(humHz, a4Hz)) <= HUM_TOLERANCE_SEMITONES,
  );
  return isAtMains && getInterquartileRange(smoothVibrato(run.midis)) <= MAX_HUM_SPREAD_SEMITONES;
}

function getInterquartileRange(midis: number[]): number {
  const [lowerQuartile, upperQuartile] = getPercentiles(midis, [25, 75]);
  return upperQuartile - lowerQuartile;
}

/** A step that consists of steady tones, such as a tuning tone or a keyboard, keeps them. */
function dropBeeps(runs: Run[]): Run[] {
  const beeps = runs.filter(
    (run, index) =>
      run.midis.length <= MAX_BEEP_FRAMES &&
      getInterquartileRange(run.midis) <= MAX_BEEP_SPREAD_SEMITONES &&
      isDetached(run, runs[index - 1], runs[index + 1]),
  );
  const isSmallPart = countVoicedFrames(beeps) <= MAX_BEEP_SHARE * countVoicedFrames(runs);
  return isSmallPart ? runs.filter(run => !beeps.includes(run)) : runs;
}

function isDetached(run: Run, before: Run | undefined, after: Run | undefined): boolean {
  return (
    (!before || Math.abs(getStartMidi(run) - getEndMidi(before)) >= MIN_BEEP_DISTANCE_SEMITONES) &&
    (!after || Math.abs(getStartMidi(after) - getEndMidi(run)) >= MIN_BEEP_DISTANCE_SEMITONES)
  );
}
