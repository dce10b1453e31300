import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type PersistedState } from 'redux-persist';
import { getRetryDelayMs } from '../../models/retryDelay';
import type { KeyValueStorage } from '../../services/interfaces/keyValueStorage';
import { sleep } from '../../services/sleep';
import { createChunkedStorage, type ChunkedStorage } from '../../services/storage/chunkedStorage';
import { MIGRATIONS, PERSISTED_STATE_VERSION } from './migrations';

const KEY_PREFIX = 'rotorvia:';

interface PersistOptions<State> {
  /** The persisted fields. All fields by default. */
  fields?: (keyof State & string)[];
  /** True for state that the server cannot supply again. Its read is retried until it succeeds. */
  isDurable?: boolean;
  onWriteFailure?: () => void;
}

/** redux-persist overwrites a slice whose read failed with the initial state. */
async function readUntilSuccess(storage: ChunkedStorage, key: string): Promise<string | null> {
  for (let failureCount = 1; ; failureCount += 1) {
    try {
      return await storage.getItem(key);
    } catch {
      await sleep(getRetryDelayMs(failureCount));
    }
  }
}

/** Persists a slice under its own key. An unparsable value starts the slice from its initial state. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  deviceStorage: KeyValueStorage,
  { fields, isDurable = false, onWriteFailure }: PersistOptions<State> = {},
) {
  const storage = createChunkedStorage(deviceStorage);
  const storageKey = KEY_PREFIX + slice.name;

  async function getStoredState(): Promise<PersistedState> {
    const json = await (isDurable
      ? readUntilSuccess(storage, storageKey)
      : storage.getItem(storageKey));
    return json === null ? undefined : JSON.parse(json);
  }

  return persistReducer(
    {
      key: slice.name,
      keyPrefix: KEY_PREFIX,
      version: PERSISTED_STATE_VERSION,
      migrate: createMigrate(MIGRATIONS[slice.name] ?? {}),
      whitelist: fields,
      // The default serialiser encodes each field as JSON and then the whole again.
      serialize: false,
      storage: {
        ...storage,
        setItem: (key: string, state: State) => storage.setItem(key, JSON.stringify(state)),
      },
      getStoredState,
      // A slow read must not be treated as an empty one.
      timeout: 0,
      writeFailHandler: onWriteFailure,
    },
    slice.reducer,
  );
}
