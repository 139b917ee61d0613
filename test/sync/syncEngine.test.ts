import { createErrorFault } from '../../dev/fakeApi/createFakeApi';
import { createFakeServer, type FakeServer } from '../../dev/fakeApi/createFakeServer';
import { buildIntakeDraft } from '../../dev/sampleData/builders';
import { TRANSFER_TIMEOUT_MS } from '../../src/sync/apiClient';
import { PAGE_SIZE } from '../../src/sync/runSync';
import {
  flushTasks,
  installFakeTimers,
  launchFakeDevice,
  launchSignedInDevice,
  listRoutes,
  listServerTags,
  syncDevice,
  type FakeDevice,
} from './fakeBackend';
import { EMAIL } from './testDevice';

const HOUR_MS = 3_600_000;
const SERVER_ERROR = createErrorFault(500, 'internal_error');

let server: FakeServer;
let device: FakeDevice;

installFakeTimers();

beforeEach(async () => {
  server = createFakeServer();
  device = await launchSignedInDevice(server);
  device.api.requests.length = 0;
});

const countPuts = () => listRoutes(device).filter(route => route.startsWith('PUT')).length;

describe('upload', () => {
  test('a saved intake and song are uploaded and marked as synced', async () => {
    await device.saveIntake('new');
    await device.saveSong('Danny Boy');
    const syncTime = new Date().toISOString();
    await flushTasks();

    expect(listServerTags(server)).toEqual(['new']);
    expect(server.listRows(EMAIL, 'songs')).toMatchObject([{ title: 'Danny Boy' }]);
    expect(device.getIntakes()).toMatchObject([{ syncState: 'synced' }]);
    expect(device.getAccountState()).toMatchObject({
      status: 'idle',
      pendingCount: 0,
      lastSyncAt: syncTime,
    });
  });

  test('a sync sends queued deletions, then pulls, then pushes', async () => {
    device.setConnected(false);
    await device.records.deleteAll();
    await device.saveIntake();
    device.api.addFault({ type: 'networkError' }, { route: 'GET /events' });
    await syncDevice(device);

    expect(
      listRoutes(device)
        .filter(route => route !== 'GET /events')
        .slice(0, 4),
    ).toEqual(['DELETE /records', 'GET /intakes', 'GET /songs', 'PUT /intakes']);
  });

  test('a deletion travels as a tombstone without content', async () => {
    const id = await device.saveIntake('private');
    await flushTasks();
    await device.records.deleteIntake(id);
    await flushTasks();

    expect(device.api.requests.findLast(request => request.method === 'PUT')?.body).toEqual({
      id,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      syncState: 'deleted',
    });
  });

  test('a draft is not uploaded', async () => {
    await device.records.writeDraft(buildIntakeDraft());
    await syncDevice(device);

    expect(server.listRows(EMAIL, 'intakes')).toEqual([]);
  });

  test('an edit made while its row is uploading is not lost', async () => {
    const releaseResponse = device.api.holdNext('holdResponse', 'PUT');
    const id = await device.saveIntake('first');
    await flushTasks();
    await device.records.setIntakeTag(id, 'second');
    releaseResponse();
    await flushTasks();

    expect(device.getTags()).toEqual(['second']);
    expect(listServerTags(server)).toEqual(['second']);
  });

  test('no request carries audio, a path or a trace', async () => {
    const draft = buildIntakeDraft();
    const draftWithTake = {
      ...draft,
      samples: [1, 2, 3],
      tempFilePath: 'take/take.wav',
      trace: { runs: [] },
    };
    await device.records.commitDraft(draftWithTake);
    await flushTasks();

    expect(device.api.requests.flatMap(request => request.body ?? [])).toEqual([
      { ...draft, updatedAt: expect.any(String) },
    ]);
  });

  test('a long upload stores its results in a bounded number of writes', async () => {
    device.setConnected(false);
    for (let index = 0; index < 200; index++) {
      await device.saveIntake();
    }
    const onListChange = jest.fn();
    device.records.store.subscribe((state, previous) => {
      if (state.intakes !== previous.intakes) {
        onListChange();
      }
    });
    await syncDevice(device);

    expect(listServerTags(server)).toHaveLength(200);
    expect(onListChange).toHaveBeenCalledTimes(10);
  });
});

describe('download', () => {
  test('a new device pulls every page', async () => {
    device.setConnected(false);
    for (let index = 0; index <= PAGE_SIZE; index++) {
      await device.saveIntake();
    }
    await syncDevice(device);

    expect((await launchSignedInDevice(server)).getIntakes()).toEqual(device.getIntakes());
  });

  test('a page that cannot be stored is pulled again', async () => {
    const otherDevice = await launchSignedInDevice(server);
    device.services.keyValueStore.failOnce('writeMany');
    await otherDevice.saveIntake('remote');
    await flushTasks();
    expect(device.getAccountState().status).toBe('failed');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(device.getTags()).toEqual(['remote']);
  });

  test('a row uploaded late with an old updatedAt still reaches the other device', async () => {
    const offlineDevice = await launchSignedInDevice(server);
    offlineDevice.setConnected(false);
    await offlineDevice.saveIntake('old');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await device.saveIntake('new');
    await syncDevice(device);
    await syncDevice(offlineDevice);

    expect(device.getTags()).toEqual(['new', 'old']);
  });

  test("a received row does not destroy a damaged record's text", async () => {
    const otherDevice = await launchSignedInDevice(server);
    const id = await otherDevice.saveIntake('first');
    await flushTasks();
    const { entries } = device.services.keyValueStore;
    entries.set(`intakes/${id}`, 'damaged text');
    await device.restart();
    await otherDevice.records.setIntakeTag(id, 'second');
    await flushTasks();

    expect(device.getTags()).toEqual(['second']);
    expect([...entries.values()]).toContain('damaged text');
  });
});

