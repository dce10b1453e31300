import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const PERCENT_PER_ICON = 10;
const BATTERY_ICONS: readonly IconName[] = [
  'battery-outline',
  'battery-10',
  'battery-20',
  'battery-30',
  'battery-40',
  'battery-50',
  'battery-60',
  'battery-70',
  'battery-80',
  'battery-90',
  'battery',
];

interface BatteryLevelProps {
  /** Null before the sensor's first report, in which case nothing is rendered. */
  percent: number | null;
  isLow?: boolean;
}

export function BatteryLevel({ percent, isLow = false }: BatteryLevelProps) {
  const { t } = useTranslation('common');
  if (percent === null) return null;

  const percentText = t('percent', { value: Math.round(percent) });
  const levelIcon = BATTERY_ICONS[Math.round(percent / PERCENT_PER_ICON)] ?? 'battery';
  const color = isLow ? 'fault' : 'textSecondary';
  return (
    <View
      accessible
      role="img"
      aria-label={t(isLow ? 'battery.low' : 'battery.level', { percent: percentText })}
      style={styles.row}
    >
      <Icon
        name={isLow ? 'battery-alert-variant-outline' : levelIcon}
        color={color}
        size={sizes.iconSmall}
      />
      <Text variant="secondary" weight={isLow ? 'semiBold' : 'regular'} color={color}>
        {percentText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
