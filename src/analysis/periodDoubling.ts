import { SEMITONES_PER_OCTAVE } from '../music/notes';
import { convertSecondsToFrames } from './frames';
import { smoothVibrato, type Run } from './runs';
import { getMedian } from './statistics';

/** Doubling sets in without a pause, exactly an octave below the pitch of these last frames. */
const MAX_GAP_FRAMES = convertSecondsToFrames(0.07);
const EDGE_FRAMES = 5;
const OCTAVE_TOLERANCE_SEMITONES = 0.5;

/** A held note stays within this spread over its second half. Fry wanders further. */
const MAX_HOLD_SPREAD_SEMITONES = 0.2;

/**
 * Moves each held note that was sung with period doubling back up an octave. A voice tends to
 * double at its extremes, where dropping the run would lose the very note that counts.
 */
export function restoreDoubledHolds(runs: Run[]): Run[] {
  return runs.map((run, index) =>
    index > 0 && startsOctaveBelow(run, runs[index - 1]) && endsInHold(run)
      ? { ...run, midis: run.midis.map(midi => midi + SEMITONES_PER_OCTAVE) }
      : run,
  );
}

function startsOctaveBelow(run: Run, before: Run): boolean {
  const gapFrames = run.startFrame - before.startFrame - before.midis.length;
  const drop =
    getMedian(before.midis.slice(-EDGE_FRAMES)) - getMedian(run.midis.slice(0, EDGE_FRAMES));
  return (
    gapFrames <= MAX_GAP_FRAMES &&
    Math.abs(drop - SEMITONES_PER_OCTAVE) <= OCTAVE_TOLERANCE_SEMITONES
  );
}

function endsInHold({ midis }: Run): boolean {
  const secondHalf = smoothVibrato(midis).slice(Math.floor(midis.length / 2));
  return Math.max(...secondHalf) - Math.min(...secondHalf) <= MAX_HOLD_SPREAD_SEMITONES;
}
