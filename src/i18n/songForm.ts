import { formatNote } from '../music/notes';
import { MELODY_NOTE_LIMITS, type NoteError } from '../music/parseNote';
import { formatCount } from './format';

const LOWEST_NOTE = formatNote(MELODY_NOTE_LIMITS.lowMidi, 'sharp');
const HIGHEST_NOTE = formatNote(MELODY_NOTE_LIMITS.highMidi, 'sharp');

const noteErrors: Record<NoteError, string> = {
  empty: 'Type a note, or tap its key.',
  invalidLetter: 'Start with a letter from A to G.',
  invalidAccidental: 'After the letter, use one # or b, or neither.',
  missingOctave: 'Add the octave number, as in C4.',
  trailingText: 'End with the octave number, as in F#4.',
  outOfLimits: `Use a note from ${LOWEST_NOTE} to ${HIGHEST_NOTE}.`,
};

export const songFormText = {
  addTitle: 'New song',
  editTitle: 'Edit song',
  save: 'Save song',
  saved: { title: 'Song saved' },
  saveFailed: {
    title: 'The song could not be saved',
    message:
      'What you typed is still here. Your phone may be out of space: free some, then try again.',
  },

  title: 'Title',
  artist: 'Artist (optional)',
  key: 'Original key',
  chooseKey: 'Choose a key',
  mode: 'Major or minor',
  modes: { major: 'Major', minor: 'Minor' },
  tonic: 'Key note',
  done: 'Done',

  notes: { melodyLow: 'Lowest note', melodyHigh: 'Highest note' },
  notePlaceholders: { melodyLow: 'e.g. Bb3', melodyHigh: 'e.g. F#5' },
  piano: 'Piano keys',
  pianoTarget: 'The note that the keys set',
  pianoTargets: { melodyLow: 'Set lowest', melodyHigh: 'Set highest' },
  octaveDown: 'Show lower keys',
  octaveUp: 'Show higher keys',
  pianoHint: 'C4 is middle C',
  melodySpan: (semitones: number) => `Spans ${formatCount(semitones, 'semitone')}`,

  errors: {
    missingTitle: 'Enter the song’s title.',
    tooLong: (length: number, maxLength: number) =>
      `Use at most ${maxLength} characters. This has ${length}.`,
    missingKey: 'Choose the key that the song is in.',
    note: noteErrors,
    noteOrder: 'This is below the lowest note.',
  },

  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  deleteSong: 'Delete song',
  deleteTitle: 'Delete this song?',
  deleteMessage: (title: string) => `“${title}” is removed from My songs. This cannot be undone.`,
  deleted: { title: 'Song deleted' },
  deleteFailed: {
    title: 'The song could not be deleted',
    message: 'The phone’s storage did not respond. Try again.',
  },
  deletedElsewhere: {
    title: 'Deleted on another device',
    message: 'Its details are still here. Save to add it again.',
  },
} as const;
