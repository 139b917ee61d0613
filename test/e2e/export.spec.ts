import { WaveFile } from 'wavefile';
import { createSampleStep } from '../../dev/voice/sampleTake';
import { recordTake } from '../support/browser/intakeActions';
import { expect, test } from '../support/playwright';

test('the saved clips hold the samples that were sung', async ({ openApp, page }) => {
  const steps = {
    glideDown: createSampleStep('glideDown'),
    glideUp: createSampleStep('glideUp'),
    phrase: createSampleStep('phrase'),
  };
  const app = await openApp({ now: '2024-05-03T18:40:00Z' });
  await recordTake(app, { steps });

  await page.getByRole('button', { name: 'Export clips' }).click();
  await page.getByRole('button', { name: 'Save to folder' }).click();
  await expect(page.getByText('Clips saved')).toBeVisible();

  const clips = (await app.readSavedFiles()).map(({ name, bytes }) => {
    const samples = new WaveFile(bytes).getSamples(true, Int16Array);
    const [step] =
      Object.entries(steps).find(([, sung]) =>
        Buffer.from(sung.buffer).equals(Buffer.from(samples.buffer)),
      ) ?? [];
    return [name, step];
  });
  expect(clips).toEqual([
    ['range_low_2024-05-03.wav', 'glideDown'],
    ['range_high_2024-05-03.wav', 'glideUp'],
    ['range_phrase_2024-05-03.wav', 'phrase'],
  ]);
});

test.describe('far from UTC', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('the file names have the local date', async ({ openApp, page }) => {
    const app = await openApp({ now: '2024-05-03T18:40:00Z' });
    await recordTake(app);

    await page.getByRole('button', { name: 'Export clips' }).click();

    await expect(page.getByText('range_low_2024-05-04.wav')).toBeVisible();
  });
});
