// These documents are what version 1.0.0 stores on phones. Every later release must open them, so
// change the code that reads them and never the documents.
import { createFakeKeyValueStore } from '../../dev/fakes/storage';
import { openDatabase } from './database';
import { TABLE_NAMES } from './documents';

const TIME = '2027-01-10T18:40:00.000Z';
const ROW = { userId: 'user-1', createdAt: TIME, updatedAt: TIME, syncState: 'synced' };
const INTAKE_CONTENT = {
  tag: 'before practice',
  a4Hz: 440,
  validSteps: ['silence', 'vowel', 'glideUp', 'glideDown', 'phrase'],
  noiseFloorDb: -64,
  lowestMidi: 44.97,
  highestMidi: 72.04,
  rangeSemitones: 27,
  vowelMidi: 55.08,
  accuracyCents: 7.5,
  stabilityCents: 3.9,
  centroidHz: 1323,
  timbreLabel: 'balanced',
  vibratoRateHz: null,
  vibratoExtentCents: null,
  tessituraLowMidi: 52.04,
  tessituraHighMidi: 56.97,
  comfortableKey: 'Bb major',
};

const DATA_BY_KEY = {
  'intakes/intake-1': { id: 'intake-1', ...ROW, ...INTAKE_CONTENT },
  'intakes/intake-2': { id: 'intake-2', ...ROW, isDeleted: true },
  'drafts/intake-3': { id: 'intake-3', createdAt: TIME, ...INTAKE_CONTENT },
  'songs/song-1': {
    id: 'song-1',
    ...ROW,
    title: 'Scarborough Fair',
    artist: null,
    originalKey: 'D minor',
    melodyLowMidi: 60,
    melodyHighMidi: 74,
  },
  'settings/current': { a4Hz: 442, accidentals: 'flat', haptics: false },
  'session/current': {
    userId: 'user-1',
    email: 'singer@example.com',
    lastSyncAt: TIME,
    isDeletionUnconfirmed: false,
  },
  'expiredSession/current': { email: 'singer@example.com' },
  'cursors/user-1/intakes': { since: '2027-01-10T18:40:00.123456Z' },
  'deleteRequests/request-1': { id: 'request-1', userId: 'user-1', requestedAt: TIME },
};

test.each(Object.entries(DATA_BY_KEY))(
  'the version 1 document %s opens whole',
  async (key, data) => {
    const entries = new Map([[key, JSON.stringify({ version: 1, data })]]);

    const { tables } = await openDatabase(createFakeKeyValueStore(entries));

    const documents = TABLE_NAMES.flatMap<object>(name => [...tables[name].values()]);
    expect(documents).toMatchObject([data]);
  },
);
