import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { createSampleSongs } from '../../dev/sampleData/sampleSongs';
import { expect, test } from '../support/playwright';

test('home without intakes', async ({ openApp, page }) => {
  const app = await openApp();
  await expect(page.getByText('No intakes yet')).toBeVisible();
  await app.captureScreen('home-empty');
});

test('home with a history, and the drawer', async ({ openApp, page }) => {
  const app = await openApp({
    intakes: createSampleHistory(8),
    songs: createSampleSongs(4),
    now: '2025-05-03T19:00:00Z',
  });
  await app.captureScreen('home');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeInViewport();
  await app.captureScreen('drawer');
});

test('home with a C2-C7 range', async ({ openApp }) => {
  const app = await openApp({ intakes: [buildIntakeDraft({ lowestMidi: 36, highestMidi: 96 })] });
  await app.captureScreen('home-wide-range');
});

test('home with an intake that has no range', async ({ openApp }) => {
  const app = await openApp({ intakes: [buildIntakeDraftWithoutRange()] });
  await app.captureScreen('home-no-range');
});

test('home with a damaged record', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [buildIntakeDraft({ lowestMidi: 46, highestMidi: 70 })] });
  await app.evaluate(({ services }) => services.keyValueStore.writeMany({ 'intakes/1': '{' }));
  await app.restart();
  await expect(page.getByText('1 record could not be read')).toBeAttached();
  await app.captureFullScreen('home-damaged-record');
});

test('the error screens', async ({ openApp, page, errorWatcher }) => {
  errorWatcher.allowError(/clock failed on demand/);
  const app = await openApp({ intakes: [buildIntakeDraft()] });
  // Waits until Home takes touches, by when it has subscribed to the app's state.
  await page.getByRole('button', { name: 'Start intake' }).hover();
  await app.evaluate(({ services }) => {
    services.keyValueStore.failOnce('readAll');
    services.clock.now = () => {
      throw new Error('clock failed on demand');
    };
    // Home reads the clock again when the app becomes active.
    services.lifecycle.setState('active');
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScreen('error-boundary');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Your records did not open')).toBeVisible();
  await app.captureScreen('error-storage-unreadable');
});
