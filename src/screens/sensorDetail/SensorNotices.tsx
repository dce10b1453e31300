import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getResumeStep } from '../../models/sensorList';
import { getWifiState } from '../../models/wifiState';
import type { Sensor } from '../../stores/api/generatedApi';

/** Says what is wrong with the sensor, or left to do, and how to go on. */
export function SensorNotices({ sensor, nowMs }: { sensor: Sensor; nowMs: number }) {
  const { t } = useTranslation('sensors');
  const resumeStep = getResumeStep(sensor);
  const wifiState = getWifiState(sensor, nowMs);
  return (
    <>
      {wifiState === 'unknown' && (
        <Banner
          icon="cloud-off-outline"
          title={t('notices.unknown.title')}
          message={t('notices.unknown.message')}
        />
      )}
      {wifiState === 'offline' && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={t('notices.offline.title')}
          message={t('notices.offline.message', { ssid: sensor.wifiSsid })}
        />
      )}
      {sensor.batteryLow && (
        <Banner
          tone="warning"
          icon="battery-alert-variant-outline"
          title={t('notices.batteryLow.title')}
          message={t('notices.batteryLow.message')}
        />
      )}
      {resumeStep !== null && (
        <Banner
          icon="progress-wrench"
          title={t('notices.unfinished.title')}
          message={t(`notices.unfinished.${resumeStep}`)}
        />
      )}
    </>
  );
}
