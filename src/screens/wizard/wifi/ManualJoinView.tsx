import type { ReactNode } from 'react';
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
import { useIsNarrow } from '../../common/useIsNarrow';
import { StepHeading } from '../StepHeading';

/** Colour separates the groups for typing; spaces would be copied with the passphrase. */
const CHARACTER_GROUPS = /.{1,4}/g;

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
          <CredentialRow label={t('wifi.form.ssid')}>{setupNetwork.ssid}</CredentialRow>
          <CredentialRow label={t('wifi.form.password')}>
            {setupNetwork.password.match(CHARACTER_GROUPS)?.map((group, index) => (
              <Text key={index} color={index % 2 === 0 ? 'text' : 'primary'}>
                {group}
              </Text>
            ))}
          </CredentialRow>
        </RowGroup>
        <Button
          label={t('common:actions.openSettings')}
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
function CredentialRow({ label, children }: { label: string; children: ReactNode }) {
  const valueVariant = useIsNarrow() ? 'button' : 'heading';
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant={valueVariant} selectable>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
