import { STEPS } from '../analysis/steps';
import { KEY_NAME_PATTERN } from '../music/keys';
import {
  allowNull,
  assertFields,
  isBoolean,
  isNumber,
  isObject,
  isText,
  isTimestamp,
  requireInteger,
  requireList,
  requireNumber,
  requireOneOf,
  requirePattern,
  requireText,
  type FieldRules,
} from './fieldRules';
import {
  MAX_A4_HZ,
  MAX_ARTIST_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_A4_HZ,
} from './inputRules';
import { isTombstone, type Tombstone } from './rows';
import type {
  Intake,
  IntakeContent,
  IntakeDraft,
  RowFields,
  Settings,
  Song,
  SongContent,
} from './types';

const FORMAT_VERSION = 1;

/** The id of the only document in `settings`, `session` and `expiredSession`. */
export const SINGLETON_ID = 'current';

/** The signed-in account. Its token is in the keychain. */
export interface Session {
  userId: string;
  email: string;
  lastSyncAt: string | null;
  /** Account deletion was requested and its outcome is unknown. A 401 then means that it succeeded. */
  isDeletionUnconfirmed: boolean;
}

/** A Delete all that the server has not confirmed yet. */
export interface DeleteRequest {
  id: string;
  userId: string;
  requestedAt: string;
}

/** The document type of each table. A document's storage key is `<table>/<id>`. */
export interface Documents {
  intakes: Intake | Tombstone;
  songs: Song | Tombstone;
  drafts: IntakeDraft;
  settings: Settings;
  session: Session;
  /** Present from a 401 until the next sign-in, so that the singer can be told. */
  expiredSession: Pick<Session, 'email'>;
  /** By `<userId>/<collection>`. */
  cursors: { since: string };
  deleteRequests: DeleteRequest;
}
export type TableName = keyof Documents;

const MAX_MIDI = 127;
const isFigure = allowNull(isNumber);
const isMidiFigure = allowNull(requireNumber(0, MAX_MIDI));
const isKeyName = requirePattern(KEY_NAME_PATTERN);

export const INTAKE_CONTENT_RULES: FieldRules<IntakeContent> = {
  tag: allowNull(requireText(MAX_TAG_LENGTH)),
  a4Hz: requireNumber(MIN_A4_HZ, MAX_A4_HZ),
  validSteps: requireList(requireOneOf(STEPS)),
  noiseFloorDb: isFigure,
  lowestMidi: isMidiFigure,
  highestMidi: isMidiFigure,
  rangeSemitones: isFigure,
  vowelMidi: isMidiFigure,
  accuracyCents: isFigure,
  stabilityCents: isFigure,
  centroidHz: isFigure,
  timbreLabel: requireOneOf(['dark', 'balanced', 'bright', null]),
  vibratoRateHz: isFigure,
  vibratoExtentCents: isFigure,
  tessituraLowMidi: isMidiFigure,
  tessituraHighMidi: isMidiFigure,
  comfortableKey: allowNull(isKeyName),
};

export const SONG_CONTENT_RULES: FieldRules<SongContent> = {
  title: requireText(MAX_TITLE_LENGTH),
  artist: allowNull(requireText(MAX_ARTIST_LENGTH)),
  originalKey: isKeyName,
  melodyLowMidi: requireInteger(0, MAX_MIDI),
  melodyHighMidi: requireInteger(0, MAX_MIDI),
};

const ROW_RULES: FieldRules<RowFields> = {
  id: isText,
  userId: allowNull(isText),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  syncState: requireOneOf(['local', 'pending', 'synced', 'rejected']),
};

function validateSongContent(song: unknown): void {
  assertFields<SongContent>(song, SONG_CONTENT_RULES);
  if (song.melodyLowMidi > song.melodyHighMidi) {
    throw new TypeError(
      `melodyLowMidi ${song.melodyLowMidi} exceeds melodyHighMidi ${song.melodyHighMidi}`,
    );
  }
}

type Validator = (document: unknown) => void;

function createValidator<T>(rules: FieldRules<T>): Validator {
  return document => assertFields(document, rules);
}

function createRowValidator(validateContent: Validator): Validator {
  return row => {
    assertFields<RowFields>(row, ROW_RULES);
    if (!isTombstone(row)) {
      validateContent(row);
    }
  };
}

const VALIDATORS: Record<TableName, Validator> = {
  intakes: createRowValidator(createValidator(INTAKE_CONTENT_RULES)),
  songs: createRowValidator(validateSongContent),
  drafts: createValidator<IntakeDraft>({
    id: isText,
    createdAt: isTimestamp,
    ...INTAKE_CONTENT_RULES,
  }),
  settings: createValidator<Settings>({
    a4Hz: requireInteger(MIN_A4_HZ, MAX_A4_HZ),
    accidentals: requireOneOf(['sharp', 'flat']),
    haptics: isBoolean,
  }),
  session: createValidator<Session>({
    userId: isText,
    email: isText,
    lastSyncAt: allowNull(isTimestamp),
    isDeletionUnconfirmed: isBoolean,
  }),
  expiredSession: createValidator({ email: isText }),
  cursors: createValidator({ since: isText }),
  deleteRequests: createValidator<DeleteRequest>({
    id: isText,
    userId: isText,
    requestedAt: isTimestamp,
  }),
};

export const TABLE_NAMES = Object.keys(VALIDATORS) as TableName[];

function validateDocument(table: TableName, id: string, document: unknown): void {
  VALIDATORS[table](document);
  if (isObject(document) && 'id' in document && document.id !== id) {
    throw new TypeError(`Document id ${String(document.id)} differs from its key's id ${id}`);
  }
}

/** Throws a TypeError for a document that `decodeDocument` would refuse. */
export function encodeDocument(table: TableName, id: string, document: unknown): string {
  validateDocument(table, id, document);
  return JSON.stringify({ version: FORMAT_VERSION, data: document });
}

/** Returns null when `text` is damaged or has an unknown format version. */
export function decodeDocument(table: TableName, id: string, text: string): object | null {
  try {
    const { version, data } = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
      return null;
    }
    validateDocument(table, id, data);
    return data;
  } catch {
    return null;
  }
}
