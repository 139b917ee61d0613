import { getRangeCenter, roundNoteRange, SEMITONES_PER_OCTAVE, type NoteRange } from './notes';
import { clampShift, countSpareSemitones, findSongFit, shiftRange, type SongFit } from './songFit';

/** The ends of a range are the limits of a glide, so advice stays this far inside them. */
const PREFERRED_MARGIN_SEMITONES = 2;
/** A shift this near the centred one is as comfortable. */
const COMFORT_TOLERANCE_SEMITONES = 2;

export interface Voice {
  /** Whole MIDI notes. */
  range: NoteRange;
  /** The centre of the tessitura, or of the range when the tessitura was not measured. */
  centerMidi: number;
}

/** The fields of a song that its fit depends on. */
export interface SongMelody {
  melodyLowMidi: number;
  melodyHighMidi: number;
}

/** A shift as a singer applies it: a change of key of at most a tritone, and whole octaves. */
export interface Transposition {
  keyShift: number;
  octaveShift: number;
}

export type SongAdvice =
  | { kind: 'comfortable' }
  | { kind: 'easier'; transposition: Transposition; direction: 'lower' | 'higher' }
  | { kind: 'otherOctave'; transposition: Transposition }
  | { kind: 'nearFit' }
  | { kind: 'tooWide'; excessSemitones: number };

export interface FittedSong<Song> {
  song: Song;
  fit: SongFit;
  advice: SongAdvice;
}

export function createVoice(range: NoteRange, tessitura: NoteRange | null): Voice {
  const roundedRange = roundNoteRange(range);
  return {
    range: roundedRange,
    centerMidi: getRangeCenter(tessitura ? roundNoteRange(tessitura) : roundedRange),
  };
}

export function getMelodyRange(song: SongMelody): NoteRange {
  return { lowMidi: song.melodyLowMidi, highMidi: song.melodyHighMidi };
}

/** The semitones from each end of `melody` to the same end of `range`. Negative outside it. */
export function getMargins(melody: NoteRange, range: NoteRange) {
  return { below: melody.lowMidi - range.lowMidi, above: range.highMidi - melody.highMidi };
}

function getSmallerMargin(melody: NoteRange, range: NoteRange): number {
  const { below, above } = getMargins(melody, range);
  return Math.min(below, above);
}

/**
 * The shift that centres `melody` on `voice.centerMidi`, as far as the range and its margins allow.
 * `voice.range` must be at least as wide as `melody`.
 */
export function findCenteredShift(melody: NoteRange, { range, centerMidi }: Voice): number {
  const margin = Math.min(
    PREFERRED_MARGIN_SEMITONES,
    Math.floor(countSpareSemitones(melody, range) / 2),
  );
  const innerRange = { lowMidi: range.lowMidi + margin, highMidi: range.highMidi - margin };
  // Math.round would return -0 for a distance of -0.5.
  const nearestShift = Math.floor(centerMidi - getRangeCenter(melody) + 0.5);
  return clampShift(nearestShift, melody, innerRange);
}

/** Whether `shift` is near the centred shift, and reaches an end of the range only if that does. */
function isComfortableShift(shift: number, melody: NoteRange, voice: Voice): boolean {
  const centeredShift = findCenteredShift(melody, voice);
  const minMargin = Math.min(1, getSmallerMargin(shiftRange(melody, centeredShift), voice.range));
  return (
    Math.abs(shift - centeredShift) <= COMFORT_TOLERANCE_SEMITONES &&
    getSmallerMargin(shiftRange(melody, shift), voice.range) >= minMargin
  );
}

/** A tritone counts as a change of key, not as an octave less a tritone. */
export function splitShift(shift: number): Transposition {
  const octaveCount = Math.round((Math.abs(shift) - 1) / SEMITONES_PER_OCTAVE);
  const octaveShift = octaveCount === 0 ? 0 : Math.sign(shift) * octaveCount;
  return { octaveShift, keyShift: shift - octaveShift * SEMITONES_PER_OCTAVE };
}

/** The centred shift, or whole octaves where that is as comfortable: the key then stays. */
function findAdvisedShift(melody: NoteRange, voice: Voice): number {
  const centeredShift = findCenteredShift(melody, voice);
  const sameKeyShift = splitShift(centeredShift).octaveShift * SEMITONES_PER_OCTAVE;
  return isComfortableShift(sameKeyShift, melody, voice) ? sameKeyShift : centeredShift;
}

function findAdvice(melody: NoteRange, voice: Voice, fit: SongFit): SongAdvice {
  if (fit.status === 'nearFit') {
    return { kind: 'nearFit' };
  }
  const spareSemitones = countSpareSemitones(melody, voice.range);
  if (spareSemitones < 0) {
    return { kind: 'tooWide', excessSemitones: -spareSemitones };
  }
  const advisedShift = findAdvisedShift(melody, voice);
  const transposition = splitShift(advisedShift);
  if (fit.status === 'outOfRange') {
    return { kind: 'otherOctave', transposition };
  }
  if (isComfortableShift(fit.shift, melody, voice)) {
    return { kind: 'comfortable' };
  }
  const direction = advisedShift < fit.shift ? 'lower' : 'higher';
  return { kind: 'easier', transposition, direction };
}

export function fitSong<Song extends SongMelody>(song: Song, voice: Voice): FittedSong<Song> {
  const melody = getMelodyRange(song);
  const fit = findSongFit(melody, voice.range);
  return { song, fit, advice: findAdvice(melody, voice, fit) };
}

const FIT_GROUPS = ['fits', 'transposed', 'otherOctave', 'nearFit', 'tooWide'] as const;
export type FitGroup = (typeof FIT_GROUPS)[number];

/** The status, with `outOfRange` divided by whether another octave fits. */
export function getFitGroup({ fit, advice }: FittedSong<unknown>): FitGroup {
  if (fit.status !== 'outOfRange') {
    return fit.status;
  }
  return advice.kind === 'otherOctave' ? 'otherOctave' : 'tooWide';
}

/** Best group first. Songs of one group keep their order. */
export function fitSongs<Song extends SongMelody>(songs: Song[], voice: Voice): FittedSong<Song>[] {
  const fittedSongs = songs.map(song => fitSong(song, voice));
  return FIT_GROUPS.flatMap(group => fittedSongs.filter(song => getFitGroup(song) === group));
}
