import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../services';

const SERVICE = 'com.ambitus.app.session';

export const tokenStore: TokenStore = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async write(token) {
    const result = await setGenericPassword('session', token, {
      service: SERVICE,
      // Keeps the token out of iCloud Keychain and of backups restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item of service ${SERVICE}.`);
    }
  },

  async remove() {
    await resetGenericPassword({ service: SERVICE });
  },
};
