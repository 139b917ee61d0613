import type { NoteRange } from './notes';

/** The largest transposition that a status reports, in semitones. */
const MAX_STATUS_SHIFT = 6;

export interface SongFit {
  /** `nearFit`: after `shift`, the lowest note is one semitone below the range. */
  status: 'fits' | 'transposed' | 'nearFit' | 'outOfRange';
  /** Semitones. 0 for `fits` and `outOfRange`. */
  shift: number;
}

export function shiftRange({ lowMidi, highMidi }: NoteRange, semitones: number): NoteRange {
  return { lowMidi: lowMidi + semitones, highMidi: highMidi + semitones };
}

/** The semitones by which `range` is wider than `melody`. Negative when `melody` is wider. */
export function countSpareSemitones(melody: NoteRange, range: NoteRange): number {
  return range.highMidi - range.lowMidi - (melody.highMidi - melody.lowMidi);
}

/**
 * The shift nearest `preferredShift` that puts `melody` inside `range`. `range` must be at least
 * as wide as `melody`.
 */
export function clampShift(preferredShift: number, melody: NoteRange, range: NoteRange): number {
  const minShift = range.lowMidi - melody.lowMidi;
  const maxShift = range.highMidi - melody.highMidi;
  return Math.max(minShift, Math.min(preferredShift, maxShift));
}

/** Both arguments hold whole MIDI notes. docs/adr/0001-near-fit.md explains `nearFit`. */
export function findSongFit(melody: NoteRange, range: NoteRange): SongFit {
  const spareSemitones = countSpareSemitones(melody, range);
  if (spareSemitones >= 0) {
    const shift = clampShift(0, melody, range);
    if (Math.abs(shift) <= MAX_STATUS_SHIFT) {
      return { status: shift === 0 ? 'fits' : 'transposed', shift };
    }
  }
  if (spareSemitones === -1) {
    const shift = range.highMidi - melody.highMidi;
    if (shift !== 0 && Math.abs(shift) <= MAX_STATUS_SHIFT) {
      return { status: 'nearFit', shift };
    }
  }
  return { status: 'outOfRange', shift: 0 };
}
