import {
  buildIntakeDraft,
  buildIntakeDraftWithoutRange,
  buildSong,
} from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import type { RowFields } from '../../src/records/types';
import { signIn } from '../support/browser/accountActions';
import { expect, test, type AppDriver } from '../support/playwright';

const now = '2025-05-03T19:00:00.000Z';
const INTAKE = buildIntakeDraft({ createdAt: '2025-05-03T18:40:00.000Z', highestMidi: 72 });

function createSong(
  title: string,
  artist: string | null,
  originalKey: string,
  [melodyLowMidi, melodyHighMidi]: number[],
) {
  return buildSong({ title, artist, originalKey, melodyLowMidi, melodyHighMidi });
}

const SONGS = [
  buildSong(),
  createSong('Silent Night', 'Franz Gruber', 'Bb major', [58, 75]),
  createSong('Scarborough Fair', null, 'D minor', [48, 62]),
  createSong('O Holy Night', 'Adolphe Adam', 'Eb major', [63, 82]),
];
const UNUSUAL_SONGS = [
  createSong(
    'The Ballad of the Lighthouse Keeper Who Sang to the Ships Every Night of Winter!',
    'The Combined Choirs of the Northern Harbour Towns and Their Visiting Orchestra',
    'F# minor',
    [70, 85],
  ),
  createSong('さくら さくら', '日本古謡', 'A minor', [59, 72]),
  createSong('Ой, цветёт калина', 'Исаак Дунаевский', 'C major', [48, 76]),
  createSong('Vocalise', null, 'C major', [36, 96]),
];

function clickRadio({ page }: AppDriver, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function capture(app: AppDriver, name: string, visibleText: string) {
  await expect(app.page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  await app.captureScreen(name);
  await app.expectAccessible();
}

test('no songs and no intake', async ({ openApp }) => {
  const app = await openApp();
  await app.openDrawerItem('Songs');
  await capture(app, 'songs-empty', 'Add a song you sing');

  await app.pressButton('See suggestions');
  await capture(app, 'songs-suggestions-no-intake', 'No range yet');
});

test('songs before the first intake', async ({ openApp }) => {
  const app = await openApp({ songs: SONGS });
  await app.openDrawerItem('Songs');
  await capture(app, 'songs-no-intake', 'No range yet');
});

test('the list, search and the intake picker', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [INTAKE, ...createSampleHistory(12)], songs: SONGS, now });
  const homeCard = page.getByRole('button', { name: /^Songs for your voice/ });
  await homeCard.scrollIntoViewIfNeeded();
  await capture(app, 'songs-home-card', 'Songs for your voice');

  await homeCard.click();
  await capture(app, 'songs', 'Silent Night');
  await app.captureFullScreen('songs-full');

  await app.pressButton('Change intake');
  await capture(app, 'songs-intake-picker', 'Choose an intake');

  await app.pressButton('Cancel');
  await app.pressButton('Search songs');
  await page.getByPlaceholder('Title or artist').fill('night');
  await capture(app, 'songs-search', 'Silent Night');

  await page.getByPlaceholder('Title or artist').fill('nocturne');
  await capture(app, 'songs-no-match', 'No song found');
});

test('suggestions', async ({ openApp }) => {
  const app = await openApp({ intakes: [INTAKE], now });
  await app.openDrawerItem('Songs');
  await clickRadio(app, 'Suggestions');
  await app.pressButton('Add Twinkle, Twinkle, Little Star');
  await capture(app, 'songs-suggestions', 'Added');

  await app.setFaults({ storageFailure: true });
  await app.pressButton('Add Oh! Susanna');
  await capture(app, 'songs-add-failed', 'That could not be saved');
});

test('long and non-Latin text, a near fit and a melody that is too wide', async ({
  openApp,
  page,
}) => {
  const app = await openApp({
    intakes: [INTAKE],
    songs: UNUSUAL_SONGS,
    settings: { accidentals: 'flat' },
    now,
  });
  await app.openDrawerItem('Songs');
  await expect(page.getByText('Vocalise')).toBeVisible();
  await app.captureFullScreen('songs-long-text');
  await app.expectAccessible();
});

