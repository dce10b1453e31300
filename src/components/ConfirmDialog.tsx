import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay, type OverlayVisibilityProps } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps extends OverlayVisibilityProps {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Content between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  onHidden,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom, spacing.lg);

  return (
    <Overlay isVisible={isVisible} position="center" onDismiss={onCancel} onHidden={onHidden}>
      <View testID="dialog" style={[styles.dialog, { marginVertical }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconBadge icon={icon} tone={isDestructive ? 'fault' : 'primary'} />}
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radius.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));
