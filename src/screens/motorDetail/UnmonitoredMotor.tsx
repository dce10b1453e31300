import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Motor } from '../../stores/api/generatedApi';
import { MotorReadings } from './MotorReadings';
import { SensorRow } from './SensorRow';
import { SetupCard } from './SetupCard';

/** The sections of a motor without a mounted sensor. It keeps the history of an earlier one. */
export function UnmonitoredMotor({ motor }: { motor: Motor }) {
  const { t } = useTranslation('motorDetail');
  const navigation = useNavigation();

  return (
    <>
      <SetupCard condition={motor.sensorId === null ? 'noSensor' : 'notMounted'} />
      <MotorReadings motor={motor} detail={undefined} isDetailLoading={false} />
      <RowGroup>
        {motor.sensorId !== null && <SensorRow motor={motor} sensorId={motor.sensorId} />}
        <ListRow
          icon="chart-line"
          title={t('charts')}
          onPress={() => navigation.navigate('Charts', { motorId: motor.id })}
        />
      </RowGroup>
    </>
  );
}
