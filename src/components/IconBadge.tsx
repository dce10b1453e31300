import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, sizes } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { medium: sizes.icon, large: 44 };

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconBadge({ icon, tone = 'primary', size = 'medium' }: IconBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 40, height: 40, borderRadius: 10 },
  large: { width: 88, height: 88, borderRadius: radius.full },
});
