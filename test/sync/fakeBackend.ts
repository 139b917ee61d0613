import { isLiveRow } from '../../dev/fakeApi/accountRows';
import { createFakeApi, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import type { FakeServer } from '../../dev/fakeApi/createFakeServer';
import { closeDevices, EMAIL, launchDevice, type Backend } from './testDevice';

export type FakeDevice = Awaited<ReturnType<typeof launchFakeDevice>>;

/** Gives each test of the file fake timers, and closes its devices afterwards. */
export function installFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2026-05-03T09:30:00Z') });
  });
  afterEach(() => {
    closeDevices();
    jest.useRealTimers();
  });
}

/** Runs everything that needs no timer, then moves the time on so that later events are later. */
export async function flushTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1);
}

export function createFakeBackend(api: FakeApi): Backend {
  return { transport: api.transport, readCode: async () => api.server.getLastCode() };
}

export async function launchFakeDevice(server: FakeServer) {
  const api = createFakeApi(server);
  return Object.assign(await launchDevice(createFakeBackend(api)), { api });
}

export async function launchSignedInDevice(server: FakeServer, email = EMAIL): Promise<FakeDevice> {
  const device = await launchFakeDevice(server);
  await device.signIn(email);
  await flushTasks();
  return device;
}

/** Connects the device if it is offline, and syncs once. */
export async function syncDevice(device: FakeDevice): Promise<void> {
  device.setConnected(true);
  await device.account.syncNow();
  await flushTasks();
}

/** The tags of the account's live intakes on the server. */
export function listServerTags(server: FakeServer, email = EMAIL): (string | null)[] {
  return server
    .listRows(email, 'intakes')
    .filter(isLiveRow)
    .map(row => ('tag' in row ? row.tag : null));
}

/** The device's requests as "METHOD /resource". */
export function listRoutes({ api }: FakeDevice): string[] {
  return api.requests.map(({ method, path }) => `${method} ${path.replace(/\/[\w-]{36}/, '')}`);
}
