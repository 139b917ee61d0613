import { strFromU8, unzipSync } from 'fflate';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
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

async function saveFirstIntake(app: AppDriver) {
  await pressButton(app, 'Start');
  await pressButton(app, 'Begin');
  await app.playTake();
  await pressButton(app, 'Save');
  await expect(app.page.getByRole('button', { name: 'Start intake' })).toBeVisible();
}

/** The stored content of each of the account's rows; null for a tombstone. */
async function queryContents(server: TestServer, email: string) {
  const records = await server.query<{ content: object | null }>(
    'SELECT content FROM records JOIN users ON users.id = user_id WHERE email = $1',
    [email],
  );
  return records.map(record => record.content);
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

  await saveFirstIntake(phone);

  const getRange = ({ page }: AppDriver) =>
    page.getByRole('img', { name: /^[A-G].*\d to / }).first();
  const expectedRange = await getRange(phone).getAttribute('aria-label');
  await expect(getRange(tablet)).toHaveAttribute('aria-label', expectedRange!);
});

test("check 10: an intake saved offline reaches the database with only the data model's fields", async ({
  openApp,
  server,
}) => {
  const email = 'offline.singer@example.com';
  const app = await openApp({ server });
  await signIn(app, server, email);
  await app.setFaults({ offline: true });
  await app.openDrawerItem('Home');
  await saveFirstIntake(app);
  expect(await queryContents(server, email)).toEqual([]);

  await app.setFaults({});

  await expect.poll(() => queryContents(server, email)).toHaveLength(1);
  const [content] = await queryContents(server, email);
  const expectedFields = [...Object.keys(buildIntakeDraft()), 'updatedAt'];
  expect(Object.keys(content!).sort()).toEqual(expectedFields.sort());
});

test('check 11: Delete all empties the device and the database', async ({ openApp, server }) => {
  const email = 'deleting.singer@example.com';
  const intakes = [buildIntakeDraft(), buildIntakeDraft(), buildIntakeDraft()];
  const app = await openApp({ server, intakes, songs: [buildSong()] });
  await signIn(app, server, email);
  expect((await queryContents(server, email)).filter(Boolean)).toHaveLength(4);

  await app.openDrawerItem('Settings');
  await pressButton(app, 'Delete all records');
  await app.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(app, 'Delete all');

  await expect(app.page.getByText('0 intakes · 0 songs')).toBeVisible();
  await expect.poll(() => queryContents(server, email)).toEqual([null, null, null, null]);
});

test("Download my data shares the server's archive", async ({ openApp, server }) => {
  const app = await openApp({ server, songs: [buildSong({ title: 'Danny Boy' })] });
  await signIn(app, server, 'other.singer@example.com');

  await pressButton(app, 'Download my data');

  await expect.poll(() => app.readSharedFiles()).toHaveLength(1);
  const [archive] = await app.readSharedFiles();
  expect(strFromU8(unzipSync(archive.bytes)['songs.csv'])).toContain('Danny Boy');
});
