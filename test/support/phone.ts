import { createControlClient } from '../../dev/control/controlClient';
import { createFakeServices, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import type { AppServices } from '../../src/services/interfaces/appServices';
import { createAppStore } from '../../src/stores/createAppStore';
import { signIn } from '../../src/stores/session/sessionThunks';

const controlUrl = String(process.env.TEST_CONTROL_URL);

/** Arranges data on the real server and drives the sensor simulator. */
export const control = createControlClient(controlUrl);

export type PhoneOptions = Omit<FakeServicesOptions, 'controlUrl'>;

export function createPhone(options: PhoneOptions = {}) {
  return createFakeServices({ controlUrl, ...options });
}

/** Creates the app's store on `phone`, without screens, and waits until its storage is read. */
export async function openStore(phone: AppServices) {
  const appStore = createAppStore(phone);
  await new Promise<void>((resolve) =>
    appStore.persistor.subscribe(() => appStore.persistor.getState().bootstrapped && resolve()),
  );
  return appStore;
}

/** Leaves `phone` as it is after `user` has signed in and closed the app. */
export async function signInOnPhone(phone: AppServices, user: { email: string; password: string }) {
  const { store } = await openStore(phone);
  const failure = await store.dispatch(signIn({ email: user.email, password: user.password }));
  if (failure) throw new Error(`Sign-in as ${user.email} failed: ${JSON.stringify(failure)}`);
}
