import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { NotificationPrefs, User } from '../../src/stores/api/generatedApi';
import type { PhoneOptions } from '../support/phone';
import {
  openTab,
  pressButton,
  pressDialogButton,
  pressText,
  renderSignedInApp,
} from '../support/renderApp';

async function openSettings(fixture?: OrganisationFixture, options?: PhoneOptions) {
  const app = await renderSignedInApp(fixture, options);
  await openTab('Settings');
  await screen.findByRole('switch', { name: 'Quick Learning' });
  return app;
}

async function requestSignOutWithUnsentWrite() {
  const { phone } = await openSettings();
  await phone.connectivity.setOnline(false);
  await pressText('Imperial');
  await screen.findByText('1 change waiting');
  await pressButton('Sign out');
  return phone;
}

describe('Settings', () => {
  it('shows the account, its organisation and the app version', async () => {
    const { organisation, phone } = await openSettings({ name: 'Harbour Mills' });

    expect(screen.getByText(organisation.user.email)).toBeOnTheScreen();
    expect(screen.getByText('Harbour Mills')).toBeOnTheScreen();
    expect(screen.getByText(`Version ${phone.appVersion}`)).toBeOnTheScreen();
  });

  it('applies a change of units to other screens at once, also offline', async () => {
    const { phone } = await openSettings({
      motors: [{ name: 'Mixer 3', latestReading: { vibRmsMmS: 2.54 } }],
    });
    await phone.connectivity.setOnline(false);

    await pressText('Imperial');
    await openTab('Motors');

    expect(await screen.findByText(/0\.100 in\/s/)).toBeOnTheScreen();
  });

  it('applies a change of language at once, also offline', async () => {
    const { phone } = await openSettings();
    await phone.connectivity.setOnline(false);

    await pressText('Français');

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it.each([
    ['Imperial', { units: 'imperial', language: 'en' }],
    ['Español', { units: 'metric', language: 'es' }],
  ])('saves the choice of %s on the server', async (optionLabel, expectedUser) => {
    const { organisation } = await openSettings();

    await pressText(optionLabel);

    await waitFor(async () =>
      expect((await organisation.api.get<User>('/me')).data).toMatchObject(expectedUser),
    );
  });

  it.each([
    ['Quick Learning', 'quickLearning'],
    ['Predictive Learning', 'predictiveLearning'],
    ['Fully Predictive', 'fullyPredictive'],
    ['Warnings/Faults', 'alerts'],
    ['Repair/Relearn', 'repairRelearn'],
  ] as const)('saves the %s toggle on the server', async (name, toggle) => {
    const { organisation } = await openSettings();

    fireEvent.press(screen.getByRole('switch', { name, checked: true }));

    expect(await screen.findByRole('switch', { checked: false })).toHaveAccessibleName(name);
    await waitFor(async () => {
      const { data: prefs } =
        await organisation.api.get<NotificationPrefs>('/me/notification-prefs');
      expect(prefs[toggle]).toBe(false);
    });
  });

  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Not allowed'],
    ['blocked', "Blocked in the phone's settings"],
  ] as const)('shows a %s OS permission as "%s"', async (status, expectedText) => {
    await openSettings({}, { permissions: { notifications: status } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('states the limits of delivery and the Fault e-mail', async () => {
    await openSettings();

    expect(screen.getByText(/An iPhone gets none after you swipe the app away/)).toBeOnTheScreen();
    expect(screen.getByText(/If nobody acknowledges a Fault within 15 minutes/)).toBeOnTheScreen();
  });

  it('opens Locations', async () => {
    await openSettings({ hierarchy: [{ location: 'Riverside' }] });

    await pressText('Locations');

    expect(await screen.findByText('Riverside')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('does not ask when every write has been sent', async () => {
    await openSettings();

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('says how many unsent writes would be lost', async () => {
    await requestSignOutWithUnsentWrite();

    expect(await screen.findByText(/^1 change hasn't reached the server yet/)).toBeOnTheScreen();
  });

  it('keeps the sign-in and the write when the user declines', async () => {
    await requestSignOutWithUnsentWrite();

    await pressDialogButton('Stay signed in');

    await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('signs out when the user confirms', async () => {
    await requestSignOutWithUnsentWrite();

    await pressDialogButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('withdraws the question once the write has been sent', async () => {
    const phone = await requestSignOutWithUnsentWrite();
    await screen.findByTestId('dialog');

    await phone.connectivity.setOnline(true);

    await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
