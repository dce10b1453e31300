import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useEffect } from 'react';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder. Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.chip,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        REPEAT_FOREVER,
        true,
      ),
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.track }, style, pulseStyle]}
    />
  );
}