test('a range from C2 to C7', async ({ openApp }) => {
  const intakes = [buildIntakeDraft({ lowestMidi: 36, highestMidi: 96 })];
  const app = await openApp({ intakes, songs: SONGS, now });
  await app.openDrawerItem('Songs');
  await capture(app, 'songs-wide-range', 'Silent Night');
});

test('a range of 5 semitones', async ({ openApp }) => {
  const intakes = [buildIntakeDraft({ lowestMidi: 55, highestMidi: 60 })];
  const app = await openApp({ intakes, songs: SONGS, now });
  await app.openDrawerItem('Songs');
  await capture(app, 'songs-narrow-range', 'Silent Night');

  await clickRadio(app, 'Suggestions');
  await capture(app, 'songs-no-suggestion', 'No suggestion fits');
});

for (const [name, olderIntakes] of [
  ['songs-find-no-range', []],
  ['songs-find-other-intake', [INTAKE]],
] as const) {
  test(`a result without a range: ${name}`, async ({ openApp }) => {
    const intakes = [buildIntakeDraftWithoutRange({ createdAt: now }), ...olderIntakes];
    const app = await openApp({ intakes, now });
    await app.pressButton(/Open the latest result/);
    await app.pressButton('Find songs');
    await capture(app, name, 'No range this time');
  });
}

test('a song that the server refused, and one that another device deletes', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ intakes: [INTAKE], songs: SONGS.slice(0, 2), now });
  await app.evaluate(({ fakeApi }) =>
    fakeApi.addFault(
      { type: 'response', response: { status: 422 } },
      { route: 'PUT /songs', count: 1 },
    ),
  );
  await signIn(app, 'singer@example.com');
  await app.openDrawerItem('Songs');
  await capture(app, 'songs-not-synced', 'The server refused this song');

  await app.pressButton(/^(?!.*Not synced).* major, /);
  await expect(page.getByLabel('Title')).toBeVisible();
  await app.evaluate(({ fakeApi }) => {
    const upload = fakeApi.requests.filter(({ path }) => path.startsWith('/songs/')).at(-1)!;
    const { id, createdAt, updatedAt } = upload.body as RowFields;
    const deletedAt = new Date(Date.parse(updatedAt) + 1).toISOString();
    const tombstone = { id, createdAt, updatedAt: deletedAt, syncState: 'deleted' };
    fakeApi.server.handleRequest({ ...upload, body: tombstone });
  });
  // The server does not notify the session that sent the tombstone, so reconnect to pull it.
  await app.setFaults({ offline: true });
  await app.setFaults({});
  await capture(app, 'song-form-deleted-elsewhere', 'Deleted on another device');
});

test('a new song', async ({ openApp, page }) => {
  const app = await openApp();
  await app.openDrawerItem('Songs');
  await app.pressButton('New song');
  await capture(app, 'song-form', 'Save song');

  await page.getByLabel('Artist (optional)').fill('Traditional '.repeat(8));
  await page.getByLabel('Lowest note').fill('H3');
  await page.getByLabel('Highest note').fill('Cx5');
  await app.pressButton('Save song');
  await expect(page.getByText('Enter the song’s title.')).toBeVisible();
  await app.captureFullScreen('song-form-errors');
  await app.expectAccessible();

  await app.pressButton(/^Original key/);
  await clickRadio(app, 'B flat major');
  await capture(app, 'song-form-key', 'Done');

  await app.pressButton('Done');
  await app.pressButton('Back');
  await capture(app, 'song-form-discard', 'Discard your changes?');
});

test('editing a song', async ({ openApp, page }) => {
  const songs = [{ ...UNUSUAL_SONGS[0], melodyLowMidi: 61, melodyHighMidi: 76 }];
  const app = await openApp({ intakes: [INTAKE], songs, now });
  await app.openDrawerItem('Songs');
  await app.pressButton(/^The Ballad/);
  await expect(page.getByText('Spans 15 semitones')).toBeVisible();
  await app.captureFullScreen('song-form-edit');
  await app.expectAccessible();

  await app.pressButton('Delete song');
  await capture(app, 'song-form-delete', 'Delete this song?');

  await app.pressButton('Cancel');
  await app.setFaults({ storageFailure: true });
  await page.getByLabel('Highest note').fill('f5');
  await app.pressButton('Save song');
  await capture(app, 'song-form-save-failed', 'The song could not be saved');
});
