import { waitFor } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { AppServices } from '../../src/services/interfaces/appServices';
import { api } from '../../src/stores/api/api';
import { selectPendingWrites } from '../../src/stores/writeQueue/selectors';
import { startFaultProxy } from './faultProxy';
import { control, createPhone, openStore, signInOnPhone } from './phone';

const openStores = new Set<() => void>();

afterEach(() => {
  openStores.forEach((killStore) => killStore());
  openStores.clear();
});

/** Runs the app's store on `phone` without screens. `kill` stops it without saving anything. */
export async function startSyncingStore(phone: AppServices) {
  let isKilled = false;
  // A killed process finishes no storage write, whereas this store's timers would.
  const skipWhenKilled =
    (write) =>
    async (...args) =>
      isKilled ? undefined : write(...args);
  const { store, startSync } = await openStore({
    ...phone,
    storage: {
      ...phone.storage,
      setItem: skipWhenKilled((key, value) => phone.storage.setItem(key, value)),
      removeItem: skipWhenKilled(phone.storage.removeItem),
    },
    keychain: { ...phone.keychain, setSecret: skipWhenKilled(phone.keychain.setSecret) },
  });
  const stopSync = startSync();

  function kill() {
    isKilled = true;
    stopSync();
  }
  openStores.add(kill);

  return {
    dispatch: store.dispatch,
    getState: store.getState,
    kill,
    fetchMotors: () =>
      store.dispatch(
        api.endpoints.listMotors.initiate(undefined, { forceRefetch: true, subscribe: false }),
      ),
    waitForEmptyQueue: () =>
      waitFor(() => expect(selectPendingWrites(store.getState())).toEqual([])),
  };
}

/** Signs in to a new organisation through a fault proxy, and starts the store. */
export async function startStoreBehindProxy(fixture: OrganisationFixture = {}) {
  const organisation = await control.createOrganisation(fixture);
  const proxy = await startFaultProxy(organisation.apiUrl);
  const phone = { ...createPhone(), apiUrl: proxy.url };
  await signInOnPhone(phone, organisation.user);
  return { organisation, proxy, phone, app: await startSyncingStore(phone) };
}
