import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { KEYCHAIN_KEYS, type KeychainKey, type KeychainService } from '../interfaces/keychain';
import type { KeyValueStorage } from '../interfaces/keyValueStorage';

const INSTALL_MARKER_KEY = 'keychainInstallMarker';

function getServiceName(key: KeychainKey): string {
  return `com.rotorvia.app.${key}`;
}

/** iOS keeps keychain items after an uninstall, but deletes `storage` and the marker in it. */
async function removeItemsOfEarlierInstall(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) !== null) return;
  for (const key of KEYCHAIN_KEYS) {
    await resetGenericPassword({ service: getServiceName(key) });
  }
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function createNativeKeychain(storage: KeyValueStorage): KeychainService {
  // iOS saves by deleting and then inserting, so a concurrent read would find no item.
  const mutex = new Mutex();
  let isInstallChecked = false;

  /** Rejects if the install check fails, because a later check could delete a newly saved item. */
  function accessKeychain<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isInstallChecked) {
        await removeItemsOfEarlierInstall(storage);
        isInstallChecked = true;
      }
      return operation();
    });
  }

  return {
    async getSecret(key) {
      const item = await accessKeychain(() => getGenericPassword({ service: getServiceName(key) }));
      return item === false ? null : item.password;
    },
    async setSecret(key, value) {
      const result = await accessKeychain(() =>
        setGenericPassword(key, value, {
          service: getServiceName(key),
          // Background fetch reads the push token while the phone is locked.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        }),
      );
      if (result === false) throw new Error(`setGenericPassword returned false for key ${key}`);
    },
    async removeSecret(key) {
      await accessKeychain(() => resetGenericPassword({ service: getServiceName(key) }));
    },
  };
}
