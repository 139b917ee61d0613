import { strFromU8, unzipSync } from 'fflate';
import { buildSong } from '../../dev/sampleData/builders';
import { expect, test, type AppDriver } from '../support/playwright';
import type { TestServer } from '../support/testServer';

function pressButton({ page }: AppDriver, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function signIn(app: AppDriver, server: TestServer, email: string) {
  await app.openDrawerItem('Account');
  await pressButton(app, 'Sign in with email');
  await app.page.getByLabel('Email address').fill(email);
  await pressButton(app, 'Send code');
  await app.page.getByLabel('Six-digit code').fill(await server.readCode(email));
  await expect(app.page.getByText('Up to date')).toBeVisible();
}

test('an intake saved on one device appears on the other with no tap', async ({
  openApp,
  server,
}) => {
  const [phone, tablet] = [await openApp({ server }), await openApp({ server })];
  for (const app of [phone, tablet]) {
    await signIn(app, server, 'singer@example.com');
    await app.openDrawerItem('Home');
    await expect(app.page.getByText('No intakes yet')).toBeVisible();
  }

  await pressButton(phone, 'Start');
  await pressButton(phone, 'Begin');
  await phone.playTake();
  await pressButton(phone, 'Save');

  const getRange = ({ page }: AppDriver) =>
    page.getByRole('img', { name: /^[A-G].*\d to / }).first();
  await expect(phone.page.getByRole('button', { name: 'Start intake' })).toBeVisible();
  const expectedRange = await getRange(phone).getAttribute('aria-label');
  await expect(getRange(tablet)).toHaveAttribute('aria-label', expectedRange!);
});

test("Download my data shares the server's archive", async ({ openApp, server }) => {
  const app = await openApp({ server, songs: [buildSong({ title: 'Danny Boy' })] });
  await signIn(app, server, 'other.singer@example.com');

  await pressButton(app, 'Download my data');

  await expect.poll(() => app.readSharedFiles()).toHaveLength(1);
  const [archive] = await app.readSharedFiles();
  expect(strFromU8(unzipSync(archive.bytes)['songs.csv'])).toContain('Danny Boy');
});
