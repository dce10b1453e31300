import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface PendingMarkProps {
  hasLabel?: boolean;
  color?: ColorName;
}

/** Marks a record whose change has not reached the server. */
export function PendingMark({ hasLabel = false, color = 'textSecondary' }: PendingMarkProps) {
  const { t } = useTranslation('common');
  return (
    <View accessible role="img" aria-label={t('pending')} style={styles.row}>
      <Icon name="cloud-upload-outline" color={color} size={sizes.iconSmall} />
      {hasLabel && (
        <Text variant="secondary" color={color} style={styles.label}>
          {t('pending')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
