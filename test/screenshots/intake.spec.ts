import { beginTake } from '../support/browser/intakeActions';
import { expect, test } from '../support/playwright';

test('the microphone permission', async ({ openApp, page }) => {
  const app = await openApp({ permission: 'denied' });
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByText('Let Ambitus hear you')).toBeVisible();
  await app.captureScreen('permission');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await app.captureScreen('permission-denied');
});

test('each step of a take', async ({ openApp, page }) => {
  const app = await openApp();
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByText('Get ready')).toBeVisible();
  await app.captureScreen('ready');
  await page.getByRole('button', { name: 'Begin' }).click();

  const moments = [
    ['intake-room', 'silence', 1.5],
    ['intake-vowel-waiting', 'vowel', 0.3],
    ['intake-vowel', 'vowel', 2.3],
    ['intake-glide-up', 'glideUp', 6.9],
    ['intake-glide-down', 'glideDown', 8.5],
    ['intake-phrase', 'phrase', 8],
  ] as const;
  for (const [name, step, timeS] of moments) {
    await app.playTake({ until: { step, timeS } });
    await app.captureScreen(name);
  }

  await app.evaluate(({ services }) => services.files.suspend('overwrite'));
  await app.playTake();
  await expect(page.getByText('Analysing your voice…')).toBeVisible();
  await app.captureScreen('intake-analysing');
});

test('a noisy room, then an interruption', async ({ openApp, page }) => {
  const app = await openApp();
  await beginTake(page);
  await app.playTake({ singer: { roomNoiseDb: -38 } });
  await expect(page.getByText('Room too noisy')).toBeVisible();
  await app.captureScreen('intake-noisy-room');

  await page.getByRole('button', { name: 'Continue' }).click();
  await app.playTake({ until: { step: 'vowel', timeS: 1 } });
  await app.evaluate(({ pcmSource }) => pcmSource.interrupt());
  await expect(page.getByText('The take was interrupted')).toBeVisible();
  await app.captureScreen('intake-interrupted');
});

for (const [name, faults, title] of [
  ['intake-microphone-failure', { microphoneFailure: true }, 'No sound from the microphone'],
  ['intake-write-failure', { fileFailure: true }, 'The take could not be written'],
] as const) {
  test(name, async ({ openApp, page }) => {
    const app = await openApp({ faults });
    await beginTake(page);
    await expect(page.getByText(title)).toBeVisible();
    await app.captureScreen(name);
  });
}
