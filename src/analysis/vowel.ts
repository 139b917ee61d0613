import { CENTS_PER_SEMITONE, getCentsOffset } from '../music/notes';
import { convertSecondsToFrames } from './frames';
import { smoothVibrato, type Run } from './runs';
import { getMean, getMedian, getMovingAverage, getStandardDeviation } from './statistics';
import { averageOutVibrato, detectVibrato, type Vibrato } from './vibrato';

/** A run further than this from the held note is another sound, such as fry or a beep. */
const MAX_NOTE_DISTANCE_SEMITONES = 3;

/** An onset or a release lasts at most this long, and at most a quarter of its run. */
const MAX_TRANSIENT_FRAMES = convertSecondsToFrames(0.6);
const MAX_TRANSIENT_SHARE = 0.25;

/** A transient has ended when the centre pitch is this close to the pitch that follows it. */
const SETTLED_SEMITONES = 0.05;

/** Frames this near an end of a run overlap the silence beside it. */
const EDGE_FRAMES = 3;

/** Without vibrato, accuracy is read over this window: cycle-to-cycle jitter is not intonation. */
const INTONATION_WINDOW_FRAMES = convertSecondsToFrames(0.1);
/** Without vibrato, stability is read over this window, which still passes a fast wobble. */
const STABILITY_WINDOW_FRAMES = 3;

export interface VowelFigures {
  midi: number;
  accuracyCents: number;
  stabilityCents: number;
  vibrato: Vibrato | null;
}

/** The runs on the note that was held longest. */
export function findHeldRuns(runs: Run[]): Run[] {
  if (runs.length === 0) {
    return [];
  }
  const heldMidi = getMedian(runs.flatMap(run => run.midis));
  return runs.filter(
    run => Math.abs(getMedian(run.midis) - heldMidi) <= MAX_NOTE_DISTANCE_SEMITONES,
  );
}

/** `heldRuns` must not be empty. */
export function measureVowel(heldRuns: Run[]): VowelFigures {
  const segments = heldRuns.map(run => trimTransients(run.midis));
  const vibrato = detectVibrato(segments);

  function getCenterMidis(straightWindowFrames: number): number[] {
    return segments.flatMap(midis =>
      vibrato ? averageOutVibrato(midis, vibrato) : getMovingAverage(midis, straightWindowFrames),
    );
  }

  const intonationMidis = getCenterMidis(INTONATION_WINDOW_FRAMES);
  return {
    midi: getMedian(intonationMidis),
    accuracyCents: getMean(intonationMidis.map(midi => Math.abs(getCentsOffset(midi)))),
    stabilityCents:
      getStandardDeviation(getCenterMidis(STABILITY_WINDOW_FRAMES)) * CENTS_PER_SEMITONE,
    vibrato,
  };
}

/** The steady part of a run: without the scoop into the note and the fall from it. */
function trimTransients(midis: number[]): number[] {
  const centerMidis = smoothVibrato(midis);
  const onsetFrames = countTransientFrames(centerMidis);
  const releaseFrames = countTransientFrames(centerMidis.reverse());
  return midis.slice(onsetFrames, midis.length - releaseFrames);
}

/** The number of frames at the start of `centerMidis` before the pitch settles. */
function countTransientFrames(centerMidis: number[]): number {
  const maxFrames = Math.min(
    MAX_TRANSIENT_FRAMES,
    Math.floor(centerMidis.length * MAX_TRANSIENT_SHARE),
  );
  const settledMidi = getMedian(centerMidis.slice(maxFrames, 2 * maxFrames));
  const side = Math.sign(centerMidis[0] - settledMidi);
  let frameCount = EDGE_FRAMES;
  while (
    frameCount < maxFrames &&
    side * (centerMidis[frameCount] - settledMidi) > SETTLED_SEMITONES
  ) {
    frameCount += 1;
  }
  return frameCount;
}
