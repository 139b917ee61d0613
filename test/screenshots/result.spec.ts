import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { SUNG_STEPS } from '../../src/analysis/steps';
import { recordTake } from '../support/browser/intakeActions';
import { expect, test } from '../support/playwright';

test('a valid result and its dialogs', async ({ openApp, page }) => {
  const app = await openApp();
  await recordTake(app);
  await app.captureScreen('result');

  await page.getByRole('checkbox', { name: 'before practice' }).click();
  await app.captureFullScreen('result-full');

  await page.getByRole('button', { name: /^Accuracy/ }).click();
  await app.captureScreen('result-explanation');
  await page.getByRole('button', { name: 'Got it' }).click();

  await page.getByRole('button', { name: 'Add a tag' }).click();
  await page.getByRole('textbox', { name: 'Tag' }).fill('a tag that is far too long to be kept');
  await page.getByRole('button', { name: 'Set tag' }).click();
  await app.captureScreen('result-tag-error');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Discard' }).click();
  await app.captureScreen('result-discard');
});

test('a result that cannot be stored', async ({ openApp, page }) => {
  const app = await openApp();
  await app.setFaults({ storageFailure: true });
  await recordTake(app);
  await app.captureScreen('result-storage-failure');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('The intake is not saved yet')).toHaveCount(2);
  await app.captureScreen('result-save-failure');
});

test('a partly valid result', async ({ openApp }) => {
  const app = await openApp();
  await recordTake(app, { singer: { silentSteps: ['glideUp', 'glideDown'], vibrato: null } });
  await app.captureFullScreen('result-partly-valid');
});

test('a result with no figure', async ({ openApp }) => {
  const app = await openApp();
  await recordTake(app, { singer: { silentSteps: SUNG_STEPS } });
  await app.captureScreen('result-nothing-valid');
});

const SAVED_INTAKES = {
  'saved-result-wide-range': buildIntakeDraft({
    lowestMidi: 36,
    highestMidi: 96,
    tag: 'after the long choir rehearsal',
  }),
  'saved-result-narrow-range': buildIntakeDraft({
    lowestMidi: 61,
    highestMidi: 66,
    tessituraLowMidi: 61,
    tessituraHighMidi: 63,
    comfortableKey: 'C# major',
    a4Hz: 415,
    tag: '練習のあと после распевки',
  }),
  'saved-result-no-range': buildIntakeDraftWithoutRange(),
};

for (const [name, intake] of Object.entries(SAVED_INTAKES)) {
  test(name, async ({ openApp, page }) => {
    const app = await openApp({ intakes: [intake] });
    await page.getByRole('button', { name: /^Open the latest result/ }).click();
    await expect(page.getByRole('button', { name: 'Audio not kept' })).toBeAttached();
    await app.captureFullScreen(name);
  });
}

test('deleting a saved result', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [buildIntakeDraft()] });
  await page.getByRole('button', { name: /^Open the latest result/ }).click();
  await page.getByRole('button', { name: 'Delete intake' }).click();
  await app.captureScreen('saved-result-delete');
});
