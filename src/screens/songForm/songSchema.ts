import { object, string, type InferType } from 'yup';
import { songFormText } from '../../i18n/songForm';
import { KEY_NAME_PATTERN } from '../../music/keys';
import { formatNote, type Accidentals } from '../../music/notes';
import { parseNote } from '../../music/parseNote';
import {
  countCharacters,
  MAX_ARTIST_LENGTH,
  MAX_TITLE_LENGTH,
  normalizeOptionalText,
  normalizeText,
} from '../../records/inputRules';
import type { SongContent } from '../../records/types';

const { errors } = songFormText;

/** Validates the text as it will be stored. */
function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .transform(normalizeText)
    .test('maxLength', (text, { createError }) => {
      const length = countCharacters(text);
      return length <= maxLength || createError({ message: errors.tooLong(length, maxLength) });
    });
}

const noteSchema = string()
  .defined()
  .test('note', (text, { createError }) => {
    const { error } = parseNote(text);
    return error === null || createError({ message: errors.note[error] });
  });

export const songSchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH).required(errors.missingTitle),
  artist: createTextSchema(MAX_ARTIST_LENGTH),
  originalKey: string().defined().matches(KEY_NAME_PATTERN, errors.missingKey),
  melodyLow: noteSchema,
  melodyHigh: noteSchema.test('noteOrder', errors.noteOrder, (text, { parent }) => {
    const lowMidi = parseNote(parent.melodyLow).midi;
    const highMidi = parseNote(text).midi;
    return lowMidi === null || highMidi === null || lowMidi <= highMidi;
  }),
});

/** Each field as the singer typed or chose it. */
export type SongFormValues = InferType<typeof songSchema>;

export const EMPTY_FORM_VALUES: SongFormValues = {
  title: '',
  artist: '',
  originalKey: '',
  melodyLow: '',
  melodyHigh: '',
};

export function convertToFormValues(song: SongContent, accidentals: Accidentals): SongFormValues {
  return {
    title: song.title,
    artist: song.artist ?? '',
    originalKey: song.originalKey,
    melodyLow: formatNote(song.melodyLowMidi, accidentals),
    melodyHigh: formatNote(song.melodyHighMidi, accidentals),
  };
}

function parseValidNote(text: string): number {
  const { midi, error } = parseNote(text);
  if (midi === null) {
    throw new TypeError(`Invalid note "${text}": ${error}`);
  }
  return midi;
}

/** `values` must have passed `songSchema`. */
export function convertToSongContent(values: SongFormValues): SongContent {
  return {
    title: values.title,
    artist: normalizeOptionalText(values.artist),
    originalKey: values.originalKey,
    melodyLowMidi: parseValidNote(values.melodyLow),
    melodyHighMidi: parseValidNote(values.melodyHigh),
  };
}
