import { buildSong } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { expect, test, type AppDriver } from '../support/playwright';

const RECORDS = { intakes: createSampleHistory(12), songs: [buildSong()] };

function pressButton({ page }: AppDriver, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function expectText({ page }: AppDriver, text: string) {
  return expect(page.getByText(text)).toBeVisible();
}

test('Settings', async ({ openApp, page }) => {
  const app = await openApp(RECORDS);
  await app.openDrawerItem('Settings');
  await expectText(app, '12 intakes · 1 song');
  await app.captureFullScreen('settings');
  await app.expectAccessible();

  await page.getByRole('radio', { name: 'Flats' }).click();
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await pressButton(app, 'Reference pitch: 440 Hz');
  await page.getByLabel('A4 in Hz').fill('480');
  await pressButton(app, 'Set pitch');
  await expectText(app, 'Choose a pitch from');
  await app.captureScreen('settings-pitch-invalid');
  await app.expectAccessible();

  await page.getByLabel('A4 in Hz').fill('466');
  await app.captureScreen('settings-pitch');
  await pressButton(app, 'Set pitch');
  await expect(page.getByLabel('A4 in Hz')).toBeHidden();
  await app.captureScreen('settings-changed');
  await app.expectAccessible();

  await pressButton(app, 'Inter licence');
  await expectText(app, 'PREAMBLE');
  await app.captureScreen('settings-license');
  await app.expectAccessible();
  await pressButton(app, 'Close');

  await app.setFaults({ storageFailure: true });
  await pressButton(app, 'Back to 440 Hz');
  await expectText(app, 'That could not be saved');
  await app.captureScreen('settings-not-saved');
});

test('Settings, Delete all', async ({ openApp, page }) => {
  const app = await openApp(RECORDS);
  await app.openDrawerItem('Settings');
  await pressButton(app, 'Delete all records');
  await page.getByLabel('Type DELETE to confirm').fill('REMOVE');
  await app.captureScreen('settings-delete-all');
  await app.expectAccessible();
  await pressButton(app, 'Cancel');

  await app.openDrawerItem('Account');
  await pressButton(app, 'Sign in with email');
  await page.getByLabel('Email address').fill('singer.with.a.very.long.address@choir.example.com');
  await pressButton(app, 'Send code');
  await expectText(app, 'Check your email');
  const code = await app.evaluate(({ fakeApi }) => fakeApi.server.getLastCode());
  await page.getByLabel('Six-digit code').fill(code);
  await expectText(app, 'Up to date');
  await app.openDrawerItem('Settings');
  await pressButton(app, 'Delete all records');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.captureScreen('settings-delete-all-signed-in');
  await app.expectAccessible();

  await pressButton(app, 'Delete all');
  await expectText(app, 'All records deleted');
  await app.captureScreen('settings-deleted');
});
