import { recordTake } from '../support/browser/intakeActions';
import { expect, test } from '../support/playwright';
import { compareNewestIntakes } from '../support/browser/historyActions';

test('a practice session: two tagged intakes, a song, the card, the clips and Compare', async ({
  openApp,
  page,
}) => {
  test.slow();
  const app = await openApp();

  await test.step('an intake before practice', async () => {
    await recordTake(app, { singer: { lowMidi: 57, highMidi: 70, vowelMidi: 62, phraseMidi: 59 } });
    await page.getByRole('checkbox', { name: 'before practice' }).click();
    await app.pressButton('Save');
  });

  await test.step('an intake after practice', async () => {
    await recordTake(app, { singer: { lowMidi: 57, highMidi: 72, vowelMidi: 62, phraseMidi: 59 } });
    await page.getByRole('checkbox', { name: 'after practice' }).click();
  });

  await test.step('a new song, fitted to the unsaved intake', async () => {
    await app.pressButton('Find songs');
    await page.getByRole('radio', { name: 'My songs' }).click();
    await app.pressButton('New song');
    await page.getByRole('textbox', { name: 'Title' }).fill('Tonight');
    await page.getByRole('button', { name: 'Original key' }).click();
    await page.getByRole('radio', { name: 'C major' }).click();
    await app.pressButton('Done');
    await page.getByRole('textbox', { name: 'Lowest note' }).fill(' c4 ');
    await page.getByRole('textbox', { name: 'Highest note' }).fill('d5');
    await app.pressButton('Save song');
    await expect(page.getByText('−2', { exact: true })).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('the card', async () => {
    await app.pressButton('Share card');
    await app.pressButton('Share');
    await expect.poll(() => app.readSharedFiles()).toMatchObject([{ mimeType: 'image/png' }]);
    await app.pressButton('Back');
  });

  await test.step('the clips', async () => {
    await app.pressButton('Export clips');
    await app.pressButton('Save to folder');
    await app.pressButton('Back to result');
    expect(await app.readSavedFiles()).toHaveLength(3);
    await expect(page.getByRole('button', { name: 'Audio not kept' })).toBeDisabled();
    await app.pressButton('Save');
  });

  await test.step('Compare', async () => {
    await app.openDrawerItem('History');
    await compareNewestIntakes(page);
    await expect(page.getByText('+2 semitones')).toBeVisible();
  });
});
