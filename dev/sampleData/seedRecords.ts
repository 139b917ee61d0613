import type { IntakeDraft, Settings, SongContent } from '../../src/records/types';
import { openUserData } from '../../src/sync/openUserData';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeKeyValueStore, createFakeTokenStore } from '../fakes/storage';

export interface RecordsSeed {
  intakes?: IntakeDraft[];
  /** In the order in which the app lists them: newest first. */
  songs?: SongContent[];
  settings?: Partial<Settings>;
}

/**
 * Adds `seed` to the key-value `entries` through the app's own stores. `token` is the device's
 * session token, so that the records belong to the signed-in account.
 */
export async function seedRecords(
  entries: Map<string, string>,
  { intakes = [], songs = [], settings }: RecordsSeed,
  token: string | null = null,
): Promise<void> {
  const services = createFakeServices({
    keyValueStore: createFakeKeyValueStore(entries),
    tokenStore: createFakeTokenStore(token),
  });
  const { records, close } = await openUserData(services);
  // Seeding only writes, so the sync engine is stopped at once.
  close();
  for (const intake of intakes) {
    await records.commitDraft(intake);
  }
  services.clock.setTime(Date.now() - songs.length);
  for (const song of [...songs].reverse()) {
    await records.addSong(song);
    services.clock.advanceTime(1);
  }
  if (settings) {
    await records.updateSettings(settings);
  }
}
