// One suite for both servers, so that the tests which use the fake can be trusted.
import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createFakeServer } from '../../dev/fakeApi/createFakeServer';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { FINAL_TIMESTAMP } from '../../src/records/rows';
import { fetchArchive } from '../../src/sync/accountArchive';
import {
  createSessionApi,
  createSignInApi,
  type ApiRow,
  type SessionApi,
} from '../../src/sync/apiClient';
import { startTestServer, TEST_SERVER_TIMEOUT_MS } from '../support/testServer';
import { createFakeBackend } from '../sync/fakeBackend';
import { createRealBackend, createUniqueEmail, waitUntilPasses } from '../sync/realBackend';
import type { Backend } from '../sync/testDevice';

const MAX_LIVE_ROW_COUNT = 4;
const HOUR_MS = 3_600_000;
const TIME = '2026-05-03T09:30:00.125Z';
const LATER_TIME = '2026-05-03T09:30:00.126Z';

type StartedBackend = Backend & { stop?(): Promise<void> };

async function startFake(): Promise<StartedBackend> {
  const server = createFakeServer({ maxLiveRowCount: MAX_LIVE_ROW_COUNT });
  return createFakeBackend(createFakeApi(server));
}

async function startReal(): Promise<StartedBackend> {
  const server = await startTestServer({ MAX_LIVE_ROWS: String(MAX_LIVE_ROW_COUNT) });
  return { ...createRealBackend(server), stop: server.stop };
}

function buildIntakeRow(overrides: object = {}): ApiRow {
  return { ...buildIntakeDraft(), createdAt: TIME, updatedAt: TIME, ...overrides };
}

function buildSongRow(overrides: object = {}): ApiRow {
  return { id: randomUUID(), createdAt: TIME, updatedAt: TIME, ...buildSong(), ...overrides };
}

function buildTombstone(id: string, updatedAt: string): ApiRow {
  return { id, createdAt: TIME, updatedAt, syncState: 'deleted' };
}

