import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BatteryLevel } from '../../components/BatteryLevel';
import { Icon } from '../../components/Icon';
import { PendingMark } from '../../components/PendingMark';
import { RowGroupItem } from '../../components/RowGroupItem';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { getMotorCondition } from '../../models/motorCondition';
import type { Motor } from '../../stores/api/generatedApi';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useIsNarrow } from '../common/useIsNarrow';
import { useNow } from '../common/useNow';
import { useRowLabel } from '../common/useRowLabel';
import { useMotorRowText } from './useMotorRowText';

interface MotorRowProps {
  motor: Motor;
  isFirst: boolean;
  isLast: boolean;
  onPress: (motorId: string) => void;
}

export const MotorRow = memo(function MotorRow({ motor, isFirst, isLast, onPress }: MotorRowProps) {
  const { t } = useTranslation(['motors', 'common']);
  const styles = useStyles();
  const nowMs = useNow();
  const isNarrow = useIsNarrow();
  const isPending = useIsPending(motor.id);
  const condition = getMotorCondition(motor, nowMs);
  const rowText = useMotorRowText(motor, condition, nowMs);
  const batteryPct = motor.sensor?.batteryPct ?? null;
  const isBatteryLow = motor.sensor?.batteryLow ?? false;

  const accessibilityLabel = useRowLabel(
    [
      motor.name,
      t(`common:status.${condition}`),
      rowText,
      motor.hasOpenModeChange && t('row.modeChange'),
    ],
    { sensor: motor.sensor, isPending },
  );

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onPress(motor.id)}
        testID="motor-row"
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={[styles.content, isNarrow && styles.narrowContent]}>
          <View style={!isNarrow && styles.texts}>
            <Text variant="rowTitle">{motor.name}</Text>
            <Text variant="secondary" color="textSecondary">
              {rowText}
            </Text>
            {motor.hasOpenModeChange && (
              <View style={styles.note}>
                <Icon name="swap-horizontal" size={sizes.iconSmall} color="primary" />
                <Text variant="label" color="primary" style={styles.texts}>
                  {t('row.modeChange')}
                </Text>
              </View>
            )}
            {isPending && <PendingMark hasLabel />}
          </View>
          <View style={isNarrow ? styles.statusLine : styles.statusColumn}>
            <StatusChip status={condition} />
            <BatteryLevel percent={batteryPct} isLow={isBatteryLow} />
          </View>
        </View>
        <Icon name="chevron-right" />
      </Pressable>
    </RowGroupItem>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowContent: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  texts: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusColumn: { alignItems: 'flex-end', gap: spacing.xxs },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
