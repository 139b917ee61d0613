import { buildIntakeDraft } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { createSampleSongs } from '../../dev/sampleData/sampleSongs';
import { sizes } from '../../src/theme/metrics';
import { expect, test } from '../support/playwright';

const A3_TO_C5 = buildIntakeDraft({ lowestMidi: 57, highestMidi: 72 });

test('check 9: a melody of C4–E5 from the piano shows "−4" for A3–C5', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ intakes: [A3_TO_C5] });
  await app.openDrawerItem('Songs');
  await page.getByRole('button', { name: 'Add a song' }).click();
  await page.getByLabel('Title').fill('Tonight');
  await page.getByRole('button', { name: 'Original key' }).click();
  await page.getByRole('radio', { name: 'C major' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  // The lower part of a white key is the one that no black key covers.
  const position = { x: 22, y: 110 };
  await page.getByRole('radio', { name: 'C4' }).click({ position });
  await page.getByRole('radio', { name: 'E5' }).click({ position });

  await page.getByRole('button', { name: 'Save song' }).dblclick();

  await expect(page.getByText('−4', { exact: true })).toHaveCount(1);
});

test('the piano follows a typed note, with keys as wide as a touch target', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.openDrawerItem('Songs');
  await page.getByRole('button', { name: 'New song' }).click();

  await page.getByLabel('Lowest note').fill('f#2');

  for (const name of ['F sharp 2', 'G2']) {
    const key = page.getByRole('radio', { name });
    await expect(key).toBeInViewport();
    expect((await key.boundingBox())!.width).toBeGreaterThanOrEqual(sizes.touchTarget);
  }
});

test('a double click adds one suggestion', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [A3_TO_C5] });
  await app.openDrawerItem('Songs');
  await page.getByRole('radio', { name: 'Suggestions' }).click();

  await page.getByRole('button', { name: 'Add Oh! Susanna' }).dblclick();

  await page.getByRole('radio', { name: 'My songs' }).click();
  await expect(page.getByRole('button', { name: /^Oh! Susanna/ })).toHaveCount(1);
});

test('the intake picker scrolls above a list of 500 songs', async ({ openApp, page }) => {
  const app = await openApp({ intakes: createSampleHistory(200), songs: createSampleSongs(500) });
  await app.openDrawerItem('Songs');
  await page.getByRole('button', { name: 'Change intake' }).click();

  await page.getByRole('radio', { name: ', 4 Mar 2025, 17:40' }).click();

  await expect(page.getByText(/^For .* 4 Mar 2025, 17:40/)).toBeVisible();
});

test('Save and the field to correct stay visible in the space above a small phone’s keyboard', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ songs: createSampleSongs(1) });
  await app.openDrawerItem('Songs');
  await page.getByRole('button', { name: /^Scarborough Fair/ }).click();
  await page.getByLabel('Highest note').fill('H3');
  await page.getByLabel('Title').focus();
  // The preview has no keyboard, so the window shrinks by the height of one.
  await page.setViewportSize({ width: 320, height: 568 - 253 });

  await page.getByRole('button', { name: 'Save song' }).click();

  await expect(page.getByLabel('Highest note')).toBeFocused();
  await expect(page.getByLabel('Highest note')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save song' })).toBeInViewport({ ratio: 1 });
});
