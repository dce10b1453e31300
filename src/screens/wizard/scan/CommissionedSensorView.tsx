import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { MotorDrawing } from '../../../components/drawings/MotorDrawing';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollContent } from '../../../components/ScrollContent';
import type { Sensor } from '../../../stores/api/generatedApi';
import { LinkedMotorLoader } from '../LinkedMotorLoader';
import { StepHeading } from '../StepHeading';
import { useDrawingWidth } from '../useDrawingWidth';
import { useMotorPath } from '../useMotorPath';
import { useWizardNavigation } from '../useWizardNavigation';
import type { WizardNavigation } from '../wizardRoutes';

interface CommissionedSensorViewProps {
  sensor: Sensor;
  onScanAnother: () => void;
}

export function CommissionedSensorView({ sensor, onScanAnother }: CommissionedSensorViewProps) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation<WizardNavigation>();
  const { openMotorDetail } = useWizardNavigation();
  const getMotorPath = useMotorPath();
  const drawingWidth = useDrawingWidth('medium');

  return (
    <LinkedMotorLoader sensor={sensor}>
      {(motor) => (
        <>
          <ScrollContent>
            <StepHeading
              badge={<MotorDrawing variant="withSensor" width={drawingWidth} />}
              title={t('scan.commissioned.title')}
              subtitle={t('scan.commissioned.message', { serial: sensor.id })}
            />
            <RowGroup>
              <ListRow
                icon="engine-outline"
                title={motor.name}
                subtitle={getMotorPath(motor)}
                onPress={() => openMotorDetail(motor.id)}
              />
              <ListRow
                icon="wifi-cog"
                title={t('header.wifiChangeTitle')}
                subtitle={sensor.wifiSsid ?? undefined}
                onPress={() =>
                  navigation.replace('Wifi', { sensorId: sensor.id, isWifiChange: true })
                }
              />
            </RowGroup>
          </ScrollContent>
          <ActionBar>
            <Button label={t('scan.commissioned.scanAnother')} onPress={onScanAnother} />
          </ActionBar>
        </>
      )}
    </LinkedMotorLoader>
  );
}
