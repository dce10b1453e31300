import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that overrides `color`. */
  tint?: string;
}

/** Decorative: the control or row that contains it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = 'textSecondary', tint }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