describe.each([
  ['fake', startFake],
  ['real', startReal],
])('the %s server', (_name, startBackend) => {
  let backend: StartedBackend;

  beforeAll(async () => {
    backend = await startBackend();
  }, TEST_SERVER_TIMEOUT_MS);
  afterAll(() => backend.stop?.());

  async function requestCode(email: string): Promise<string> {
    await createSignInApi(backend.transport).requestCode({ email });
    return backend.readCode(email);
  }

  const verifyCode = (email: string, code: string) =>
    createSignInApi(backend.transport).verifyCode({ email, code });

  async function signIn(email = createUniqueEmail()) {
    const { token, user } = await verifyCode(email, await requestCode(email));
    return { ...createSessionApi(backend.transport, async () => token), token, user };
  }

  describe('sign-in', () => {
    test('letter case and outer spaces make no second account', async () => {
      const { user } = await signIn();

      expect((await signIn(` ${user.email.toUpperCase()} `)).user).toEqual(user);
    });

    test.each(['singer', 'singer@example', 'sänger@example.com'])('%s is refused', async email => {
      await expect(requestCode(email)).rejects.toMatchObject({ status: 400 });
    });

    test('a code is valid once', async () => {
      const email = createUniqueEmail();
      const code = await requestCode(email);
      await verifyCode(email, code);

      await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
    });

    test('five wrong codes block the correct one', async () => {
      const email = createUniqueEmail();
      const code = await requestCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < 5; attempt++) {
        await expect(verifyCode(email, wrongCode)).rejects.toMatchObject({
          status: 422,
          code: 'code_incorrect',
        });
      }

      await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'too_many_attempts' });
    });

    test('signing out revokes only that session', async () => {
      const first = await signIn();
      const second = await signIn(first.user.email);
      await first.signOut();

      await expect(first.listRows('songs')).rejects.toMatchObject({ status: 401 });
      await expect(second.listRows('songs')).resolves.toMatchObject({ rows: [] });
    });

    test('the address of a deleted account gets a new, empty account', async () => {
      const first = await signIn();
      await first.putRow('songs', buildSongRow());
      await first.deleteAccount();
      const second = await signIn(first.user.email);

      await expect(first.listRows('songs')).rejects.toMatchObject({ status: 401 });
      expect(second.user.id).not.toBe(first.user.id);
      expect((await second.listRows('songs')).rows).toEqual([]);
    });
  });

  describe('rows', () => {
    let api: SessionApi;

    beforeEach(async () => {
      api = await signIn();
    });

    const listSongs = async () => (await api.listRows('songs')).rows;

    test('an intake returns unchanged', async () => {
      const row = buildIntakeRow({ vowelMidi: 57.123456789, tag: '🎤'.repeat(30) });

      expect(await api.putRow('intakes', row)).toEqual(row);
      expect((await api.listRows('intakes')).rows).toEqual([row]);
    });

    test('a later updatedAt wins', async () => {
      const row = await api.putRow('songs', buildSongRow());
      const tombstone = buildTombstone(row.id, LATER_TIME);

      expect(await api.putRow('songs', tombstone)).toEqual(tombstone);
    });

    test.each([TIME, LATER_TIME])('updatedAt %s does not beat the stored row', async updatedAt => {
      const row = await api.putRow('songs', buildSongRow({ updatedAt: LATER_TIME }));

      expect(await api.putRow('songs', { ...row, title: 'Other', updatedAt })).toEqual(row);
    });

    test('pages follow the order of storing, not updatedAt', async () => {
      const first = await api.putRow('songs', buildSongRow({ updatedAt: LATER_TIME }));
      const second = await api.putRow('songs', buildSongRow());

      const firstPage = await api.listRows('songs', undefined, 1);
      const secondPage = await api.listRows('songs', firstPage.nextSince, 1);
      const lastPage = await api.listRows('songs', secondPage.nextSince, 1);

      expect([firstPage, secondPage, lastPage]).toMatchObject([
        { rows: [first], hasMore: true },
        { rows: [second], hasMore: false },
        { rows: [], hasMore: false },
      ]);
    });

    test('another account can hold the same id', async () => {
      const row = await api.putRow('songs', buildSongRow());
      await (await signIn()).putRow('songs', buildTombstone(row.id, LATER_TIME));

      expect(await listSongs()).toEqual([row]);
    });

    test('invalid rows get a 400 that names the field', async () => {
      const cases = [
        ['intakes', buildIntakeRow, { audioPath: 'take.wav' }],
        ['intakes', buildIntakeRow, { tag: 'a'.repeat(31) }],
        ['intakes', buildIntakeRow, { a4Hz: 414 }],
        ['intakes', buildIntakeRow, { lowestMidi: 70 }],
        ['songs', buildSongRow, { title: 'a\u0000' }],
        ['songs', buildSongRow, { originalKey: 'H major' }],
        ['songs', buildSongRow, { updatedAt: FINAL_TIMESTAMP }],
      ] as const;
      for (const [collection, buildRow, overrides] of cases) {
        await expect(api.putRow(collection, buildRow(overrides))).rejects.toMatchObject({
          status: 400,
          message: expect.stringContaining(Object.keys(overrides)[0]),
        });
      }
    });

    test('an oversized body gets 413', async () => {
      const row = buildSongRow({ title: 'a'.repeat(17_000) });

      await expect(api.putRow('songs', row)).rejects.toMatchObject({ status: 413 });
    });

    test('a row over the limit gets 422', async () => {
      for (let index = 0; index < MAX_LIVE_ROW_COUNT; index++) {
        await api.putRow('songs', buildSongRow());
      }

      await expect(api.putRow('intakes', buildIntakeRow())).rejects.toMatchObject({
        status: 422,
        code: 'row_limit_exceeded',
      });
    });

    test('DELETE /records leaves final tombstones that a later edit cannot replace', async () => {
      const row = await api.putRow('songs', buildSongRow());
      await api.deleteRecords({ requestId: randomUUID(), elapsedMs: 0 });
      await api.putRow('songs', { ...row, updatedAt: LATER_TIME });

      expect(await listSongs()).toEqual([buildTombstone(row.id, FINAL_TIMESTAMP)]);
    });

    test('DELETE /records spares a row first stored after the tap', async () => {
      const row = await api.putRow('songs', buildSongRow());
      await api.deleteRecords({ requestId: randomUUID(), elapsedMs: HOUR_MS });

      expect(await listSongs()).toEqual([row]);
    });

    test('DELETE /records applies a request id once', async () => {
      const request = { requestId: randomUUID(), elapsedMs: 0 };
      await api.deleteRecords(request);
      const row = await api.putRow('songs', buildSongRow());
      await api.deleteRecords(request);

      expect(await listSongs()).toEqual([row]);
    });

    test('an export is a ZIP archive of two CSV files', async () => {
      await api.putRow('songs', buildSongRow({ title: 'Danny Boy' }));

      const files = unzipSync(await fetchArchive(api));

      expect(Object.keys(files).sort()).toEqual(['intakes.csv', 'songs.csv']);
      expect(strFromU8(files['songs.csv'])).toContain('Danny Boy');
    });

    test('another account cannot download an export', async () => {
      const { id } = await api.createExport();

      await expect((await signIn()).downloadExport(id)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('events', () => {
    function recordEvents(token: string): string[] {
      const events: string[] = [];
      backend.transport.openSocket('/events', token, {
        onOpen: () => events.push('open'),
        onMessage: message => events.push(JSON.parse(message).type),
        onClose: () => events.push('close'),
      });
      return events;
    }

    test("a change reaches another session's socket, which closes at its sign-out", async () => {
      const reader = await signIn();
      const writer = await signIn(reader.user.email);
      const events = recordEvents(reader.token);
      await waitUntilPasses(() => expect(events).toContain('open'));

      await writer.putRow('songs', buildSongRow());
      await waitUntilPasses(() => expect(events).toContain('changed'));

      await reader.signOut();
      await waitUntilPasses(() => expect(events).toContain('close'));
    });

    test('a socket with an invalid token closes without opening', async () => {
      const events = recordEvents('invalid');

      await waitUntilPasses(() => expect(events).toEqual(['close']));
    });
  });
});
