import { Note } from 'tonal';
import type { NoteRange } from './notes';

/** The notes that a melody may use: C1 to C8. */
export const MELODY_NOTE_LIMITS: NoteRange = { lowMidi: 24, highMidi: 108 };

export type NoteError =
  | 'empty'
  | 'invalidLetter'
  | 'invalidAccidental'
  | 'missingOctave'
  | 'trailingText'
  | 'outOfLimits';

export type ParsedNote = { midi: number; error: null } | { midi: null; error: NoteError };

/** A letter, the text up to the octave, the octave, and the text after it. */
const NOTE_PATTERN = /^([a-g])(.*?)(?:(-?\d+)(.*))?$/;

function createFailure(error: NoteError): ParsedNote {
  return { midi: null, error };
}

/** Lower-case ASCII without white space. NFKC converts the full-width forms of CJK keyboards. */
function normalizeNoteText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b');
}

/** Parses scientific pitch notation in any letter case: "b3" is B3 and "bb3" is B♭3. */
export function parseNote(text: string): ParsedNote {
  const normalizedText = normalizeNoteText(text);
  const match = NOTE_PATTERN.exec(normalizedText);
  if (!match) {
    return createFailure(normalizedText === '' ? 'empty' : 'invalidLetter');
  }
  const [, letter, accidental, octave, trailingText] = match;
  if (!['', '#', 'b'].includes(accidental)) {
    return createFailure('invalidAccidental');
  }
  if (!octave) {
    return createFailure('missingOctave');
  }
  if (trailingText) {
    return createFailure('trailingText');
  }
  const midi = Note.midi(`${letter}${accidental}${octave}`);
  if (midi === null || midi < MELODY_NOTE_LIMITS.lowMidi || midi > MELODY_NOTE_LIMITS.highMidi) {
    return createFailure('outOfLimits');
  }
  return { midi, error: null };
}
