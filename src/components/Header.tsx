import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { HeaderSurface } from './HeaderSurface';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function Header({ title, subtitle, onBack, onClose, actions, children }: HeaderProps) {
  const { t } = useTranslation('common');
  const hasLeadingButton = Boolean(onBack ?? onClose);

  return (
    <HeaderSurface paddingBottom={children ? spacing.lg : spacing.sm}>
      <View style={[styles.bar, hasLeadingButton && styles.barWithLeadingButton]}>
        {onBack && (
          <IconButton
            variant="header"
            icon="arrow-left"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton variant="header" icon="close" label={t('actions.close')} onPress={onClose} />
        )}
        <View style={styles.titles}>
          {title ? (
            <Text variant="button" color="onHeader" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="secondary" color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // Aligns the icon, not its touch target, with the screen margin.
  barWithLeadingButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
