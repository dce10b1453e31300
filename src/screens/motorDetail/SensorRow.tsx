import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BatteryLevel } from '../../components/BatteryLevel';
import { ListRow } from '../../components/ListRow';
import { isSensorOverdue } from '../../models/motorCondition';
import type { Motor } from '../../stores/api/generatedApi';
import { useSensor } from '../../stores/sensors/hooks';
import { useNow } from '../shared/useNow';

export function SensorRow({ motor, sensorId }: { motor: Motor; sensorId: string }) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const navigation = useNavigation();
  const nowMs = useNow();
  const wifiSsid = useSensor(sensorId).data?.wifiSsid;
  const isOnline = motor.sensor?.online === true && !isSensorOverdue(motor, nowMs);
  // A cache that says online, but is too old to tell, must claim neither state.
  const notOnlineText = t(motor.sensor?.online ? 'common:status.noRecentData' : 'sensor.offline');
  const connection = isOnline ? t('sensor.online') : notOnlineText;

  return (
    <ListRow
      icon={isOnline ? 'access-point' : 'access-point-off'}
      iconColor={isOnline ? 'primary' : 'textSecondary'}
      title={sensorId}
      subtitle={wifiSsid ? `${connection} · ${wifiSsid}` : connection}
      trailing={
        <BatteryLevel percent={motor.sensor?.batteryPct ?? null} isLow={motor.sensor?.batteryLow} />
      }
      onPress={() => navigation.navigate('SensorDetail', { sensorId })}
    />
  );
}
