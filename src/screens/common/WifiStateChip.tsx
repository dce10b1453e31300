import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import type { IconName } from '../../components/Icon';
import type { WifiState } from '../../models/wifiState';
import type { Tone } from '../../theme/colors';

const APPEARANCES: Record<WifiState, { icon: IconName; tone: Tone }> = {
  online: { icon: 'wifi', tone: 'normal' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  unknown: CONDITION_APPEARANCE.noRecentData,
  notSetUp: { icon: 'wifi-strength-outline', tone: 'neutral' },
};

export function WifiStateChip({ state }: { state: WifiState }) {
  const { t } = useTranslation('sensors');
  return <Chip label={t(`wifi.${state}`)} {...APPEARANCES[state]} />;
}
