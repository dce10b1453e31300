import { useTranslation } from 'react-i18next';
import type { MotorCondition } from '../models/motorCondition';
import { Chip } from './Chip';
import { CONDITION_APPEARANCE } from './conditionAppearance';

interface StatusChipProps {
  status: MotorCondition;
  testID?: string;
}

export function StatusChip({ status, testID }: StatusChipProps) {
  const { t } = useTranslation('common');
  return <Chip label={t(`status.${status}`)} {...CONDITION_APPEARANCE[status]} testID={testID} />;
}
