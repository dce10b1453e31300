import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';

const ICON_SIZE = 20;

/** Confirms the WiFi step, which moves on without a screen of its own. */
export function SensorOnlineNote({ ssid }: { ssid: string }) {
  const { t } = useTranslation('wizard');
  return (
    <View style={styles.note}>
      <Icon name="check-circle" color="normal" size={ICON_SIZE} />
      <Text color="normal" weight="medium" style={styles.text}>
        {t('motor.online', { ssid })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
