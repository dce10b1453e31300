import { useEffect, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Logo } from '../../src/components/drawings/Logo';
import { fontFamilies } from '../../src/theme/typography';
import type { FakeNotifications } from '../fakes/fakeNotifications';

const BANNER_DURATION_MS = 6000;

interface NotificationBannerProps {
  notifications: FakeNotifications;
}

/** Shows the newest notification over the app for a few seconds, as the OS would. */
export function NotificationBanner({ notifications }: NotificationBannerProps) {
  const messages = useSyncExternalStore(
    notifications.subscribeToTray,
    notifications.getDisplayedMessages,
  );
  const [expiredIds, setExpiredIds] = useState<string[]>([]);
  const message = messages.filter(({ id }) => !expiredIds.includes(id)).at(-1);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredIds(messages.map(({ id }) => id)), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messages]);

  if (message === undefined) {
    return null;
  }
  return (
    <Pressable
      role="button"
      testID="os-notification"
      style={styles.banner}
      onPress={() => notifications.pressMessage(message)}
    >
      <Logo size={38} />
      <View style={styles.texts}>
        <Text style={[styles.text, styles.title]}>{message.title}</Text>
        <Text style={styles.text}>{message.body}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: 22,
    backgroundColor: '#EDEFF0',
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
  texts: { flex: 1 },
  text: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 18, color: '#111111' },
  title: { fontFamily: fontFamilies.semiBold },
});
