import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import type { TimeoutCause } from '../../../stores/commissioning/wifiSetupState';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { StepHeading } from '../StepHeading';
import { useIsShortScreen } from '../useIsShortScreen';
import { CredentialFields } from './CredentialFields';
import { FailureHeading } from './FailureHeading';
import type { NetworkForm } from './useNetworkForm';

interface TimeoutViewProps {
  cause: TimeoutCause;
  /** The SSID that was sent, which stays as it is while the user corrects the form. */
  ssid: string;
  form: NetworkForm;
  /** Resends the credentials unchanged. */
  onRetry: () => void;
  onChooseNetwork: () => void;
}

function canCredentialsBeWrong(cause: TimeoutCause, isSsidTyped: boolean): boolean {
  if (cause === 'network_not_found') return isSsidTyped;
  return cause !== 'no_ip_address' && cause !== 'server_unreachable';
}

export function TimeoutView({ cause, ssid, form, onRetry, onChooseNetwork }: TimeoutViewProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const isShortScreen = useIsShortScreen();
  const causeTitle = t(`wifi.timeout.causes.${cause}.title`, { ssid });
  const isReportedBySensor = cause !== 'checking' && cause !== 'unknown';
  const isEditable = canCredentialsBeWrong(cause, form.values.isHidden);
  useAnnouncement(cause === 'checking' ? undefined : causeTitle);

  return (
    <>
      <ScrollContent>
        {isShortScreen ? (
          <StepHeading title={t('wifi.timeout.title')} />
        ) : (
          <FailureHeading icon="wifi-alert" title={t('wifi.timeout.title')} />
        )}
        <Card accessible style={styles.cause}>
          {cause === 'checking' && <ActivityIndicator color={colors.primary} />}
          <View style={styles.causeTexts}>
            {isReportedBySensor && (
              <Text variant="secondary" color="textSecondary">
                {t('wifi.timeout.sensorReports')}
              </Text>
            )}
            <Text variant="button" color={isReportedBySensor ? 'fault' : 'text'}>
              {causeTitle}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {t(`wifi.timeout.causes.${cause}.message`, { serverHost: new URL(apiUrl).host })}
            </Text>
          </View>
        </Card>
        {isEditable && <CredentialFields form={form} isCorrection />}
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('common:actions.retry')}
          onPress={isEditable ? form.submitForm : onRetry}
        />
        <Button label={t('wifi.chooseAnother')} variant="text" onPress={onChooseNetwork} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  cause: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  causeTexts: { flex: 1, gap: spacing.xxs },
});
