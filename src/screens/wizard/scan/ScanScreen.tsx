import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import {
  getSerialError,
  normalizeSerial,
  SERIAL_MAX_LENGTH,
  SERIAL_MIN_LENGTH,
  type SerialError,
} from '../../../models/sensorSerial';
import { isRetryable } from '../../../services/http/apiError';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { sizes, spacing } from '../../../theme/metrics';
import { StepHeading } from '../StepHeading';
import { useWizardNavigation } from '../useWizardNavigation';
import { WizardLayout } from '../WizardLayout';
import type { WizardScreenProps } from '../wizardRoutes';
import { CommissionedSensorView } from './CommissionedSensorView';
import { RegistrationErrorBanner } from './RegistrationErrorBanner';
import { useQrReader } from './useQrReader';
import { useSensorRegistration } from './useSensorRegistration';
import { Viewfinder } from './Viewfinder';

const SERIAL_LIMITS = { min: SERIAL_MIN_LENGTH, max: SERIAL_MAX_LENGTH };

export function ScanScreen({ route }: WizardScreenProps<'Scan'>) {
  const { t } = useTranslation(['wizard', 'common']);
  const styles = useStyles();
  const { closeWizard } = useWizardNavigation();
  const [serialText, setSerialText] = useState('');
  const [serialError, setSerialError] = useState<SerialError | null>(null);
  const { registration, registerSerial, resetRegistration } = useSensorRegistration(
    route.params?.previousMotorId,
  );
  const { readFrame, isForeignCodeShown } = useQrReader(submitSerial);
  const isPending = registration.status === 'pending';
  const canRetry = registration.status === 'failed' && isRetryable(registration.error);

  function submitSerial(text: string) {
    const serial = normalizeSerial(text);
    const error = getSerialError(serial);
    setSerialText(serial);
    setSerialError(error);
    if (error === null) {
      Keyboard.dismiss();
      registerSerial(serial);
    }
  }

  function changeSerialText(text: string) {
    setSerialText(text);
    setSerialError(null);
    resetRegistration();
  }

  function getViewfinderNotice() {
    if (isPending) {
      return t('scan.checking', { serial: registration.serial });
    }
    return isForeignCodeShown ? t('scan.foreignCode') : undefined;
  }

  if (registration.status === 'commissioned') {
    return (
      <WizardLayout step="scan" serial={registration.sensor.id} onClose={closeWizard}>
        <CommissionedSensorView
          sensor={registration.sensor}
          onScanAnother={() => changeSerialText('')}
        />
      </WizardLayout>
    );
  }
  return (
    <WizardLayout step="scan" onClose={closeWizard}>
      <ScrollContent>
        <StepHeading title={t('scan.title')} subtitle={t('scan.subtitle')} />
        <Viewfinder
          isCompact={registration.status === 'failed'}
          notice={getViewfinderNotice()}
          onScan={readFrame}
        />
        <View style={styles.separator}>
          <View style={styles.separatorLine} />
          <Text variant="secondary" color="textSecondary">
            {t('scan.orType')}
          </Text>
          <View style={styles.separatorLine} />
        </View>
        <TextField
          label={t('scan.serialLabel')}
          hint={t('scan.serialHint')}
          error={serialError ? t(`scan.serialErrors.${serialError}`, SERIAL_LIMITS) : undefined}
          value={serialText}
          onChangeText={changeSerialText}
          onSubmitEditing={() => submitSerial(serialText)}
          readOnly={isPending}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          returnKeyType="go"
        />
      </ScrollContent>
      <ActionBar>
        {registration.status === 'failed' && (
          <View style={styles.error}>
            <RegistrationErrorBanner error={registration.error} serial={serialText} />
          </View>
        )}
        <Button
          label={t(canRetry ? 'common:actions.retry' : 'common:actions.continue')}
          isLoading={isPending}
          onPress={() => submitSerial(serialText)}
        />
      </ActionBar>
    </WizardLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatorLine: { flex: 1, height: sizes.border, backgroundColor: colors.border },
  error: { marginBottom: spacing.sm },
}));
