import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDropDownMessage } from '../../components/DropDownMessage';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { Motor } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { spacing } from '../../theme/metrics';
import { useConfirmDialog } from '../common/useConfirmDialog';

interface DeleteMotorRowProps {
  motor: Motor;
  onDeleted: () => void;
}

export function DeleteMotorRow({ motor, onDeleted }: DeleteMotorRowProps) {
  const { t } = useTranslation(['motorForm', 'common']);
  const submitWrite = useSubmitWrite();
  const showMessage = useDropDownMessage();
  const dialog = useConfirmDialog(deleteMotor);
  const { id, name, sensorId } = motor;

  async function deleteMotor() {
    if (await submitWrite({ operation: 'deleteMotor', args: { id }, subject: name })) {
      showMessage({ kind: 'success', title: t('delete.done', { name }) });
      onDeleted();
    }
  }

  return (
    <>
      <RowGroup style={styles.group}>
        <ListRow
          variant="destructive"
          icon="delete-outline"
          title={t('delete.action')}
          onPress={dialog.open}
        />
      </RowGroup>
      <ConfirmDialog
        {...dialog.props}
        icon="delete-outline"
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
      >
        {sensorId !== null && (
          <Text color="textSecondary">{t('delete.sensorNote', { serial: sensorId })}</Text>
        )}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.md } });
