import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { createSampleTake } from '../../dev/voice/sampleTake';
import { beginTake, recordTake } from '../support/browser/intakeActions';
import { expect, test } from '../support/playwright';

test('a 40 s file played into the microphone gives its notes on Result', async ({ openApp }) => {
  const singer = { lowMidi: 50, highMidi: 74, vowelMidi: 57 };
  const { page } = await openApp({ microphoneSamples: createSampleTake(singer) });

  await beginTake(page);

  const range = page.getByRole('button', { name: /^Your range/ });
  await expect(range).toHaveAccessibleName(/D3 to D5\. 24 semitones/, { timeout: 90_000 });
  await expect(page.getByText('off the note A3')).toBeVisible();
});

test('a reload on Result keeps the intake', async ({ openApp, page }) => {
  const app = await openApp();
  await recordTake(app);

  await app.restart();

  await expect(page.getByRole('button', { name: /latest result.*A2 to C5/ })).toBeVisible();
});

test('a double tap on Save stops at Home', async ({ openApp, page }) => {
  await recordTake(await openApp());

  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByRole('button', { name: 'Start intake' })).toBeVisible();
});

test.describe('accessibility', () => {
  test('of Home and the drawer', async ({ openApp, page }) => {
    const app = await openApp({ intakes: createSampleHistory(5) });
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Open menu' }).click();
    await expect(page.getByRole('button', { name: 'Settings' })).toBeInViewport();
    await app.expectAccessible();
  });

  test('of the empty Home and the permission', async ({ openApp, page }) => {
    const app = await openApp({ permission: 'denied' });
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Start' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await app.expectAccessible();
  });

  test('of Get ready and each kind of step', async ({ openApp, page }) => {
    const app = await openApp();
    await page.getByRole('button', { name: 'Start' }).click();
    await expect(page.getByText('Get ready')).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Begin' }).click();
    for (const step of ['silence', 'vowel', 'glideUp'] as const) {
      await app.playTake({ until: { step, timeS: 3 } });
      await app.expectAccessible();
    }
  });

  test('of a partly valid Result and its tag dialog', async ({ openApp, page }) => {
    const app = await openApp();
    await recordTake(app, { singer: { silentSteps: ['phrase'] } });
    await app.expectAccessible();
    await page.getByRole('button', { name: 'Add a tag' }).click();
    await expect(page.getByRole('textbox', { name: 'Tag' })).toBeFocused();
    await app.expectAccessible();
  });
});
