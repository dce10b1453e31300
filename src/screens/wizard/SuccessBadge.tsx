import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';

const BADGE_SIZE = 68;

export function SuccessBadge() {
  return (
    <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
      <Icon name="check-circle" color="normal" size={BADGE_SIZE} />
    </Animated.View>
  );
}
