import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { StepHeading } from '../StepHeading';
import { useIsShortScreen } from '../useIsShortScreen';

interface FailureHeadingProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function FailureHeading({ icon, title, subtitle }: FailureHeadingProps) {
  const size = useIsShortScreen() ? 'medium' : 'large';
  return (
    <StepHeading
      badge={<IconBadge icon={icon} tone="fault" size={size} />}
      title={title}
      subtitle={subtitle}
    />
  );
}
