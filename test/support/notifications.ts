import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { PushMessage } from '../../src/stores/api/generatedApi';
import { control, createPhone, signInOnPhone } from './phone';
import { renderApp } from './renderApp';

/** Opens the app with notifications allowed, and waits until it listens for push messages. */
export async function renderSubscribedApp(fixture: OrganisationFixture) {
  const organisation = await control.createOrganisation(fixture);
  const phone = createPhone({ permissions: { notifications: 'granted' } });
  const subscribeSpy = jest.spyOn(phone.pushGateway, 'onMessage');
  await signInOnPhone(phone, organisation.user);
  renderApp(phone);
  await waitFor(() => expect(subscribeSpy).toHaveBeenCalled());
  return { organisation, phone };
}

export function waitForNotification(phone: FakeServices, kind: PushMessage['kind']) {
  return waitFor(() => {
    const message = phone.notifications.getDisplayedMessages().find((item) => item.kind === kind);
    if (!message) throw new Error(`No notification of kind "${kind}" is displayed`);
    return message;
  });
}

/** Call before rendering. Returns the function that moves the app between AppState values. */
export function fakeAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState: AppStateStatus) =>
    act(() => [...listeners].forEach((listener) => listener(appState)));
}
