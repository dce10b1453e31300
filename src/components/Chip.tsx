import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  testID?: string;
}

export function Chip({ label, icon, tone = 'neutral', testID }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon name={icon} color={tone} size={sizes.iconSmall} />}
      <Text variant="label" weight="semiBold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
