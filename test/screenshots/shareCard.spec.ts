import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page, Route } from '@playwright/test';
import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import type { RecordsSeed } from '../../dev/sampleData/seedRecords';
import { expect, test } from '../support/playwright';

const IMAGE_DIRECTORY = path.join(__dirname, '../../build/screenshots/cards');
const TENOR = buildIntakeDraft({ highestMidi: 72, createdAt: '2026-05-03T18:40:00.000Z' });

const CARDS: Record<string, RecordsSeed> = {
  tenor: { intakes: [TENOR] },
  'c2-to-c7': { intakes: [buildIntakeDraft({ lowestMidi: 36, highestMidi: 96 })] },
  'widest-text': {
    intakes: [
      buildIntakeDraft({
        createdAt: '2026-09-30T12:00:00.000Z',
        a4Hz: 466,
        lowestMidi: 56,
        highestMidi: 80,
        tessituraLowMidi: 68,
        tessituraHighMidi: 70,
        comfortableKey: 'Ab major',
        vowelMidi: 68.48,
        accuracyCents: 48,
        stabilityCents: 112,
      }),
    ],
  },
  'five-semitones-flats': {
    intakes: [
      buildIntakeDraft({
        lowestMidi: 58,
        highestMidi: 63,
        tessituraLowMidi: 58,
        tessituraHighMidi: 61,
        comfortableKey: 'C# major',
        vibratoRateHz: null,
        vibratoExtentCents: null,
      }),
    ],
    settings: { accidentals: 'flat' },
  },
  'no-range': { intakes: [buildIntakeDraftWithoutRange()] },
  'range-only': {
    intakes: [
      buildIntakeDraft({
        validSteps: ['silence', 'glideUp', 'glideDown'],
        vowelMidi: null,
        accuracyCents: null,
        stabilityCents: null,
        vibratoRateHz: null,
        vibratoExtentCents: null,
        tessituraLowMidi: null,
        tessituraHighMidi: null,
        comfortableKey: null,
      }),
    ],
  },
};

async function openCard(page: Page) {
  await page.getByRole('button', { name: /^Open the latest result/ }).click();
  await page.getByRole('button', { name: 'Share this result' }).click();
}

/** Intercepts only Skia's requests: the page's own fonts are loaded before the app starts. */
function routeFonts(page: Page, handler: (route: Route) => unknown) {
  return page.route('**/*.ttf', handler);
}

test('Share card', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [TENOR] });
  await openCard(page);
  await expect(page.getByRole('img', { name: /^Card of/ })).toBeVisible();
  await app.captureScreen('share-card');
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Save image' }).click();
  await expect(page.getByText('Card saved')).toBeVisible();
  await app.captureScreen('share-card-saved');

  await app.setFaults({ exportFailure: true });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByText('Sharing did not finish')).toBeVisible();
  await app.captureScreen('share-card-not-shared');
});

test('Share card, drawing and failed', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [TENOR] });
  const fontRequest = new Promise<Route>(resolve => routeFonts(page, resolve));
  await openCard(page);
  await expect(page.getByText('Drawing your card…')).toBeVisible();
  await app.captureScreen('share-card-drawing');
  await app.expectAccessible();

  await (await fontRequest).fulfill({ body: 'not a font' });
  await expect(page.getByText('Card not drawn')).toBeVisible();
  await app.captureScreen('share-card-failed');
  await app.expectAccessible();
});

for (const [name, records] of Object.entries(CARDS)) {
  test(`Share card image, ${name}`, async ({ openApp, page, variantName }) => {
    test.skip(variantName !== 'phone', 'The image does not depend on the window.');
    const app = await openApp(records);
    await openCard(page);
    await page.getByRole('button', { name: 'Save image' }).click();
    await expect(page.getByText('Card saved')).toBeVisible();

    const [{ bytes }] = await app.readSavedFiles();
    await mkdir(IMAGE_DIRECTORY, { recursive: true });
    await writeFile(path.join(IMAGE_DIRECTORY, `${name}.png`), bytes);
  });
}
