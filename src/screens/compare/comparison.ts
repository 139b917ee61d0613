import { CENTS_PER_SEMITONE, getCentsOffset } from '../../music/notes';
import { convertToReference } from '../../records/figures';
import type { IntakeDraft } from '../../records/types';

export interface Comparison {
  earlier: IntakeDraft;
  later: IntakeDraft;
}

/** Picks the intakes with `ids` from `intakes`, which is newest first. Null when one is missing. */
export function findComparedIntakes(intakes: IntakeDraft[], ids: string[]): Comparison | null {
  const [later, earlier] = intakes.filter(intake => ids.includes(intake.id));
  return earlier ? { earlier, later } : null;
}

export function convertComparison({ earlier, later }: Comparison, a4Hz: number): Comparison {
  return { earlier: convertToReference(earlier, a4Hz), later: convertToReference(later, a4Hz) };
}

/** A pitch as the table shows it: the nearest note and the whole cents from that note. */
export function splitPitch(midi: number) {
  return { noteMidi: Math.round(midi), offsetCents: Math.round(getCentsOffset(midi)) };
}

/**
 * `semitones` is the distance between the two note names, and `cents` the whole distance between
 * the two pitches. Both follow from the displayed values, so the reader's arithmetic gives the same.
 */
export function getPitchDelta(earlierMidi: number, laterMidi: number) {
  const [earlier, later] = [splitPitch(earlierMidi), splitPitch(laterMidi)];
  const semitones = later.noteMidi - earlier.noteMidi;
  const cents = semitones * CENTS_PER_SEMITONE + later.offsetCents - earlier.offsetCents;
  return { semitones, cents };
}

/** The difference between two values as they read with `decimalCount` decimals. */
export function getDisplayedDelta(earlier: number, later: number, decimalCount = 0): number {
  const round = (value: number) => Number(value.toFixed(decimalCount));
  return round(round(later) - round(earlier));
}
