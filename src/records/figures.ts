import type { Measurements } from '../analysis/summaryTypes';
import { findComfortableKey, serializeKey } from '../music/keys';
import { convertMidiReference, roundNoteRange, type NoteRange } from '../music/notes';

function createRange(lowMidi: number | null, highMidi: number | null): NoteRange | null {
  return lowMidi === null || highMidi === null ? null : { lowMidi, highMidi };
}

export function getRange(intake: Measurements): NoteRange | null {
  return createRange(intake.lowestMidi, intake.highestMidi);
}

export function getTessitura(intake: Measurements): NoteRange | null {
  return createRange(intake.tessituraLowMidi, intake.tessituraHighMidi);
}

function countSemitones(range: NoteRange): number {
  const { lowMidi, highMidi } = roundNoteRange(range);
  return highMidi - lowMidi;
}

/**
 * Expresses the intake's pitches, and the figures derived from them, against `a4Hz`. Accuracy and
 * stability stay as measured. Returns `intake` itself when its reference already is `a4Hz`.
 */
export function convertToReference<T extends Measurements & { a4Hz: number }>(
  intake: T,
  a4Hz: number,
): T {
  if (intake.a4Hz === a4Hz) {
    return intake;
  }
  const convertMidi = (midi: number | null) =>
    midi === null ? null : convertMidiReference(midi, intake.a4Hz, a4Hz);
  const converted = {
    ...intake,
    a4Hz,
    lowestMidi: convertMidi(intake.lowestMidi),
    highestMidi: convertMidi(intake.highestMidi),
    vowelMidi: convertMidi(intake.vowelMidi),
    tessituraLowMidi: convertMidi(intake.tessituraLowMidi),
    tessituraHighMidi: convertMidi(intake.tessituraHighMidi),
  };
  const range = getRange(converted);
  const tessitura = getTessitura(converted);
  return {
    ...converted,
    rangeSemitones: range && countSemitones(range),
    comfortableKey: range && tessitura && serializeKey(findComfortableKey(range, tessitura)),
  };
}
