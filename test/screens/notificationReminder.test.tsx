import { screen, waitFor } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { ALL_TOGGLES_ON } from '../../src/models/notificationPrefs';
import type { PermissionStatus } from '../../src/services/interfaces/permissions';
import type { NotificationPrefs } from '../../src/stores/api/generatedApi';
import { fakeAppState } from '../support/notifications';
import { openTab, pressButton, renderSignedInApp } from '../support/renderApp';

const REMINDER_TITLE = 'Notifications are off';
const ALL_TOGGLES_OFF = {
  quickLearning: false,
  predictiveLearning: false,
  fullyPredictive: false,
  alerts: false,
  repairRelearn: false,
};

async function openSettings(permission: PermissionStatus, user?: OrganisationFixture['user']) {
  const app = await renderSignedInApp({ user }, { permissions: { notifications: permission } });
  await openTab('Settings');
  await screen.findByRole('switch', { name: 'Quick Learning' });
  return app;
}

describe('the notification reminder', () => {
  it('stays hidden while the permission is granted and one toggle is on', async () => {
    await openSettings('granted', { notificationPrefs: { ...ALL_TOGGLES_OFF, alerts: true } });

    await screen.findByText('Allowed');

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it('prompts for a permission that was never requested, and then goes away', async () => {
    const { phone } = await openSettings('denied');

    await pressButton('Enable');

    await waitFor(() => expect(screen.queryByText(REMINDER_TITLE)).not.toBeOnTheScreen());
    expect(phone.permissions.getShownPrompts()).toEqual(['notifications']);
  });

  it('opens the OS settings if the permission was refused before', async () => {
    const { phone } = await openSettings('blocked');

    await pressButton('Enable');

    await waitFor(() =>
      expect(phone.permissions.getOpenedSettingsPages()).toEqual(['notifications']),
    );
  });

  it('does not open the OS settings right after a refused prompt on iOS', async () => {
    const { phone } = await openSettings('denied');
    phone.permissions.setPromptAnswer('notifications', 'blocked');

    await pressButton('Enable');

    await screen.findByText("Blocked in the phone's settings");
    expect(phone.permissions.getOpenedSettingsPages()).toEqual([]);
  });

  it('goes away when the user returns with the permission granted', async () => {
    const setAppState = fakeAppState();
    const { phone } = await openSettings('blocked');
    await screen.findByText(REMINDER_TITLE);

    setAppState('background');
    phone.permissions.setStatus('notifications', 'granted');
    setAppState('active');

    await waitFor(() => expect(screen.queryByText(REMINDER_TITLE)).not.toBeOnTheScreen());
  });

  it('turns the toggles on if all are off', async () => {
    const { organisation } = await openSettings('granted', { notificationPrefs: ALL_TOGGLES_OFF });

    await pressButton('Enable');

    await waitFor(async () => {
      const { data: prefs } =
        await organisation.api.get<NotificationPrefs>('/me/notification-prefs');
      expect(prefs).toMatchObject(ALL_TOGGLES_ON);
    });
  });

  it('leaves the toggles alone if one is on', async () => {
    await openSettings('denied', { notificationPrefs: { ...ALL_TOGGLES_OFF, alerts: true } });

    await pressButton('Enable');

    await screen.findByText('Allowed');
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);
  });
});
