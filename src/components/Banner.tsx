import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A button beside the text, or under it when the banner is too narrow. */
  action?: ButtonProps;
  /** Content under the text, at full width. */
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  tone = 'primary',
  icon = 'information-outline',
  title,
  message,
  action,
  children,
  testID,
}: BannerProps) {
  const { colors } = useTheme();
  const isError = tone === 'fault';
  useAnnouncement(isError ? (title ?? message) : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <View style={styles.row}>
        <View style={styles.summary}>
          <Icon name={icon} color={tone} />
          <View style={styles.texts}>
            {title ? <Text weight="semiBold">{title}</Text> : null}
            {message ? (
              <Text variant="secondary" color={title ? 'neutral' : 'text'}>
                {message}
              </Text>
            ) : null}
          </View>
        </View>
        {action && <Button size="compact" {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const MIN_SUMMARY_WIDTH = 200;

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // The large factor gives the text nearly all spare width; a wrapped button fills its own line.
  summary: { flexGrow: 1000, flexBasis: MIN_SUMMARY_WIDTH, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  action: { flexGrow: 1 },
});
