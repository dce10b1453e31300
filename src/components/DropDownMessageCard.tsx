import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, opacity, radius, sizes, spacing } from '../theme/metrics';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useHorizontalPadding } from './useContentPadding';

const KIND_APPEARANCE = {
  success: { icon: 'check-circle', tone: 'normal' },
  error: { icon: 'alert-circle', tone: 'fault' },
  info: { icon: 'information', tone: 'primary' },
} as const;

export interface DropDownMessage {
  kind: keyof typeof KIND_APPEARANCE;
  title: string;
  message?: string;
}

interface DropDownMessageCardProps extends DropDownMessage {
  onDismiss: () => void;
}

export function DropDownMessageCard({ kind, title, message, onDismiss }: DropDownMessageCardProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const horizontalPadding = useHorizontalPadding();
  const top = useSafeAreaInsets().top + spacing.xs;

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOutUp.duration(ANIMATION_DURATION_MS)}
      style={[styles.container, horizontalPadding, { top }]}
    >
      <Pressable
        role="alert"
        accessibilityHint={t('actions.dismiss')}
        onPress={onDismiss}
        testID="dropDownMessage"
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        <IconBadge {...KIND_APPEARANCE[kind]} />
        <View style={styles.texts}>
          <Text weight="semiBold">{title}</Text>
          {message ? (
            <Text variant="secondary" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 480,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
  pressed: { opacity: opacity.pressed },
  texts: { flex: 1 },
}));
