import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useIsShortScreen } from '../useIsShortScreen';

const COMPACT_ITEM_HEIGHT = 42;

type ItemStatus = 'done' | 'active' | 'upcoming';

interface ChecklistProps {
  labels: string[];
  /** The items before it are done. */
  activeIndex: number;
}

export function Checklist({ labels, activeIndex }: ChecklistProps) {
  useAnnouncement(labels[activeIndex]);

  function getStatus(index: number): ItemStatus {
    if (index === activeIndex) return 'active';
    return index < activeIndex ? 'done' : 'upcoming';
  }

  return (
    <RowGroup>
      {labels.map((label, index) => (
        <ChecklistItem key={label} label={label} status={getStatus(index)} />
      ))}
    </RowGroup>
  );
}

function ChecklistItem({ label, status }: { label: string; status: ItemStatus }) {
  const { t } = useTranslation('wizard');
  const { colors } = useTheme();
  const minHeight = useIsShortScreen() ? COMPACT_ITEM_HEIGHT : sizes.control;
  return (
    <View
      accessible
      aria-label={t(`checklist.${status}`, { label })}
      style={[styles.item, { minHeight }]}
    >
      {status === 'done' && <Icon name="check-circle" color="normal" />}
      {status === 'active' && <ActivityIndicator color={colors.primary} style={styles.spinner} />}
      {status === 'upcoming' && <Icon name="circle-outline" color="inputBorder" />}
      <Text
        weight={status === 'active' ? 'semiBold' : 'regular'}
        color={status === 'upcoming' ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  spinner: { width: sizes.icon },
  label: { flex: 1 },
});
