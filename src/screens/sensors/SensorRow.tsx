import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BatteryLevel } from '../../components/BatteryLevel';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PendingMark } from '../../components/PendingMark';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { getResumeStep, getWifiState, type SensorListItem } from '../../models/sensorList';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useIsNarrow } from '../shared/useIsNarrow';
import { useNow } from '../shared/useNow';
import { WifiStateChip } from '../shared/WifiStateChip';

type SensorRowProps = Omit<SensorListItem, 'searchText'>;

/** Opens the sensor's page. An unfinished sensor resumes the wizard, and has a second button. */
export const SensorRow = memo(function SensorRow(props: SensorRowProps) {
  const { sensor, motorName, hierarchyPath } = props;
  const { t } = useTranslation('sensors');
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isPending = useIsPending(sensor.id);
  const wifiState = getWifiState(sensor, useNow());
  const resumeStep = getResumeStep(sensor);

  const openDetail = () => navigation.navigate('SensorDetail', { sensorId: sensor.id });
  const resumeWizard = () => navigation.navigate('Wizard', { sensorId: sensor.id });

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        testID="sensor-row"
        onPress={resumeStep === null ? openDetail : resumeWizard}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
          <View style={!isNarrow && styles.flexible}>
            <Text variant="rowTitle">{sensor.id}</Text>
            <Text variant="secondary" color={motorName === null ? 'textSecondary' : 'text'}>
              {motorName ?? t('noMotor')}
            </Text>
          </View>
          <View style={isNarrow ? styles.line : styles.statusColumn}>
            <WifiStateChip state={wifiState} />
            <BatteryLevel percent={sensor.batteryPct} isLow={sensor.batteryLow} />
          </View>
        </View>
        {hierarchyPath !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {hierarchyPath}
          </Text>
        )}
        {resumeStep !== null && (
          <View style={[styles.line, styles.nextStep]}>
            {resumeStep === 'mount' && <StatusChip status="notMounted" />}
            <Text variant="label" weight="semiBold" color="primary">
              {t(`nextStep.${resumeStep}`)}
            </Text>
          </View>
        )}
        {isPending && <PendingMark hasLabel />}
      </Pressable>
      <View style={styles.trailing}>
        {resumeStep === null ? (
          <View style={styles.chevron}>
            <Icon name="chevron-right" />
          </View>
        ) : (
          <IconButton
            icon="information-outline"
            color="primary"
            label={t('openDetails', { serial: sensor.id })}
            onPress={openDetail}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  row: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: sizes.touchTarget },
  pressed: { backgroundColor: colors.pressed },
  summary: { flexDirection: 'row', gap: spacing.sm },
  narrowSummary: { flexDirection: 'column', gap: spacing.xs },
  flexible: { flex: 1 },
  statusColumn: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  nextStep: { marginTop: spacing.xs },
  // Laid over the row, so that a tap on the chevron reaches it.
  trailing: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  chevron: { pointerEvents: 'none' },
}));
