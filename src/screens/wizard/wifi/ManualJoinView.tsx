import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import type { WifiCredentials } from '../../../services/interfaces/wifi';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { StepHeading } from '../StepHeading';

interface ManualJoinViewProps {
  setupNetwork: WifiCredentials;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ManualJoinView({ setupNetwork, onConfirm, onCancel }: ManualJoinViewProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const { permissions } = useServices();
  return (
    <>
      <ScrollContent>
        <StepHeading title={t('wifi.manual.title')} subtitle={t('wifi.manual.subtitle')} />
        <RowGroup>
          <CredentialRow label={t('wifi.form.ssid')} value={setupNetwork.ssid} />
          <CredentialRow label={t('wifi.form.password')} value={setupNetwork.password} />
        </RowGroup>
        <Button
          label={t('wifi.openWifiSettings')}
          variant="secondary"
          icon="cog-outline"
          onPress={() => permissions.openSettings('wifi')}
        />
        <Banner message={t('wifi.manual.noInternetNote')} />
      </ScrollContent>
      <ActionBar>
        <Button label={t('wifi.manual.confirm')} onPress={onConfirm} />
        <Button label={t('common:actions.cancel')} variant="text" onPress={onCancel} />
      </ActionBar>
    </>
  );
}

/** The value is selectable, so that it can be copied into the phone's settings. */
function CredentialRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
