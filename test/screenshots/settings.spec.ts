import { buildSong } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { signIn } from '../support/browser/accountActions';
import { expect, test } from '../support/playwright';

const RECORDS = { intakes: createSampleHistory(12), songs: [buildSong()] };

test('Settings', async ({ openApp, page }) => {
  const app = await openApp(RECORDS);
  await app.openDrawerItem('Settings');
  await app.expectText('12 intakes · 1 song');
  await app.captureFullScreen('settings');
  await app.expectAccessible();

  await page.getByRole('radio', { name: 'Flats' }).click();
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await app.pressButton('Reference pitch: 440 Hz');
  await page.getByLabel('A4 in Hz').fill('480');
  await app.pressButton('Set pitch');
  await app.expectText('Choose a pitch from');
  await app.captureScreen('settings-pitch-invalid');
  await app.expectAccessible();

  await page.getByLabel('A4 in Hz').fill('466');
  await app.captureScreen('settings-pitch');
  await app.pressButton('Set pitch');
  await expect(page.getByLabel('A4 in Hz')).toBeHidden();
  await app.captureScreen('settings-changed');
  await app.expectAccessible();

  await app.pressButton('Inter licence');
  await app.expectText('PREAMBLE');
  await app.captureScreen('settings-license');
  await app.expectAccessible();
  await app.pressButton('Close');

  await app.setFaults({ storageFailure: true });
  await app.pressButton('Back to 440 Hz');
  await app.expectText('That could not be saved');
  await app.captureScreen('settings-not-saved');
});

test('Settings, Delete all', async ({ openApp, page }) => {
  const app = await openApp(RECORDS);
  await app.openDrawerItem('Settings');
  await app.pressButton('Delete all records');
  await page.getByLabel('Type DELETE to confirm').fill('REMOVE');
  await app.captureScreen('settings-delete-all');
  await app.expectAccessible();
  await app.pressButton('Cancel');

  await signIn(app, 'singer.with.a.very.long.address@choir.example.com');
  await app.openDrawerItem('Settings');
  await app.pressButton('Delete all records');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.captureScreen('settings-delete-all-signed-in');
  await app.expectAccessible();

  await app.pressButton('Delete all');
  await app.expectText('All records deleted');
  await app.captureScreen('settings-deleted');
});
