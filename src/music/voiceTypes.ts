import { getRangeCenter, roundNoteRange, type NoteRange } from './notes';

const VOICE_TYPES = [
  { name: 'bass', lowMidi: 40, highMidi: 64 }, // E2-E4
  { name: 'baritone', lowMidi: 45, highMidi: 69 }, // A2-A4
  { name: 'tenor', lowMidi: 48, highMidi: 72 }, // C3-C5
  { name: 'alto', lowMidi: 53, highMidi: 77 }, // F3-F5
  { name: 'mezzoSoprano', lowMidi: 57, highMidi: 81 }, // A3-A5
  { name: 'soprano', lowMidi: 60, highMidi: 84 }, // C4-C6
] as const;

export type VoiceType = (typeof VOICE_TYPES)[number]['name'];

/**
 * The voice type with the least summed distance to both ends of `range`. A tie goes to the type
 * whose centre is nearest the centre of `tessitura`, or of `range` when `tessitura` is null.
 */
export function findClosestVoiceType(range: NoteRange, tessitura: NoteRange | null): VoiceType {
  const { lowMidi, highMidi } = roundNoteRange(range);
  const centerMidi = getRangeCenter(tessitura ?? range);
  const candidates = VOICE_TYPES.map(type => ({
    name: type.name,
    endDistance: Math.abs(type.lowMidi - lowMidi) + Math.abs(type.highMidi - highMidi),
    centerDistance: Math.abs(getRangeCenter(type) - centerMidi),
  }));
  candidates.sort((a, b) => a.endDistance - b.endDistance || a.centerDistance - b.centerDistance);
  return candidates[0].name;
}
