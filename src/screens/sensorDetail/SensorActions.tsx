import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDropDownMessage } from '../../components/DropDownMessage';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { getResumeStep } from '../../models/sensorList';
import type { Sensor } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { useConfirmDialog } from '../common/useConfirmDialog';

interface SensorActionsProps {
  sensor: Sensor;
  motorName: string | undefined;
}

export function SensorActions({ sensor, motorName }: SensorActionsProps) {
  const { t } = useTranslation(['sensors', 'common']);
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();
  const showMessage = useDropDownMessage();
  const unpairDialog = useConfirmDialog(unpairSensor);
  const removeDialog = useConfirmDialog(removeSensor);
  const serial = sensor.id;

  async function unpairSensor() {
    await submitWrite({ operation: 'unlinkSensor', args: { id: serial }, subject: serial });
  }

  async function removeSensor() {
    if (await submitWrite({ operation: 'removeSensor', args: { id: serial }, subject: serial })) {
      showMessage({ kind: 'success', title: t('remove.done', { serial }) });
      navigation.goBack();
    }
  }

  return (
    <>
      <RowGroup>
        {getResumeStep(sensor) !== 'wifi' && (
          <ListRow
            icon="wifi-cog"
            title={t('detail.changeWifi')}
            onPress={() => navigation.navigate('Wizard', { sensorId: serial, isWifiChange: true })}
          />
        )}
        {sensor.paired && (
          <ListRow icon="link-off" title={t('unpair.action')} onPress={unpairDialog.open} />
        )}
        <ListRow
          variant="destructive"
          icon="delete-outline"
          title={t('remove.action')}
          onPress={removeDialog.open}
        />
      </RowGroup>
      <ConfirmDialog
        {...unpairDialog.props}
        icon="link-off"
        title={t('unpair.title')}
        message={t('unpair.message')}
        confirmLabel={t('unpair.action')}
        isDestructive
      />
      <ConfirmDialog
        {...removeDialog.props}
        icon="delete-outline"
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
      >
        {motorName !== undefined && (
          <Text color="textSecondary">{t('remove.motorNote', { name: motorName })}</Text>
        )}
      </ConfirmDialog>
    </>
  );
}