describe('failures', () => {
  async function failUploadUntilRetriesEnd() {
    device.api.addFault(SERVER_ERROR, { route: 'PUT' });
    await device.saveIntake('waiting');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    device.api.clearFaults();
  }

  test.each([
    ['500', SERVER_ERROR],
    ['408', createErrorFault(408, 'request_timeout')],
    ['429', createErrorFault(429, 'rate_limited')],
    ['network error', { type: 'networkError' }],
    ['Wi-Fi login page', { type: 'response', response: { status: 200, body: '<html>' } }],
    ['timeout', { type: 'delay', delayMs: HOUR_MS }],
  ] as const)('a %s leaves the row pending', async (_name, fault) => {
    device.api.addFault(fault, { route: 'PUT' });
    await device.saveIntake();
    await jest.advanceTimersByTimeAsync(TRANSFER_TIMEOUT_MS);

    expect(device.getIntakes()).toMatchObject([{ syncState: 'pending' }]);
    expect(device.getAccountState()).toMatchObject({ status: 'failed', pendingCount: 1 });
  });

  test('a Wi-Fi login page does not confirm Delete all', async () => {
    device.api.addFault({ type: 'response', response: { status: 200, body: '<html>' } });
    await device.records.deleteAll();
    await flushTasks();

    expect(device.getAccountState()).toMatchObject({ status: 'failed', pendingCount: 1 });
  });

  test('retries come after 5 s, 30 s and 2 min, and then stop', async () => {
    device.api.addFault(SERVER_ERROR, { route: 'PUT' });
    await device.saveIntake();
    const putCounts = [];
    for (const durationMs of [4_999, 1, 29_999, 1, 119_999, 1, HOUR_MS]) {
      await jest.advanceTimersByTimeAsync(durationMs);
      putCounts.push(countPuts());
    }

    expect(putCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  test('reconnecting uploads after the retries have ended', async () => {
    await failUploadUntilRetriesEnd();
    device.setConnected(false);
    device.setConnected(true);
    await flushTasks();

    expect(listServerTags(server)).toEqual(['waiting']);
  });

  test('Sync now uploads after the retries have ended', async () => {
    await failUploadUntilRetriesEnd();
    await device.account.syncNow();

    expect(listServerTags(server)).toEqual(['waiting']);
  });

  test('offline, the row waits without a request', async () => {
    device.setConnected(false);
    await device.saveIntake();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.getAccountState()).toMatchObject({ status: 'offline', pendingCount: 1 });
    expect(device.api.requests).toEqual([]);
  });

  test.each([
    [400, 'invalid_request'],
    [413, 'body_too_large'],
    [422, 'row_limit_exceeded'],
  ] as const)('a row refused with %d stays and blocks no other', async (status, code) => {
    device.setConnected(false);
    const id = await device.saveIntake('refused');
    await device.saveIntake('accepted');
    device.api.addFault(createErrorFault(status, code), { route: `PUT /intakes/${id}` });
    device.setConnected(true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listServerTags(server)).toEqual(['accepted']);
    expect(device.getIntakes().find(intake => intake.id === id)?.syncState).toBe('rejected');
    expect(device.getAccountState()).toMatchObject({ status: 'idle', rejectedCount: 1 });
    expect(countPuts()).toBe(2);
  });

  test('Sync now retries a refused row', async () => {
    device.api.addFault(createErrorFault(422, 'row_limit_exceeded'), { route: 'PUT', count: 1 });
    await device.saveIntake('refused');
    await flushTasks();
    await device.account.syncNow();

    expect(listServerTags(server)).toEqual(['refused']);
    expect(device.getAccountState().rejectedCount).toBe(0);
  });
});

describe('live updates', () => {
  test('the socket reconnects after failures and pulls what it missed', async () => {
    const otherDevice = await launchFakeDevice(server);
    otherDevice.api.addFault({ type: 'networkError' }, { route: 'GET /events', count: 2 });
    await otherDevice.signIn();
    await flushTasks();
    await device.saveIntake('missed');
    await flushTasks();
    expect(otherDevice.getTags()).toEqual([]);

    await jest.advanceTimersByTimeAsync(6_000);

    expect(otherDevice.getTags()).toEqual(['missed']);
  });

  test('a device in the background pulls only when it returns', async () => {
    device.services.lifecycle.setState('background');
    await (await launchSignedInDevice(server)).saveIntake('remote');
    await flushTasks();
    expect(device.api.requests).toEqual([]);

    device.services.lifecycle.setState('active');
    await flushTasks();

    expect(device.getTags()).toEqual(['remote']);
  });

  test('close leaves no timer and no subscription', async () => {
    device.api.addFault(SERVER_ERROR);
    await device.saveIntake();
    await flushTasks();
    device.api.requests.length = 0;

    device.close();
    device.setConnected(false);
    device.setConnected(true);
    await flushTasks();

    expect(jest.getTimerCount()).toBe(0);
    expect(device.api.requests).toEqual([]);
  });
});
