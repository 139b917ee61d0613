// The app's storage and sync against the Go server, with the rows read from PostgreSQL.
import { getAdapter } from 'axios';
import { strFromU8, unzipSync } from 'fflate';
import { buildIntakeDraft } from '../../dev/sampleData/builders';
import { FINAL_TIMESTAMP } from '../../src/records/rows';
import { startTestServer, TEST_SERVER_TIMEOUT_MS, type TestServer } from '../support/testServer';
import { createRealBackend, createUniqueEmail, waitUntilPasses } from './realBackend';
import { closeDevices, launchDevice, type TestDevice } from './testDevice';

let server: TestServer;
let email: string;
let device: TestDevice;

beforeAll(async () => {
  server = await startTestServer();
}, TEST_SERVER_TIMEOUT_MS);
afterAll(() => server.stop());

beforeEach(async () => {
  email = createUniqueEmail();
  device = await launchSignedInDevice();
});
afterEach(closeDevices);

function waitUntilSynced(target: TestDevice): Promise<void> {
  return waitUntilPasses(() =>
    expect(target.getAccountState()).toMatchObject({ status: 'idle', pendingCount: 0 }),
  );
}

async function launchSignedInDevice(): Promise<TestDevice> {
  const newDevice = await launchDevice(createRealBackend(server));
  await newDevice.signIn(email);
  await waitUntilSynced(newDevice);
  return newDevice;
}

function queryRecords() {
  return server.query<{ content: object | null; updated_at: Date }>(
    'SELECT content, updated_at FROM records JOIN users ON users.id = user_id WHERE email = $1',
    [email],
  );
}

test("check 10: an intake saved offline syncs on reconnection, with only the data model's fields", async () => {
  const draft = buildIntakeDraft({ tag: 'before practice', lowestMidi: 45.123456789 });
  const draftWithTake = { ...draft, tempFilePath: 'take/take.wav', trace: { runs: [] } };
  device.setConnected(false);
  await device.records.commitDraft(draftWithTake);
  expect(await queryRecords()).toEqual([]);

  device.setConnected(true);
  await waitUntilSynced(device);

  expect((await queryRecords()).map(record => record.content)).toEqual([
    { ...draft, createdAt: expect.any(String), updatedAt: expect.any(String) },
  ]);
});

test('check 11: Delete all leaves no figure, tag or title on either device or in the database', async () => {
  for (const tag of ['first', 'second', 'third']) {
    await device.saveIntake(tag);
  }
  await device.saveSong('Danny Boy');
  await waitUntilSynced(device);
  const otherDevice = await launchSignedInDevice();
  expect([...otherDevice.getIntakes(), ...otherDevice.getSongs()]).toHaveLength(4);

  await device.records.deleteAll();
  await waitUntilSynced(device);

  const finalTombstone = { content: null, updated_at: new Date(FINAL_TIMESTAMP) };
  expect(await queryRecords()).toEqual(Array(4).fill(finalTombstone));
  for (const { records } of [device, otherDevice]) {
    await waitUntilPasses(() =>
      expect(records.store.getState()).toMatchObject({ intakes: [], songs: [] }),
    );
  }
});

test('a saved intake reaches the other device unchanged, with no tap', async () => {
  const otherDevice = await launchSignedInDevice();
  await device.saveIntake('🎤'.repeat(30));
  await waitUntilSynced(device);

  await waitUntilPasses(() => expect(otherDevice.getIntakes()).toEqual(device.getIntakes()));
});

test('a new device pulls 2,000 intakes in three requests', async () => {
  for (let index = 0; index < 2000; index++) {
    await device.saveIntake();
  }
  await device.account.syncNow();
  const backend = createRealBackend(server);
  const newDevice = await launchDevice({
    ...backend,
    transport: { ...backend.transport, openSocket: () => () => {} },
  });
  const { httpConfig } = newDevice.services.apiTransport;
  const adapter = jest.fn(getAdapter(httpConfig.adapter));
  httpConfig.adapter = adapter;

  await newDevice.signIn(email);
  await waitUntilSynced(newDevice);

  const getRequests = adapter.mock.calls.filter(([config]) => config.method === 'get');
  expect(getRequests.map(([config]) => config.url)).toEqual(['/intakes', '/intakes', '/songs']);
  expect(newDevice.getIntakes()).toHaveLength(2000);
}, 300_000);

test('Download my data shares an archive of the rows', async () => {
  await device.saveSong('Danny Boy');

  await device.account.downloadData();

  const [archive] = device.services.fileExporter.sharedFiles;
  expect(strFromU8(unzipSync(archive.bytes)['songs.csv'])).toContain('Danny Boy');
});

test('deleting the account removes it from the database and signs the other device out', async () => {
  const otherDevice = await launchSignedInDevice();
  const id = await device.saveIntake('kept');
  await waitUntilSynced(device);

  await device.account.deleteAccount();

  expect(await server.query('SELECT id FROM users WHERE email = $1', [email])).toEqual([]);
  expect(await server.query('SELECT id FROM records WHERE id = $1', [id])).toEqual([]);
  await waitUntilPasses(() => expect(otherDevice.getAccountState().expiredEmail).toBe(email));
});
