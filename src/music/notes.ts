import { Midi, Note } from 'tonal';

export type Accidentals = 'sharp' | 'flat';

export const STANDARD_A4_HZ = 440;
export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_SEMITONE = 100;
const A4_MIDI = 69;

/** An inclusive span of MIDI notes. */
export interface NoteRange {
  lowMidi: number;
  highMidi: number;
}

export function convertHzToMidi(frequencyHz: number, a4Hz: number): number {
  return A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / a4Hz);
}

export function convertMidiToHz(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Expresses a pitch measured against `fromA4Hz` as the same frequency against `toA4Hz`. */
export function convertMidiReference(midi: number, fromA4Hz: number, toA4Hz: number): number {
  return midi + SEMITONES_PER_OCTAVE * Math.log2(fromA4Hz / toA4Hz);
}

/** Signed distance from the nearest semitone, in cents: -50 to 50. */
export function getCentsOffset(midi: number): number {
  return (midi - Math.round(midi)) * CENTS_PER_SEMITONE;
}

/** Replaces the ASCII accidental of a pitch class ("Bb") with its musical sign ("B♭"). */
export function formatPitchClass(pitchClass: string): string {
  return pitchClass.replace('#', '♯').replace('b', '♭');
}

/** The nearest note's pitch class ("B♭") and scientific octave number. */
export function spellNote(midi: number, accidentals: Accidentals) {
  const note = Note.get(Midi.midiToNoteName(midi, { sharps: accidentals === 'sharp' }));
  return { pitchClass: formatPitchClass(note.pc), octave: note.oct ?? 0 };
}

export function formatNote(midi: number, accidentals: Accidentals): string {
  const { pitchClass, octave } = spellNote(midi, accidentals);
  return `${pitchClass}${octave}`;
}

export function formatNoteRange(range: NoteRange, accidentals: Accidentals): string {
  return `${formatNote(range.lowMidi, accidentals)} – ${formatNote(range.highMidi, accidentals)}`;
}

export function roundNoteRange(range: NoteRange): NoteRange {
  return { lowMidi: Math.round(range.lowMidi), highMidi: Math.round(range.highMidi) };
}

export function getRangeCenter(range: NoteRange): number {
  return (range.lowMidi + range.highMidi) / 2;
}
