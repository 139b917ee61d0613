import { strFromU8, unzipSync } from 'fflate';
import { createErrorFault } from '../../dev/fakeApi/createFakeApi';
import { createFakeServer, type FakeServer } from '../../dev/fakeApi/createFakeServer';
import { createSessionApi } from '../../src/sync/apiClient';
import {
  flushTasks,
  installFakeTimers,
  launchFakeDevice,
  launchSignedInDevice,
  listServerTags,
  syncDevice,
  type FakeDevice,
} from './fakeBackend';
import { EMAIL, OTHER_EMAIL } from './testDevice';

let server: FakeServer;
let device: FakeDevice;

installFakeTimers();

beforeEach(() => {
  server = createFakeServer();
});

describe('signed out', () => {
  beforeEach(async () => {
    device = await launchFakeDevice(server);
  });

  test('the app makes no request', async () => {
    await device.records.deleteIntake(await device.saveIntake());
    await device.records.deleteAll();
    await device.account.syncNow();
    device.setConnected(false);
    device.setConnected(true);
    await device.restart();
    await jest.runAllTimersAsync();

    expect(device.api.requests).toEqual([]);
  });

  test('signing in assigns and uploads the anonymous rows', async () => {
    await device.saveIntake('anonymous');
    await device.signIn();
    await flushTasks();

    expect(listServerTags(server)).toEqual(['anonymous']);
  });

  test('letter case and spaces in the address and the code are ignored', async () => {
    await device.account.requestCode(' Singer@Example.COM ');
    await device.account.verifyCode('SINGER@example.com', server.getLastCode().split('').join(' '));

    expect(device.getAccountState().email).toBe(EMAIL);
  });

  test('a sign-in slower than 10 s leaves the app anonymous, even if it succeeds later', async () => {
    device.api.addFault({ type: 'delay', delayMs: 10_001 }, { route: 'POST /auth/verify' });
    const outcome = device.signIn().catch(error => error);
    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ code: 'timeout' });
    expect(device.getAccountState().email).toBeNull();
    expect(device.services.tokenStore.token).toBeNull();
  });

  test('a sign-in that cannot be stored leaves the rows anonymous and keeps no token', async () => {
    await device.saveIntake();
    device.services.keyValueStore.failOnce('writeMany');

    await expect(device.signIn()).rejects.toThrow('writeMany');
    expect(device.getIntakes()).toMatchObject([{ userId: null }]);
    expect(device.services.tokenStore.token).toBeNull();
  });

  test('a token that outlived an uninstall is dropped', async () => {
    device.services.tokenStore.token = 'stale';
    await device.restart();
    await flushTasks();

    expect(device.services.tokenStore.token).toBeNull();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    device = await launchSignedInDevice(server);
    await device.saveIntake('synced');
    await flushTasks();
  });

  test('the session survives a restart, with its token only in the keychain', async () => {
    await device.restart();
    const { keyValueStore, tokenStore } = device.services;

    expect(device.getAccountState().email).toBe(EMAIL);
    expect([...keyValueStore.entries.values()].join()).not.toContain(tokenStore.token);
  });

  test('a keychain that cannot be read fails the sync and keeps the session', async () => {
    device.services.tokenStore.failAlways('read');
    await device.restart();
    await flushTasks();
    expect(device.getAccountState()).toMatchObject({ email: EMAIL, status: 'failed' });

    device.services.tokenStore.clearFaults();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(device.getAccountState().status).toBe('idle');
  });

  test('a session without its token ends as expired', async () => {
    device.services.tokenStore.token = null;
    await device.restart();
    await flushTasks();

    expect(device.getAccountState()).toMatchObject({ email: null, expiredEmail: EMAIL });
  });

  test('a 401 signs out, keeps the data and is remembered over a restart', async () => {
    server.revokeSessions();
    await flushTasks();
    await device.restart();

    expect(device.getAccountState()).toMatchObject({ email: null, expiredEmail: EMAIL });
    expect(device.getTags()).toEqual(['synced']);
  });

  test('a row that was pending at a 401 uploads after the next sign-in', async () => {
    device.api.addFault(createErrorFault(401, 'unauthorized'), { route: 'PUT', count: 1 });
    await device.saveIntake('pending');
    await flushTasks();
    await device.signIn();
    await flushTasks();

    expect(listServerTags(server)).toEqual(['synced', 'pending']);
    expect(device.getAccountState().expiredEmail).toBeNull();
  });

  test('signing out revokes the token and keeps the data', async () => {
    const token = device.services.tokenStore.token ?? '';
    await device.account.signOut();

    const oldSessionApi = createSessionApi(device.api.transport, async () => token);
    await expect(oldSessionApi.listRows('intakes')).rejects.toMatchObject({ status: 401 });
    expect(device.getTags()).toEqual(['synced']);
    expect(device.getAccountState()).toMatchObject({ email: null, expiredEmail: null });
  });

  test('signing out works offline, and no request follows', async () => {
    device.setConnected(false);
    await device.account.signOut();
    device.api.requests.length = 0;
    device.setConnected(true);
    await device.saveIntake();
    await jest.runAllTimersAsync();

    expect(device.services.tokenStore.token).toBeNull();
    expect(device.api.requests).toEqual([]);
  });

  test("another account neither sees nor uploads the first account's rows", async () => {
    await device.account.signOut();
    await device.records.setIntakeTag(device.getIntakes()[0].id, 'edited');
    await device.signIn(OTHER_EMAIL);
    await flushTasks();

    expect(device.getTags()).toEqual([]);
    expect(server.listRows(OTHER_EMAIL, 'intakes')).toEqual([]);
  });

  test('a queued Delete all waits for its own account', async () => {
    const otherDevice = await launchSignedInDevice(server, OTHER_EMAIL);
    await otherDevice.saveIntake('other');
    await flushTasks();
    device.api.addFault({ type: 'networkError' }, { route: 'DELETE' });
    await device.records.deleteAll();
    await device.account.signOut();
    device.api.clearFaults();
    await device.signIn(OTHER_EMAIL);
    await flushTasks();
    expect(listServerTags(server)).toEqual(['synced']);

    await device.account.signOut();
    await device.signIn();
    await flushTasks();

    expect(listServerTags(server)).toEqual([]);
    expect(listServerTags(server, OTHER_EMAIL)).toEqual(['other']);
  });

  describe('deleting the account', () => {
    const ANONYMOUS_INTAKE = { tag: 'synced', userId: null, syncState: 'local' };

    test('makes the local rows anonymous and stores nothing else', async () => {
      await device.records.deleteIntake(await device.saveIntake());
      await device.account.deleteAccount();
      await flushTasks();

      expect(device.getIntakes()).toMatchObject([ANONYMOUS_INTAKE]);
      expect(device.services.keyValueStore.entries.size).toBe(1);
      expect(device.services.tokenStore.token).toBeNull();
      expect(server.listRows(EMAIL, 'intakes')).toEqual([]);
    });

    test('keeps syncing when the request fails', async () => {
      device.api.addFault({ type: 'networkError' }, { route: 'DELETE /account' });
      await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
      await device.saveIntake('later');
      await flushTasks();

      expect(listServerTags(server)).toEqual(['synced', 'later']);
    });

    test('makes the rows anonymous when only the response is lost', async () => {
      device.api.addFault({ type: 'lostResponse' }, { route: 'DELETE /account' });
      await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
      await flushTasks();

      expect(device.getIntakes()).toMatchObject([ANONYMOUS_INTAKE]);
    });

    test('leaves the rows with the account when the session had already expired', async () => {
      device.api.addFault(createErrorFault(401, 'unauthorized'));

      await expect(device.account.deleteAccount()).rejects.toMatchObject({ status: 401 });
      expect(device.getIntakes()).toMatchObject([{ syncState: 'synced' }]);
      expect(device.getAccountState().expiredEmail).toBe(EMAIL);
    });

    test('a failed attempt does not make a later 401 count as a deletion', async () => {
      device.api.addFault({ type: 'networkError' }, { route: 'DELETE /account' });
      await expect(device.account.deleteAccount()).rejects.toThrow();
      await syncDevice(device);
      server.revokeSessions();
      await flushTasks();

      expect(device.getIntakes()).toMatchObject([{ syncState: 'synced' }]);
    });
  });

  describe('downloading the data', () => {
    test('shares an archive that includes pending rows, then removes the file', async () => {
      device.api.addFault({ type: 'networkError' }, { route: 'PUT', count: 1 });
      await device.saveIntake('was pending');
      await flushTasks();

      await device.account.downloadData();

      const [archive] = device.services.fileExporter.sharedFiles;
      expect(strFromU8(unzipSync(archive.bytes)['intakes.csv'])).toContain('was pending');
      expect(device.services.files.listPaths()).toEqual([]);
    });

    test('keeps the file when the receiving app may read it later', async () => {
      device.services.fileExporter.shareOutcome = 'unknown';
      await device.account.downloadData();

      expect(device.services.files.listPaths()).toEqual(['export/ambitus-data.zip']);
    });

    test.each([
      ['failed', 'internal_error'],
      ['pending', 'timeout'],
    ])('rejects when the export stays %s', async (status, code) => {
      const response = { status: 200, body: { id: 'export', status } };
      device.api.addFault({ type: 'response', response }, { route: 'GET /exports' });
      const outcome = device.account.downloadData().catch(error => error);
      await jest.advanceTimersByTimeAsync(61_000);

      expect(await outcome).toMatchObject({ code });
    });

    test('is aborted by Delete all', async () => {
      device.api.holdNext('holdResponse', 'GET /exports');
      const outcome = device.account.downloadData().catch(error => error);
      await flushTasks();
      await device.records.deleteAll();

      expect(await outcome).toMatchObject({ code: 'aborted' });
    });
  });
});
