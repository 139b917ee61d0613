// The cases of docs/sync.md, each of which breaks a simpler rule. A and B share one account.
import { createFakeServer, type FakeServer } from '../../dev/fakeApi/createFakeServer';
import { TRANSFER_TIMEOUT_MS } from '../../src/sync/apiClient';
import { RETRY_DELAYS_MS } from '../../src/sync/syncScheduler';
import {
  flushTasks,
  installFakeTimers,
  launchSignedInDevice,
  listServerTags,
  syncDevice,
  type FakeDevice,
} from './fakeBackend';
import { OTHER_EMAIL } from './testDevice';

let server: FakeServer;
let deviceA: FakeDevice;
let deviceB: FakeDevice;

installFakeTimers();

beforeEach(async () => {
  server = createFakeServer();
  deviceA = await launchSignedInDevice(server);
  deviceB = await launchSignedInDevice(server);
});

async function saveSyncedIntake(tag: string): Promise<string> {
  const id = await deviceA.saveIntake(tag);
  await flushTasks();
  expect(deviceB.getTags()).toContain(tag);
  return id;
}

async function deleteAllOn(device: FakeDevice): Promise<void> {
  await device.records.deleteAll();
  await flushTasks();
}

async function expectTagsAfterSync(expectedTags: string[]): Promise<void> {
  await syncDevice(deviceA);
  await syncDevice(deviceB);
  expect({ a: deviceA.getTags(), b: deviceB.getTags(), server: listServerTags(server) }).toEqual({
    a: expectedTags,
    b: expectedTags,
    server: expectedTags,
  });
}

test("A's pending edit does not restore a row after B's Delete all", async () => {
  const id = await saveSyncedIntake('old');
  deviceA.setConnected(false);
  deviceA.services.clock.advanceTime(60_000);
  await deviceA.records.setIntakeTag(id, 'edited');
  await deleteAllOn(deviceB);

  await expectTagsAfterSync([]);
});

test("A's repeat of a PUT whose response was lost does not restore a row after B's Delete all", async () => {
  deviceA.api.addFault({ type: 'lostResponse' }, { route: 'PUT', count: 1 });
  await saveSyncedIntake('unconfirmed');
  deviceA.setConnected(false);
  expect(deviceA.getAccountState().pendingCount).toBe(1);
  await deleteAllOn(deviceB);

  await expectTagsAfterSync([]);
});

test("A's delayed PUT does not restore a row after A's own Delete all", async () => {
  const releasePut = deviceA.api.holdNext('holdRequest', 'PUT');
  await deviceA.saveIntake('delayed');
  await flushTasks();
  await deleteAllOn(deviceA);
  releasePut();
  await flushTasks();

  await expectTagsAfterSync([]);
});

test('a DELETE that arrives after its own retry spares a newer row', async () => {
  await saveSyncedIntake('old');
  const releaseFirstDelete = deviceA.api.holdNext('holdRequest', 'DELETE /records');
  await deleteAllOn(deviceA);
  await jest.advanceTimersByTimeAsync(TRANSFER_TIMEOUT_MS + RETRY_DELAYS_MS[0]);
  await saveSyncedIntake('new');
  releaseFirstDelete();
  await flushTasks();

  await expectTagsAfterSync(['new']);
});

test('a DELETE that was in flight when the app was killed is sent again at launch', async () => {
  // A never learns of this row, so only the DELETE can remove it.
  deviceA.setConnected(false);
  await deviceB.saveIntake('old');
  await flushTasks();
  await deleteAllOn(deviceA);
  deviceA.api.holdNext('holdRequest', 'DELETE /records');
  deviceA.setConnected(true);
  await flushTasks();
  expect(listServerTags(server)).toEqual(['old']);

  await deviceA.restart();
  await flushTasks();

  expect(listServerTags(server)).toEqual([]);
});

test("B's offline Delete all removes an older row that A edited afterwards", async () => {
  deviceB.setConnected(false);
  const id = await deviceA.saveIntake('old');
  await flushTasks();
  await deleteAllOn(deviceB);
  await deviceA.records.setIntakeTag(id, 'edited');
  await flushTasks();
  await syncDevice(deviceB);

  await expectTagsAfterSync([]);
});

