import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildNativeError } from '../support/nativePlatform';
import { createNativeKeychain } from '../../src/services/native/nativeKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const passwords = new Map<string, string>();
  const storage = STORAGE_TYPE.AES_GCM_NO_AUTH;
  jest.mocked(getGenericPassword).mockImplementation(async ({ service = '' } = {}) => {
    const password = passwords.get(service);
    return password !== undefined && { service, storage, username: '', password };
  });
  // iOS saves by deleting and then inserting.
  jest.mocked(setGenericPassword).mockImplementation(async (_, password, { service = '' } = {}) => {
    passwords.delete(service);
    await new Promise(setImmediate);
    passwords.set(service, password);
    return { service, storage };
  });
  jest.mocked(resetGenericPassword).mockImplementation(async ({ service = '' } = {}) => {
    passwords.delete(service);
    return true;
  });
});

async function installWithTokens() {
  const storage = createMemoryStorage();
  const keychain = createNativeKeychain(storage);
  await keychain.setSecret('tokens', 'saved');
  return { storage, keychain };
}

it('keeps a secret across a restart', async () => {
  const { storage } = await installWithTokens();

  await expect(createNativeKeychain(storage).getSecret('tokens')).resolves.toBe('saved');
});

it('returns null for a key without an item', async () => {
  const { keychain } = await installWithTokens();

  await expect(keychain.getSecret('pushToken')).resolves.toBeNull();
});

it('removes a secret', async () => {
  const { keychain } = await installWithTokens();

  await keychain.removeSecret('tokens');

  await expect(keychain.getSecret('tokens')).resolves.toBeNull();
});

it('discards the secrets of an earlier install', async () => {
  await installWithTokens();

  await expect(createNativeKeychain(createMemoryStorage()).getSecret('tokens')).resolves.toBeNull();
});

it('keeps the secrets when the install marker cannot be read', async () => {
  const { storage } = await installWithTokens();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
  const keychain = createNativeKeychain(storage);

  await expect(keychain.getSecret('tokens')).rejects.toThrow('database is locked');
  await expect(keychain.getSecret('tokens')).resolves.toBe('saved');
});

it('makes a read wait for a save in progress', async () => {
  const { keychain } = await installWithTokens();

  void keychain.setSecret('tokens', 'refreshed');

  await expect(keychain.getSecret('tokens')).resolves.toBe('refreshed');
});

it('saves items that are readable in the background and stay on this phone', async () => {
  await installWithTokens();

  expect(setGenericPassword).toHaveBeenLastCalledWith('tokens', 'saved', {
    service: 'com.rotorvia.app.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it.each(['E_AUTH_INTERACTION_NOT_ALLOWED', 'E_STORAGE_ACCESS_ERROR', 'E_INTERNAL_ERROR'])(
  'rejects on %s instead of reporting a missing item',
  async (code) => {
    const { keychain } = await installWithTokens();
    jest.mocked(getGenericPassword).mockRejectedValueOnce(buildNativeError(code));

    await expect(keychain.getSecret('tokens')).rejects.toMatchObject({ code });
  },
);

it('rejects when the library reports that nothing was saved', async () => {
  const { keychain } = await installWithTokens();
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setSecret('tokens', 'refreshed')).rejects.toThrow('returned false');
});
