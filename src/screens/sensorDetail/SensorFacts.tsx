import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getHierarchyPath, indexHierarchyNodes } from '../../models/hierarchy';
import type { Motor, Sensor } from '../../stores/api/generatedApi';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { useFormatters } from '../common/useFormatters';

interface SensorFactsProps {
  sensor: Sensor;
  motor: Motor | undefined;
}

/** The sensor's motor, network and mount date, as far as it has them. */
export function SensorFacts({ sensor, motor }: SensorFactsProps) {
  const { t } = useTranslation('sensors');
  const format = useFormatters();
  const navigation = useNavigation();
  const { data: nodes = [] } = useHierarchyNodes();
  if (sensor.wifiSsid === null) {
    return null;
  }

  return (
    <RowGroup>
      {motor && (
        <ListRow
          icon="engine-outline"
          title={motor.name}
          subtitle={getHierarchyPath(motor, indexHierarchyNodes(nodes))}
          // A motor and its sensor link to each other, so `pop` keeps the stack from growing.
          onPress={() => navigation.navigate('MotorDetail', { motorId: motor.id }, { pop: true })}
        />
      )}
      <ListRow icon="router-wireless" title={t('detail.network')} value={sensor.wifiSsid} />
      {sensor.mountedAt !== null && (
        <ListRow
          icon="calendar-check-outline"
          title={t('detail.mounted')}
          value={format.formatFullDate(sensor.mountedAt)}
        />
      )}
    </RowGroup>
  );
}
