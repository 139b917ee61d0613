import { SEMITONES_PER_OCTAVE, type NoteRange } from '../music/notes';
import type { Size } from './paths';

/** C2 to C6. */
const DEFAULT_SPAN: NoteRange = { lowMidi: 36, highMidi: 84 };
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const BLACK_WIDTH_RATIO = 0.62;
const BLACK_HEIGHT_RATIO = 0.58;
const WHITE_GAP_RATIO = 0.13;

export interface PianoKey extends Size {
  midi: number;
  isBlack: boolean;
  x: number;
}

/** C2 to C6, widened by whole octaves until it holds every range. */
export function getKeyboardSpan(ranges: NoteRange[]): NoteRange {
  const lowMidi = Math.min(DEFAULT_SPAN.lowMidi, ...ranges.map(range => Math.round(range.lowMidi)));
  const highMidi = Math.max(
    DEFAULT_SPAN.highMidi,
    ...ranges.map(range => Math.round(range.highMidi)),
  );
  return {
    lowMidi: Math.floor(lowMidi / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE,
    highMidi: Math.ceil(highMidi / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE,
  };
}

function isBlackKey(midi: number): boolean {
  return BLACK_PITCH_CLASSES.includes(midi % SEMITONES_PER_OCTAVE);
}

/** The keys of `span`, from low to high. Both ends of `span` must be white keys. */
export function layOutKeys(span: NoteRange, { width, height }: Size): PianoKey[] {
  const notes = Array.from(
    { length: span.highMidi - span.lowMidi + 1 },
    (_, index) => span.lowMidi + index,
  );
  const whiteCount = notes.filter(midi => !isBlackKey(midi)).length;
  const stride = width / (whiteCount - WHITE_GAP_RATIO);
  const gap = stride * WHITE_GAP_RATIO;
  const blackWidth = stride * BLACK_WIDTH_RATIO;
  let nextWhiteX = 0;
  return notes.map(midi => {
    if (isBlackKey(midi)) {
      const x = nextWhiteX - (gap + blackWidth) / 2;
      return { midi, isBlack: true, x, width: blackWidth, height: height * BLACK_HEIGHT_RATIO };
    }
    const x = nextWhiteX;
    nextWhiteX += stride;
    return { midi, isBlack: false, x, width: stride - gap, height };
  });
}

/** The label and horizontal centre of each C among `keys`. */
export function getOctaveMarks(keys: PianoKey[]): { label: string; x: number }[] {
  return keys
    .filter(key => key.midi % SEMITONES_PER_OCTAVE === 0)
    .map(key => ({ label: `C${key.midi / SEMITONES_PER_OCTAVE - 1}`, x: key.x + key.width / 2 }));
}
