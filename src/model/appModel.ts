import type { Services } from '../services';
import { openUserData } from '../sync/openUserData';
import { removeStaleFiles } from '../take/takeFiles';
import { createTakeSession } from '../take/takeSession';

/** Loads the stored data and builds the objects that live as long as the app. */
export async function openAppModel(services: Services) {
  await removeStaleFiles(services.files);
  const userData = await openUserData(services);
  const take = createTakeSession(services, userData.records);
  return {
    services,
    records: userData.records,
    account: userData.account,
    take,
    close() {
      take.cancel();
      userData.close();
    },
  };
}

export type AppModel = Awaited<ReturnType<typeof openAppModel>>;
