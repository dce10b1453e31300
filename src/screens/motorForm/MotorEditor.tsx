import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useDropDownMessage } from '../../components/DropDownMessage';
import { ScrollContent } from '../../components/ScrollContent';
import type { Motor } from '../../stores/api/generatedApi';
import { DiscardPrompt } from '../common/DiscardPrompt';
import { useNotificationReminder } from '../common/useNotificationReminder';
import { DeleteMotorRow } from './DeleteMotorRow';
import { MotorFormFields } from './MotorFormFields';
import { useMotorForm } from './useMotorForm';

/** Edits `motor`, or creates one if it is absent, and returns to the previous screen. */
export function MotorEditor({ motor }: { motor?: Motor }) {
  const { t } = useTranslation(['motorForm', 'common']);
  const navigation = useNavigation();
  const showMessage = useDropDownMessage();
  const { remindIfOff } = useNotificationReminder();
  const form = useMotorForm({ motor, onSaved: closeAfterSave });
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);

  // An effect, because the discard prompt blocks navigation until it has rendered with `outcome`.
  useEffect(() => {
    if (outcome !== null) {
      navigation.dispatch(outcome === 'saved' ? StackActions.pop() : StackActions.popToTop());
    }
  }, [outcome, navigation]);

  function closeAfterSave({ name }: Pick<Motor, 'name'>) {
    Keyboard.dismiss();
    // An edit shows on the motor's page, but a new row can be out of sight in the list.
    if (motor === undefined) {
      showMessage({ kind: 'success', title: t('added', { name }) });
    }
    remindIfOff();
    setOutcome('saved');
  }

  return (
    <>
      <ScrollContent>
        <MotorFormFields form={form} />
        {motor && <DeleteMotorRow motor={motor} onDeleted={() => setOutcome('deleted')} />}
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting || outcome !== null}
          onPress={form.submitForm}
        />
      </ActionBar>
      <DiscardPrompt hasUnsavedChanges={form.dirty && outcome === null} />
    </>
  );
}
