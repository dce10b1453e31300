import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { MIGRATIONS, PERSISTED_STATE_VERSION } from '../../src/stores/persistence/migrations';
import { persistSlice } from '../../src/stores/persistence/persistSlice';

const STORAGE_KEY = 'rotorvia:notes';
const notesSlice = createSlice({ name: 'notes', initialState: { notes: [] }, reducers: {} });

async function createStorageWith(state, version = PERSISTED_STATE_VERSION) {
  const storage = createMemoryStorage();
  await storage.setItem(STORAGE_KEY, JSON.stringify({ ...state, _persist: { version } }));
  return storage;
}

async function restoreNotes(storage, options?) {
  const store = configureStore({
    reducer: persistSlice(notesSlice, storage, options),
    middleware: () => [],
  });
  persistStore(store);
  await jest.runAllTimersAsync();
  return store.getState().notes;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  delete MIGRATIONS.notes;
});

describe('persistSlice', () => {
  it('retries a failed read of durable state', async () => {
    const storage = await createStorageWith({ notes: ['unsent'] });
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));

    expect(await restoreNotes(storage, { isDurable: true })).toEqual(['unsent']);
  });

  it('waits for a read that takes a minute', async () => {
    const storage = await createStorageWith({ notes: ['unsent'] });
    const { getItem } = storage;
    storage.getItem = (key) =>
      new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 60_000));

    expect(await restoreNotes(storage, { isDurable: true })).toEqual(['unsent']);
  });

  it('drops a corrupt value', async () => {
    const storage = createMemoryStorage();
    await storage.setItem(STORAGE_KEY, '{"notes":["trunca');

    expect(await restoreNotes(storage)).toEqual([]);
  });

  it('migrates the state of an earlier version', async () => {
    const storage = await createStorageWith({ note: 'old' }, PERSISTED_STATE_VERSION - 1);
    MIGRATIONS.notes = { [PERSISTED_STATE_VERSION]: (state) => ({ notes: [state.note] }) };

    expect(await restoreNotes(storage)).toEqual(['old']);
  });
});
