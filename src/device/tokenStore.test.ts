import * as Keychain from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const ITEM = { service: 'com.ambitus.app.session', storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };

beforeEach(() => jest.resetAllMocks());

it('stores the token for this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue(ITEM);

  await tokenStore.write('token');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: ITEM.service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the keychain does not store the token', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.write('token')).rejects.toThrow('did not store');
});

it('reads the token of its service', async () => {
  keychain.getGenericPassword.mockImplementation(
    async options =>
      options?.service === ITEM.service && { ...ITEM, username: 'session', password: 'token' },
  );

  expect(await tokenStore.read()).toBe('token');
});

it('reads null when no token is stored', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStore.read()).toBeNull();
});

it('rejects when the keychain is unavailable', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('errSecInteractionNotAllowed'));

  await expect(tokenStore.read()).rejects.toThrow('errSecInteractionNotAllowed');
});

it('removes the token of its service', async () => {
  await tokenStore.remove();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: ITEM.service });
});
