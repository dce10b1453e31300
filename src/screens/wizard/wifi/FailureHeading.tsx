import { useWindowDimensions } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { StepHeading } from '../StepHeading';

/** On a shorter screen, the large badge would push the way forward out of view. */
const LARGE_BADGE_MIN_WINDOW_HEIGHT = 720;

interface FailureHeadingProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function FailureHeading({ icon, title, subtitle }: FailureHeadingProps) {
  const size = useWindowDimensions().height >= LARGE_BADGE_MIN_WINDOW_HEIGHT ? 'large' : 'medium';
  return (
    <StepHeading
      badge={<IconBadge icon={icon} tone="fault" size={size} />}
      title={title}
      subtitle={subtitle}
    />
  );
}
