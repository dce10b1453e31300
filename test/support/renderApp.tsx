import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/interfaces/appServices';
import { control, createPhone, signInOnPhone, type PhoneOptions } from './phone';

export function renderApp(phone: AppServices) {
  render(<App services={phone} />);
}

/** Creates an organisation from `fixture`, and opens the app signed in as its user. */
export async function renderSignedInApp(fixture: OrganisationFixture = {}, options?: PhoneOptions) {
  const organisation = await control.createOrganisation(fixture);
  const phone = createPhone(options);
  await signInOnPhone(phone, organisation.user);
  renderApp(phone);
  return { organisation, phone };
}

/** Closes the app and opens it again with only what `phone` has stored. */
export function restartApp(phone: AppServices) {
  screen.unmount();
  renderApp(phone);
}

/** Waits until the phone's storage holds `text`, so that a restart finds it. */
export async function waitForStoredText(phone: AppServices, text: string) {
  await waitFor(async () => expect(await readStorage(phone)).toContain(text));
}

/** Returns every stored value as one string. */
export async function readStorage({ storage }: AppServices) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join('\n');
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name: string | RegExp) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(tabName: 'Motors' | 'Sensors' | 'Alerts' | 'Settings') {
  fireEvent.press(await screen.findByTestId(`tab-${tabName}`));
}
