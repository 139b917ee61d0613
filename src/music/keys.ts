import { Note } from 'tonal';
import {
  formatPitchClass,
  getRangeCenter,
  roundNoteRange,
  SEMITONES_PER_OCTAVE,
  type Accidentals,
  type NoteRange,
} from './notes';

export type KeyMode = 'major' | 'minor';

export interface Key {
  /** Pitch class of the tonic: 0 is C, 11 is B. */
  tonic: number;
  mode: KeyMode;
}

/** Conventional tonic names by pitch class. The two lists differ only where both keys are in use. */
const TONIC_NAMES: Record<KeyMode, Record<Accidentals, string[]>> = {
  major: {
    sharp: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
    flat: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
  },
  minor: {
    sharp: ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
    flat: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
  },
};

/** Matches a stored key name, such as "Bb major" or "F# minor". */
export const KEY_NAME_PATTERN = /^[A-G][#b]? (major|minor)$/;

export function createKey(tonicMidi: number, mode: KeyMode): Key {
  const remainder = tonicMidi % SEMITONES_PER_OCTAVE;
  return { tonic: (remainder + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE, mode };
}

export function transposeKey(key: Key, semitones: number): Key {
  return createKey(key.tonic + semitones, key.mode);
}

/** `keyName` must match KEY_NAME_PATTERN. */
export function parseKey(keyName: string): Key {
  const [tonicName, mode] = keyName.split(' ');
  return { tonic: Note.get(tonicName).chroma, mode: mode === 'minor' ? 'minor' : 'major' };
}

/** The stored, ASCII name of a key. It does not depend on the accidentals setting. */
export function serializeKey(key: Key): string {
  return `${TONIC_NAMES[key.mode].sharp[key.tonic]} ${key.mode}`;
}

export function formatTonic(key: Key, accidentals: Accidentals): string {
  return formatPitchClass(TONIC_NAMES[key.mode][accidentals][key.tonic]);
}

export function formatKey(key: Key, accidentals: Accidentals): string {
  return `${formatTonic(key, accidentals)} ${key.mode}`;
}

export function spansOctave(range: NoteRange): boolean {
  const { lowMidi, highMidi } = roundNoteRange(range);
  return highMidi - lowMidi >= SEMITONES_PER_OCTAVE;
}

/**
 * The major key whose tonic is nearest the centre of `tessitura`, moved the least distance that
 * puts a one-octave scale inside `range`. The tonic is not moved when `range` is under an octave.
 */
export function findComfortableKey(range: NoteRange, tessitura: NoteRange): Key {
  const centerMidi = Math.round(getRangeCenter(tessitura));
  if (!spansOctave(range)) {
    return createKey(centerMidi, 'major');
  }
  const { lowMidi, highMidi } = roundNoteRange(range);
  const tonicMidi = Math.max(lowMidi, Math.min(centerMidi, highMidi - SEMITONES_PER_OCTAVE));
  return createKey(tonicMidi, 'major');
}
