import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, radius, sizes } from '../theme/metrics';
import { Icon } from './Icon';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** Displays the state of a `SwitchRow`. The check mark shows it without relying on colour. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]}>
        {isOn && <Icon name="check" color="primary" size={sizes.iconSmall} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radius.full,
    backgroundColor: colors.inputBorder,
  },
  onTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
