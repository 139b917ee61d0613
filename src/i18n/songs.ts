import { formatKey, parseKey, transposeKey } from '../music/keys';
import type { Accidentals, NoteRange } from '../music/notes';
import {
  getMargins,
  getMelodyRange,
  type FittedSong,
  type Transposition,
} from '../music/songAdvice';
import type { SongFit } from '../music/songFit';
import type { SongContent } from '../records/types';
import { formatCount, formatInteger, formatSigned } from './format';

const NO_BREAK_SPACE = '\u00a0';

export const songsText = {
  title: 'Songs',
  newSong: 'New song',
  addSong: 'Add a song',
  lists: 'Song lists',
  tabs: { mySongs: 'My songs', suggestions: 'Suggestions' },
  search: 'Search songs',
  searchPlaceholder: 'Title or artist',
  closeSearch: 'Close search',
  clearSearch: 'Clear search',
  editHint: 'Opens the song for editing',
  notSynced: 'Not synced. The server refused this song; it stays on this phone.',

  forRange: 'For ',
  change: 'Change',
  changeIntake: 'Change intake',
  chooseIntake: 'Choose an intake',
  rangeLegend: 'Your range',
  melodyLegend: 'Melody',

  add: 'Add',
  added: 'Added',
  addLabel: (title: string) => `Add ${title}`,
  addedLabel: (title: string) => `${title} is in My songs`,
  suggestionsNote: 'Each is moved to your octave and most comfortable key, and is added that way.',

  noSongs: {
    title: 'Add a song you sing',
    message: 'Enter its lowest and highest note, and see which key suits your voice.',
  },
  seeSuggestions: 'See suggestions',
  noIntake: {
    title: 'No range yet',
    message: 'After one forty-second intake, you see which songs fit and in which key.',
  },
  noRange: {
    title: 'No range this time',
    message: 'Songs need your lowest and highest note, so both slides must be measured.',
  },
  otherIntakeUsed: 'Songs are matched to the saved intake below instead.',
  backToResult: 'Back to the result',
  noMatch: {
    title: 'No song found',
    message: 'No title or artist in this list matches. Check the spelling, or try one word.',
  },
  noSuggestion: {
    title: 'No suggestion fits',
    message: (rangeSemitones: number, narrowestSemitones: number) =>
      `This range spans ${formatCount(rangeSemitones, 'semitone')}, and the narrowest song here needs ${narrowestSemitones}. A warmed-up voice often reaches further.`,
  },
} as const;

export interface FitCounts {
  songCount: number;
  /** Songs that fit as they are or transposed. */
  fittingCount: number;
  otherOctaveCount: number;
}

function describeShare(count: number, songCount: number): string {
  if (songCount === 1) {
    return count === 1 ? 'Your song fits' : 'Your song does not fit';
  }
  const share = count === 0 ? 'None' : formatInteger(count);
  return `${share} of your ${formatCount(songCount, 'song')} ${count > 1 ? 'fit' : 'fits'}`;
}

export const songsCardText = {
  title: 'Songs for your voice',
  noRange: 'Measure your range to see what fits',
  noSongs: (suggestionCount: number) =>
    suggestionCount === 0
      ? songsText.noSongs.title
      : `Add your own, or pick from ${formatCount(suggestionCount, 'suggestion')}`,
  summary({ songCount, fittingCount, otherOctaveCount }: FitCounts): string {
    if (otherOctaveCount === 0) {
      return `${describeShare(fittingCount, songCount)} your range`;
    }
    if (fittingCount === 0) {
      return `${describeShare(otherOctaveCount, songCount)} in another octave`;
    }
    return `${describeShare(fittingCount, songCount)}, and ${formatInteger(otherOctaveCount)} more in another octave`;
  },
} as const;

/** "Fits", "−4" or "Out of range". */
export function formatStatus({ status, shift }: SongFit): string {
  if (status === 'fits') {
    return 'Fits';
  }
  return status === 'outOfRange' ? 'Out of range' : formatSigned(shift);
}

/** "an octave lower", "2 octaves higher". `octaveShift` must not be 0. */
function describeOctaveShift(octaveShift: number): string {
  const count = Math.abs(octaveShift);
  const distance = count === 1 ? 'an octave' : formatCount(count, 'octave');
  return `${distance} ${octaveShift < 0 ? 'lower' : 'higher'}`;
}

function describeStrain(melody: NoteRange, range: NoteRange, direction: 'lower' | 'higher') {
  const { below, above } = getMargins(melody, range);
  if (direction === 'lower') {
    return above === 0 ? 'Right at your top note.' : 'On the high side for you.';
  }
  return below === 0 ? 'Right at your bottom note.' : 'On the low side for you.';
}

/** The line under a song's status. */
export function describeAdvice(
  { song, fit, advice }: FittedSong<SongContent>,
  range: NoteRange,
  accidentals: Accidentals,
): string {
  const formatShiftedKey = (shift: number) =>
    formatKey(transposeKey(parseKey(song.originalKey), shift), accidentals).replace(
      ' ',
      NO_BREAK_SPACE,
    );
  const statusKey = formatShiftedKey(fit.shift);
  const condition = `Fits if transposed by ${formatSigned(fit.shift)}`;

  /** "an octave lower, in A♭ major (+3)". */
  function describeTransposition({ keyShift, octaveShift }: Transposition): string {
    const octave = octaveShift === 0 ? '' : `${describeOctaveShift(octaveShift)}, `;
    const keyChange = keyShift === 0 ? '' : `${NO_BREAK_SPACE}(${formatSigned(keyShift)})`;
    return `${octave}in ${formatShiftedKey(keyShift)}${keyChange}`;
  }

  switch (advice.kind) {
    case 'comfortable':
      return fit.status === 'fits'
        ? `Sing it as it is, in ${statusKey}.`
        : `${condition}. Sing it in ${statusKey}.`;
    case 'easier': {
      const lead =
        fit.status === 'fits'
          ? describeStrain(getMelodyRange(song), range, advice.direction)
          : `${condition}, to ${statusKey}.`;
      return `${lead} Easier ${describeTransposition(advice.transposition)}.`;
    }
    case 'otherOctave':
      return `Sing it ${describeTransposition(advice.transposition)}, and it fits.`;
    case 'nearFit':
      return `Try it in ${statusKey}. The lowest note is 1 semitone below your range.`;
    case 'tooWide':
      return `The melody is ${formatCount(advice.excessSemitones, 'semitone')} wider than your range, in any key.`;
  }
}

/** The line under a suggestion. `melody` must lie inside `range`. */
export function describeMargins(melody: NoteRange, range: NoteRange): string {
  const { below, above } = getMargins(melody, range);
  if (above === 0) {
    return below === 0 ? 'Uses your whole range.' : 'Reaches your top note.';
  }
  return below === 0
    ? 'Reaches your bottom note.'
    : `${formatCount(above, 'semitone')} to spare above, ${below} below.`;
}
