import { formatNote, SEMITONES_PER_OCTAVE, type NoteRange } from '../music/notes';
import { createScale } from './paths';

const PADDING_SEMITONES = 2.5;
const MIN_SPAN_SEMITONES = 14;
const MIN_MARK_DISTANCE = 26;
const C_AND_G = [0, 7];
const C_ONLY = [0];

export interface PitchAxis {
  getY(midi: number): number;
  /** The grid: each C, and each G when there is room. */
  marks: { label: string; y: number }[];
}

/** A vertical axis of `height` that holds `range` with some space above and below. */
export function createPitchAxis(range: NoteRange, height: number): PitchAxis {
  const missingSemitones = Math.max(0, MIN_SPAN_SEMITONES - (range.highMidi - range.lowMidi));
  const padding = Math.max(PADDING_SEMITONES, missingSemitones / 2 + 1);
  const lowMidi = range.lowMidi - padding;
  const highMidi = range.highMidi + padding;
  const getY = createScale([lowMidi, highMidi], [height, 0]);

  const fourthHeight = (5 * height) / (highMidi - lowMidi);
  const pitchClasses = fourthHeight >= MIN_MARK_DISTANCE ? C_AND_G : C_ONLY;
  const marks = [];
  for (let midi = Math.ceil(lowMidi + 0.5); midi <= highMidi - 0.5; midi++) {
    if (pitchClasses.includes(midi % SEMITONES_PER_OCTAVE)) {
      marks.push({ label: formatNote(midi, 'sharp'), y: getY(midi) });
    }
  }
  return { getY, marks };
}
