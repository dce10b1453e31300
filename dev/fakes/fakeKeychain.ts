import type { KeychainKey, KeychainService } from '../../src/services/interfaces/keychain';
import type { KeyValueStorage } from '../../src/services/interfaces/keyValueStorage';

export interface FakeKeychain extends KeychainService {
  /** While locked, every call rejects, as before the phone's first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeKeychain(secretStorage: KeyValueStorage): FakeKeychain {
  let isKeychainLocked = false;

  function assertUnlocked(key: KeychainKey) {
    if (isKeychainLocked) {
      throw new Error(`Cannot access keychain item ${key}: the keychain is locked`);
    }
  }

  return {
    async getSecret(key) {
      assertUnlocked(key);
      return secretStorage.getItem(key);
    },
    async setSecret(key, value) {
      assertUnlocked(key);
      await secretStorage.setItem(key, value);
    },
    async removeSecret(key) {
      assertUnlocked(key);
      await secretStorage.removeItem(key);
    },
    setLocked(isLocked) {
      isKeychainLocked = isLocked;
    },
  };
}
