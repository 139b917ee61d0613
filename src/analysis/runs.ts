import { convertHzToMidi } from '../music/notes';
import { convertSecondsToFrames } from './frames';
import { getMedian, getMovingAverage } from './statistics';

/** A pitch counts when it is held for this long. */
const MIN_RUN_FRAMES = convertSecondsToFrames(0.15);

/** A run continues over a gap this short, such as the fastest part of a wide vibrato. */
const MAX_GAP_FRAMES = convertSecondsToFrames(0.07);

/** The largest move from one frame to the next within a run, and what each gap frame adds to it. */
const MAX_STEP_SEMITONES = 1.5;
const MAX_STEP_SEMITONES_PER_GAP_FRAME = 0.8;

/** Two moving averages in series leave at most an eighth of a vibrato between 4 and 8 Hz. */
const VIBRATO_FILTER_WIDTHS = [convertSecondsToFrames(0.2), convertSecondsToFrames(0.15)];

/** A stretch of continuous pitch. */
export interface Run {
  startFrame: number;
  /** One value per frame; short gaps are interpolated. */
  midis: number[];
  voicedFrameCount: number;
}

/** The runs of 150 ms or more, in time order. `f0sHz` is 0 for an unvoiced frame. */
export function findRuns(f0sHz: Float32Array, a4Hz: number): Run[] {
  return splitIntoRuns(f0sHz, a4Hz).filter(run => run.voicedFrameCount >= MIN_RUN_FRAMES);
}

export function countVoicedFrames(runs: Run[]): number {
  return runs.reduce((count, run) => count + run.voicedFrameCount, 0);
}

export function getStartMidi(run: Run): number {
  return getMedian(run.midis.slice(0, MIN_RUN_FRAMES));
}

export function getEndMidi(run: Run): number {
  return getMedian(run.midis.slice(-MIN_RUN_FRAMES));
}

/** The centre pitch of each frame, for a vibrato of unknown rate. */
export function smoothVibrato(midis: number[]): number[] {
  return VIBRATO_FILTER_WIDTHS.reduce(getMovingAverage, midis);
}

function splitIntoRuns(f0sHz: Float32Array, a4Hz: number): Run[] {
  const runs: Run[] = [];
  f0sHz.forEach((f0Hz, frameIndex) => {
    if (f0Hz === 0) {
      return;
    }
    const midi = convertHzToMidi(f0Hz, a4Hz);
    if (runs.length === 0 || !extendRun(runs[runs.length - 1], frameIndex, midi)) {
      runs.push({ startFrame: frameIndex, midis: [midi], voicedFrameCount: 1 });
    }
  });
  return runs;
}

/** Appends the frame and returns true when it continues `run`. */
function extendRun(run: Run, frameIndex: number, midi: number): boolean {
  const gapFrames = frameIndex - run.startFrame - run.midis.length;
  const lastMidi = run.midis[run.midis.length - 1];
  const maxStep = MAX_STEP_SEMITONES + gapFrames * MAX_STEP_SEMITONES_PER_GAP_FRAME;
  if (gapFrames > MAX_GAP_FRAMES || Math.abs(midi - lastMidi) > maxStep) {
    return false;
  }
  // Half a cosine, which is the shape of a vibrato between two of its peaks.
  for (let offset = 1; offset <= gapFrames; offset++) {
    const progress = (1 - Math.cos((Math.PI * offset) / (gapFrames + 1))) / 2;
    run.midis.push(lastMidi + (midi - lastMidi) * progress);
  }
  run.midis.push(midi);
  run.voicedFrameCount += 1;
  return true;
}
