import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import type { WifiState } from '../../models/sensorList';
import type { Tone } from '../../theme/colors';

const APPEARANCES: Record<WifiState, { icon: IconName; tone: Tone }> = {
  online: { icon: 'wifi', tone: 'normal' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  notSetUp: { icon: 'wifi-strength-outline', tone: 'neutral' },
};

export function WifiStateChip({ state }: { state: WifiState }) {
  const { t } = useTranslation('sensors');
  return <Chip label={t(`wifi.${state}`)} {...APPEARANCES[state]} />;
}
