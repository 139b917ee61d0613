import { strFromU8, unzipSync } from 'fflate';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { signIn } from '../support/browser/accountActions';
import { recordTake } from '../support/browser/intakeActions';
import { expect, test, type AppDriver } from '../support/playwright';
import type { TestServer } from '../support/testServer';

async function signInAndSync(app: AppDriver, email: string, server: TestServer) {
  await signIn(app, email, server);
  await app.expectText('Up to date');
}

async function saveFirstIntake(app: AppDriver) {
  await recordTake(app);
  await app.pressButton('Save');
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
    await signInAndSync(app, 'singer@example.com', server);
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
  await signInAndSync(app, email, server);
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
  await signInAndSync(app, email, server);
  expect((await queryContents(server, email)).filter(Boolean)).toHaveLength(4);

  await app.openDrawerItem('Settings');
  await app.pressButton('Delete all records');
  await app.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.pressButton('Delete all');

  await expect(app.page.getByText('0 intakes · 0 songs')).toBeVisible();
  await expect.poll(() => queryContents(server, email)).toEqual([null, null, null, null]);
});

test("Download my data shares the server's archive", async ({ openApp, server }) => {
  const app = await openApp({ server, songs: [buildSong({ title: 'Danny Boy' })] });
  await signInAndSync(app, 'other.singer@example.com', server);

  await app.pressButton('Download my data');

  await expect.poll(() => app.readSharedFiles()).toHaveLength(1);
  const [archive] = await app.readSharedFiles();
  expect(strFromU8(unzipSync(archive.bytes)['songs.csv'])).toContain('Danny Boy');
});
