import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import type { ReceivedNetwork } from '../../../models/facilityNetwork';
import { getSignalLevel } from '../../../models/wifiSignal';
import { spacing } from '../../../theme/metrics';
import { StepHeading } from '../StepHeading';
import { CredentialFields } from './CredentialFields';
import { NetworkList } from './NetworkList';
import type { NetworkForm } from './useNetworkForm';

interface ChooseNetworkViewProps {
  networks: ReceivedNetwork[];
  isRefreshing: boolean;
  form: NetworkForm;
  onRefresh: () => void;
}

export function ChooseNetworkView(props: ChooseNetworkViewProps) {
  const { networks, isRefreshing, form, onRefresh } = props;
  const { t } = useTranslation('wizard');
  const { ssid, isHidden, isSecured, shouldRemember } = form.values;
  const selectedNetwork = isHidden ? undefined : networks.find((network) => network.ssid === ssid);
  const hasSelection = isHidden || selectedNetwork !== undefined;

  function selectNetwork(choice: { ssid: string; isHidden: boolean; isSecured: boolean }) {
    const isUnchanged =
      choice.isHidden === isHidden &&
      choice.isSecured === isSecured &&
      (isHidden || choice.ssid === ssid);
    // One network's password must never be sent for another.
    if (!isUnchanged) {
      form.resetForm({ values: { ...choice, password: '', shouldRemember } });
    }
  }

  return (
    <>
      <ScrollContent>
        <StepHeading title={t('wifi.choose.title')} subtitle={t('wifi.choose.subtitle')} />
        {networks.length === 0 && (
          <Banner tone="neutral" icon="wifi-off" message={t('wifi.choose.noNetworks')} />
        )}
        {networks.length > 0 && ssid !== '' && !hasSelection && (
          <Banner tone="neutral" icon="wifi-off" message={t('wifi.choose.outOfRange', { ssid })} />
        )}
        <NetworkList
          networks={networks}
          selectedNetwork={selectedNetwork}
          isHiddenSelected={isHidden}
          onSelect={(network) =>
            selectNetwork({ ssid: network.ssid, isHidden: false, isSecured: network.secured })
          }
          onSelectHidden={() => selectNetwork({ ssid: '', isHidden: true, isSecured: false })}
        />
        {selectedNetwork && getSignalLevel(selectedNetwork.rssiDbm) === 'weak' && (
          <Banner
            tone="neutral"
            icon="wifi-strength-1-alert"
            message={t('wifi.choose.weakSignal')}
          />
        )}
        {selectedNetwork && !isSecured && (
          <Text color="textSecondary">{t('wifi.choose.openNetwork')}</Text>
        )}
        {hasSelection && (
          <>
            <CredentialFields key={selectedNetwork?.ssid} form={form} />
            <Checkbox
              label={t('wifi.choose.remember')}
              value={shouldRemember}
              onValueChange={(value) => form.setFieldValue('shouldRemember', value)}
            />
          </>
        )}
        <View style={styles.footnote}>
          <Text variant="secondary" color="textSecondary" style={styles.footnoteText}>
            {t('wifi.choose.bandNote')}
          </Text>
          <Button
            label={t('wifi.choose.searchAgain')}
            variant="secondary"
            size="compact"
            icon="refresh"
            isLoading={isRefreshing}
            onPress={onRefresh}
          />
        </View>
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('wifi.connect')}
          disabled={!hasSelection || isRefreshing}
          onPress={form.submitForm}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footnoteText: { flex: 1 },
});
