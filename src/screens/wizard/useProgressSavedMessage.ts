import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDropDownMessage } from '../../components/DropDownMessage';
import { useAppSelector } from '../../stores/hooks';
import { selectSensor } from '../../stores/sensors/selectors';

/**
 * When the wizard closes on an unfinished sensor, by any means, says where to resume it.
 * Returns the setter of the sensor that the wizard is showing.
 */
export function useProgressSavedMessage(): (sensorId: string | undefined) => void {
  const { t } = useTranslation('wizard');
  const showMessage = useDropDownMessage();
  const [sensorId, setSensorId] = useState<string>();
  const sensor = useAppSelector((state) => (sensorId ? selectSensor(state, sensorId) : undefined));

  const showIfUnfinished = useEffectEvent(() => {
    if (sensor && sensor.commissionStep !== 'done') {
      const message = t('saved.message', { serial: sensor.id });
      showMessage({ kind: 'info', title: t('saved.title'), message });
    }
  });
  useEffect(() => () => showIfUnfinished(), []);

  return setSensorId;
}
