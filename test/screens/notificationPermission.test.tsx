import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useNotificationPermission } from '../../src/screens/notifications/useNotificationPermission';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createPhone } from '../support/phone';

describe('requesting the notification permission on Android', () => {
  it('opens the OS settings when only the request reveals the block', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const phone = createPhone();
    phone.permissions.setPromptAnswer('notifications', 'blocked');
    const { result } = renderHook(useNotificationPermission, {
      wrapper: ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>,
    });

    await act(() => result.current.requestPermission());

    expect(phone.permissions.getOpenedSettingsPages()).toEqual(['notifications']);
  });
});
