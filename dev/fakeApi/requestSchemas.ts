// The request rules of server/openapi.yaml. They share no code with the app's own validation, so
// that a mistake there is not repeated here.
import { array, number, object, string, ValidationError, type Schema } from 'yup';
import { HttpError } from './http';

export const FINAL_UPDATED_AT = '9999-12-31T23:59:59.999Z';

const uuid = string()
  .required()
  .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const timestamp = string()
  .required()
  .matches(/^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3})?Z$/);
const keyName = string().matches(/^[A-G][#b]? (major|minor)$/);
const email = string()
  .required()
  .max(254)
  .matches(/^\s*[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+\s*$/i);

function createTextSchema(maxLength: number) {
  return string()
    .min(1)
    .test(text => !text || (Array.from(text).length <= maxLength && !text.includes('\0')));
}

function createFigureSchema(min: number, max: number) {
  return number().defined().nullable().min(min).max(max);
}

const midi = createFigureSchema(0, 127);
const cents = createFigureSchema(0, 12700);

function createLowMidiSchema(highField: string) {
  return midi.test((low, { parent }) => low === null || low <= (parent[highField] ?? Infinity));
}

const liveFields = {
  id: uuid,
  createdAt: timestamp,
  updatedAt: timestamp.notOneOf([FINAL_UPDATED_AT]),
};

export const ROW_SCHEMAS = {
  intakes: object({
    ...liveFields,
    tag: createTextSchema(30).defined().nullable(),
    a4Hz: number().required().min(415).max(466),
    validSteps: array(string().oneOf(['silence', 'vowel', 'glideUp', 'glideDown', 'phrase']))
      .required()
      .test(steps => new Set(steps).size === steps?.length),
    noiseFloorDb: createFigureSchema(-100, 0),
    lowestMidi: createLowMidiSchema('highestMidi'),
    highestMidi: midi,
    rangeSemitones: midi.integer(),
    vowelMidi: midi,
    accuracyCents: cents,
    stabilityCents: cents,
    centroidHz: createFigureSchema(0, 24000),
    timbreLabel: string().defined().nullable().oneOf(['dark', 'balanced', 'bright']),
    vibratoRateHz: createFigureSchema(0, 50),
    vibratoExtentCents: cents,
    tessituraLowMidi: createLowMidiSchema('tessituraHighMidi'),
    tessituraHighMidi: midi,
    comfortableKey: keyName.defined().nullable(),
  }).noUnknown(),
  songs: object({
    ...liveFields,
    title: createTextSchema(80).required(),
    artist: createTextSchema(80).defined().nullable(),
    originalKey: keyName.required(),
    melodyLowMidi: createLowMidiSchema('melodyHighMidi').required().integer(),
    melodyHighMidi: midi.required().integer(),
  }).noUnknown(),
};

export const TOMBSTONE_SCHEMA = object({
  ...liveFields,
  updatedAt: timestamp,
  syncState: string().required().oneOf(['deleted']),
}).noUnknown();

export const SIGN_IN_REQUEST_SCHEMA = object({ email }).noUnknown();
export const SIGN_IN_VERIFICATION_SCHEMA = object({
  email,
  code: string()
    .required()
    .matches(/^\d{6}$/),
}).noUnknown();

export const LIST_QUERY_SCHEMA = object({
  since: string().datetime(),
  limit: string().matches(/^([1-9]\d{0,2}|1000)$/),
});
export const DELETE_QUERY_SCHEMA = object({
  requestId: uuid,
  elapsedMs: string().required().matches(/^\d+$/),
});

/** Throws a 400 that names the field at fault. */
export function parseInput<T>(schema: Schema<T>, input: unknown): T {
  try {
    return schema.validateSync(input ?? {}, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const field = error.path || String(error.params?.unknown);
    throw new HttpError(400, 'invalid_request', error.message, field);
  }
}