test("B's offline Delete all spares a row that A first uploaded afterwards", async () => {
  deviceB.setConnected(false);
  await deleteAllOn(deviceB);
  await deviceA.saveIntake('new');
  await flushTasks();

  await expectTagsAfterSync(['new']);
});

test("a row that A never uploaded survives B's Delete all", async () => {
  deviceA.setConnected(false);
  await deviceA.saveIntake('offline');
  await flushTasks();
  await deleteAllOn(deviceB);

  await expectTagsAfterSync(['offline']);
});

test("the account's rows return at sign-in after a signed-out Delete all", async () => {
  await saveSyncedIntake('kept');
  await deviceB.account.signOut();
  await deleteAllOn(deviceB);
  expect(deviceB.getTags()).toEqual([]);
  await deviceB.signIn();

  await expectTagsAfterSync(['kept']);
});

test('a row deleted while signed out stays deleted after Delete all and sign-in', async () => {
  await saveSyncedIntake('kept');
  const id = await saveSyncedIntake('deleted');
  await deviceB.account.signOut();
  await deviceB.records.deleteIntake(id);
  await deleteAllOn(deviceB);
  await deviceB.signIn();
  await flushTasks();

  await expectTagsAfterSync(['kept']);
});

describe('a late page', () => {
  let releasePage: () => void;

  beforeEach(async () => {
    releasePage = deviceA.api.holdNext('holdResponse', 'GET /intakes');
    await deviceB.saveIntake('late');
    await flushTasks();
  });

  test('is ignored after Delete all', async () => {
    deviceA.api.holdNext('holdRequest', 'DELETE /records');
    await deleteAllOn(deviceA);
    releasePage();
    await flushTasks();

    expect(deviceA.getTags()).toEqual([]);
  });

  test('is ignored when it arrives while Delete all is being stored', async () => {
    deviceA.api.holdNext('holdRequest', 'DELETE /records');
    deviceA.services.keyValueStore.suspend('writeMany');
    deviceA.records.deleteAll();
    await flushTasks();
    releasePage();
    await flushTasks();
    deviceA.services.keyValueStore.clearFaults();
    await flushTasks();

    expect(deviceA.getTags()).toEqual([]);
  });

  test('is ignored after an account switch', async () => {
    await deviceA.account.signOut();
    await deviceA.signIn(OTHER_EMAIL);
    releasePage();
    await flushTasks();

    expect([...deviceA.services.keyValueStore.entries.keys()]).toEqual(['session/current']);
  });
});

test("edits with equal updatedAt both end as the server's row", async () => {
  const id = await saveSyncedIntake('old');
  deviceA.setConnected(false);
  await deviceA.records.setIntakeTag(id, 'from A');
  await deviceB.records.setIntakeTag(id, 'from B');
  await flushTasks();
  expect(deviceA.getIntakes()[0].updatedAt).toBe(deviceB.getIntakes()[0].updatedAt);

  await expectTagsAfterSync(['from B']);
});

test('an anonymous row whose upload went unconfirmed never reaches another account', async () => {
  await deviceA.account.signOut();
  await deviceA.saveIntake('anonymous');
  deviceA.api.addFault({ type: 'lostResponse' }, { route: 'PUT', count: 1 });
  await deviceA.signIn();
  await flushTasks();
  await deviceA.account.signOut();
  await deviceA.signIn(OTHER_EMAIL);
  await syncDevice(deviceA);

  expect(listServerTags(server)).toEqual(['anonymous']);
  expect(server.listRows(OTHER_EMAIL, 'intakes')).toEqual([]);
  expect(deviceA.getTags()).toEqual([]);
});

test("after account deletion and a new sign-up, both devices show the new account's rows", async () => {
  const id = await saveSyncedIntake('original');
  deviceA.setConnected(false);
  await deviceB.account.deleteAccount();
  await deviceA.records.setIntakeTag(id, 'edited for the deleted account');
  await deviceB.signIn();
  await flushTasks();
  await syncDevice(deviceA);
  await deviceA.signIn();

  await expectTagsAfterSync(['original']);
});
