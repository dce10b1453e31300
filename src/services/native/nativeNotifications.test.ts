import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { emulateAndroid } from '../../../test/support/nativePlatform';
import type { PushMessage } from '../../stores/api/generatedApi';
import { createNativeNotifications } from './nativeNotifications';
import { buildNotification } from './notificationContent';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const PRESS = { id: 'message-1', motorId: 'motor-1', alertId: 'alert-1' };
const MESSAGE: PushMessage = {
  ...PRESS,
  kind: 'fault',
  title: 'Fault: Pump <A&B>',
  body: 'Vibration > 7.1 mm/s',
  createdAt: '2027-01-11T09:00:00.000Z',
};
const notifeeMock = jest.mocked(notifee);

async function emitEvent(
  method: 'onForegroundEvent' | 'onBackgroundEvent',
  { type = EventType.PRESS, notification = buildNotification(MESSAGE) } = {},
) {
  await notifeeMock[method].mock.lastCall?.[0]({ type, detail: { notification } });
}

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  notifeeMock.getNotificationSettings.mockResolvedValue(settings);
}

function setLaunchingMessage(message: PushMessage) {
  const notification = buildNotification(message);
  notifeeMock.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
}

/** Subscribes, and waits until the initial notification has been read. */
async function subscribe(notifications = createNativeNotifications()) {
  const listener = jest.fn();
  const unsubscribe = notifications.onPress(listener);
  await new Promise(setImmediate);
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

describe('displaying', () => {
  async function displayMessage(message = MESSAGE) {
    await createNativeNotifications().displayMessage(message);
    return notifeeMock.displayNotification.mock.lastCall?.[0];
  }

  it('keeps the id and the text on iOS', async () => {
    const { id, title, body } = MESSAGE;

    expect(await displayMessage()).toMatchObject({ id, title, body });
  });

  it('escapes the text on Android, where it is parsed as HTML', async () => {
    emulateAndroid();

    expect(await displayMessage()).toMatchObject({
      title: 'Fault: Pump &lt;A&amp;B&gt;',
      body: 'Vibration &gt; 7.1 mm/s',
    });
  });

  it('sets the channel, the icon and the press action on Android', async () => {
    emulateAndroid();

    expect((await displayMessage())?.android).toMatchObject({
      channelId: 'fault',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('omits a null alertId from the data', async () => {
    const notification = await displayMessage({ ...MESSAGE, alertId: null });

    expect(notification?.data).toStrictEqual({ motorId: 'motor-1' });
  });

  it.each([AuthorizationStatus.NOT_DETERMINED, AuthorizationStatus.DENIED])(
    'displays nothing with authorisation status %i',
    async (status) => {
      setAuthorizationStatus(status);

      expect(await displayMessage()).toBeUndefined();
    },
  );

  it('creates a channel for each kind, with high importance for faults and warnings', async () => {
    await createNativeNotifications().configureChannels({
      fault: 'Défauts',
      warning: 'Vigilance',
      learning: 'Apprentissage',
      repair: 'Réparation',
      relearning: 'Réapprentissage',
    });

    expect(notifeeMock.createChannels.mock.lastCall?.[0]).toMatchObject([
      { id: 'fault', name: 'Défauts', importance: AndroidImportance.HIGH },
      { id: 'warning', importance: AndroidImportance.HIGH },
      { id: 'learning', importance: AndroidImportance.DEFAULT },
      { id: 'repair', importance: AndroidImportance.DEFAULT },
      { id: 'relearning', importance: AndroidImportance.DEFAULT },
    ]);
  });
});

describe('presses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'delivers a press from %s',
    async (method) => {
      const { listener } = await subscribe();

      await emitEvent(method);

      expect(listener.mock.calls).toEqual([[PRESS]]);
    },
  );

  it('delivers the press that launched the app', async () => {
    setLaunchingMessage({ ...MESSAGE, alertId: null });

    const { listener } = await subscribe();

    expect(listener.mock.calls).toEqual([[{ ...PRESS, alertId: null }]]);
  });

  it('delivers once a press that is both an event and the initial notification', async () => {
    const notifications = createNativeNotifications();
    setLaunchingMessage(MESSAGE);
    await emitEvent('onBackgroundEvent');

    const { listener } = await subscribe(notifications);

    expect(listener.mock.calls).toEqual([[PRESS]]);
  });

  it('does not repeat the launching press for a later subscriber', async () => {
    const notifications = createNativeNotifications();
    setLaunchingMessage(MESSAGE);
    (await subscribe(notifications)).unsubscribe();

    const { listener } = await subscribe(notifications);

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers a second press after the message is displayed again', async () => {
    const notifications = createNativeNotifications();
    const { listener } = await subscribe(notifications);
    await emitEvent('onForegroundEvent');

    await notifications.displayMessage(MESSAGE);
    await emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('discards an undelivered press when all notifications are cancelled', async () => {
    const notifications = createNativeNotifications();
    await emitEvent('onBackgroundEvent');

    await notifications.cancelAll();

    expect((await subscribe(notifications)).listener).not.toHaveBeenCalled();
  });

  it.each([
    ['a dismissal', { type: EventType.DISMISSED }],
    ['a notification without a motorId', { notification: { id: 'other' } }],
  ])('ignores %s', async (_description, event) => {
    const { listener } = await subscribe();

    await emitEvent('onForegroundEvent', event);

    expect(listener).not.toHaveBeenCalled();
  });
});
