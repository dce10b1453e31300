import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { Motor } from '../../stores/api/generatedApi';

/** The next step of commissioning, or Charts once the sensor is mounted. */
export function MainAction({ motor }: { motor: Motor }) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const navigation = useNavigation();
  const { id: motorId, sensorId } = motor;

  if (sensorId === null) {
    return (
      <Button
        icon="qrcode-scan"
        label={t('common:commissionSensor')}
        onPress={() => navigation.navigate('Wizard', { motorId })}
      />
    );
  }
  if (motor.learningStage === 'none') {
    return (
      <Button
        icon="tray-arrow-down"
        label={t('notMounted.action')}
        onPress={() => navigation.navigate('Wizard', { sensorId })}
      />
    );
  }
  return (
    <Button
      icon="chart-line"
      label={t('charts')}
      onPress={() => navigation.navigate('Charts', { motorId })}
    />
  );
}
