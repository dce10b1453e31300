import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BatteryLevel } from '../../components/BatteryLevel';
import { ListRow } from '../../components/ListRow';
import { getWifiState } from '../../models/wifiState';
import type { Motor } from '../../stores/api/generatedApi';
import { useSensor } from '../../stores/sensors/hooks';
import { useNow } from '../common/useNow';

export function SensorRow({ motor, sensorId }: { motor: Motor; sensorId: string }) {
  const { t } = useTranslation('sensors');
  const navigation = useNavigation();
  const nowMs = useNow();
  const wifiSsid = useSensor(sensorId).data?.wifiSsid;
  const wifiState = motor.sensor ? getWifiState(motor.sensor, nowMs) : 'unknown';
  const isOnline = wifiState === 'online';
  const connection = t(`wifi.${wifiState}`);

  return (
    <ListRow
      icon={isOnline ? 'access-point' : 'access-point-off'}
      iconColor={isOnline ? 'primary' : 'textSecondary'}
      title={sensorId}
      subtitle={wifiSsid ? `${connection} · ${wifiSsid}` : connection}
      trailing={
        <BatteryLevel percent={motor.sensor?.batteryPct ?? null} isLow={motor.sensor?.batteryLow} />
      }
      onPress={() => navigation.navigate('SensorDetail', { sensorId }, { pop: true })}
    />
  );
}
