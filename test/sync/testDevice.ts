import { randomUUID } from 'node:crypto';
import { bindToConnectivity } from '../../dev/fakes/apiTransport';
import { createFakeConnectivity } from '../../dev/fakes/connectivity';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import type { ApiTransport } from '../../src/services';
import { openUserData } from '../../src/sync/openUserData';

export const EMAIL = 'singer@example.com';
export const OTHER_EMAIL = 'other.singer@example.com';

/** A server, fake or real, as a device sees it. */
export interface Backend {
  transport: ApiTransport;
  /** The code in the sign-in mail that was just requested for `email`. */
  readCode(email: string): Promise<string>;
}

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

const openDevices = new Set<{ close(): void }>();

/** Call it after each test. */
export function closeDevices(): void {
  openDevices.forEach(device => device.close());
  openDevices.clear();
}

/** The app's storage and sync on fake device services, with no screens. */
export async function launchDevice(backend: Backend) {
  const connectivity = createFakeConnectivity();
  const apiTransport = bindToConnectivity(backend.transport, connectivity);
  const queuedIds: string[] = [];
  const createId = () => queuedIds.shift() ?? randomUUID();
  const services = createFakeServices({ connectivity, apiTransport, createId });

  const device = {
    services,
    ...(await openUserData(services)),
    getAccountState: () => device.account.store.getState(),
    getIntakes: () => device.records.store.getState().intakes,
    getSongs: () => device.records.store.getState().songs,
    getTags: () => device.getIntakes().map(intake => intake.tag),
    setConnected: connectivity.setConnected,
    /** The next row gets `id` instead of a random one. */
    queueId: (id: string) => queuedIds.push(id),

    /** Resolves to the intake's id. */
    async saveIntake(tag: string | null = null): Promise<string> {
      const draft = buildIntakeDraft({ id: createId(), tag, createdAt: new Date().toISOString() });
      await device.records.commitDraft(draft);
      return draft.id;
    },
    saveSong: (title: string) => device.records.addSong(buildSong({ title })),
    async signIn(email: string = EMAIL): Promise<void> {
      await device.account.requestCode(email);
      await device.account.verifyCode(email, await backend.readCode(email));
    },
    /** Kills the app and launches it again on the same storage. */
    async restart(): Promise<void> {
      device.close();
      Object.assign(device, await openUserData(services));
    },
  };
  openDevices.add(device);
  return device;
}
