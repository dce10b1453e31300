import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import type { QuantityKind } from '../../models/units';
import type { Motor, OperatingMode } from '../../stores/api/generatedApi';
import { useFormatters } from '../common/useFormatters';
import { CollapsiblePanel } from './CollapsiblePanel';

interface MotorPanelsProps {
  motor: Motor;
  modes: OperatingMode[];
}

/** The nameplate, the bearing and the learned operating modes. */
export function MotorPanels({ motor, modes }: MotorPanelsProps) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const { formatQuantity } = useFormatters();
  const notSet = t('common:notSet');

  function formatRating(kind: QuantityKind, value: number | null): string | null {
    return value === null ? null : formatQuantity(kind, value);
  }

  function getPanelContent(entries: { label: string; value: string | null }[]) {
    return {
      summary: entries.flatMap(({ value }) => value ?? []).join(' · ') || notSet,
      entries: entries.map(({ label, value }) => ({ label, value: value ?? notSet })),
    };
  }

  const nameplate = getPanelContent([
    { label: t('nameplate.power'), value: formatRating('power', motor.ratedPowerKw) },
    { label: t('nameplate.speed'), value: formatRating('speed', motor.ratedRpm) },
    { label: t('nameplate.voltage'), value: formatRating('voltage', motor.voltage) },
  ]);
  const bearing = getPanelContent([
    {
      label: t('bearing.maker'),
      value: motor.bearingMaker === 'Other' ? t('bearing.otherMaker') : motor.bearingMaker,
    },
    { label: t('bearing.model'), value: motor.bearingModel },
  ]);
  const modeEntries = modes.map((mode) => ({
    label: t('modes.mode', {
      speed: formatQuantity('speed', mode.rpm),
      load: formatQuantity('load', mode.loadPct),
    }),
    value: formatQuantity('vibration', mode.baselineMmS),
  }));

  return (
    <RowGroup>
      <CollapsiblePanel icon="card-text-outline" title={t('nameplate.title')} {...nameplate} />
      <CollapsiblePanel icon="circle-double" title={t('bearing.title')} {...bearing} />
      {modes.length > 0 && (
        <CollapsiblePanel
          icon="tune-variant"
          title={t('modes.title')}
          summary={t('modes.summary', { count: modes.length })}
          entries={modeEntries}
        />
      )}
    </RowGroup>
  );
}
