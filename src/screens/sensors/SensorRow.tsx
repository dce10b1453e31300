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
import { getResumeStep, type SensorListItem } from '../../models/sensorList';
import { getWifiState } from '../../models/wifiState';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useIsNarrow } from '../common/useIsNarrow';
import { useNow } from '../common/useNow';
import { useRowLabel } from '../common/useRowLabel';
import { WifiStateChip } from '../common/WifiStateChip';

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
  const motorText = motorName ?? t('noMotor');
  const { batteryPct, batteryLow } = sensor;

  const accessibilityLabel = useRowLabel(
    [
      sensor.id,
      motorText,
      hierarchyPath,
      t(`wifi.${wifiState}`),
      resumeStep && t(`nextStep.${resumeStep}`),
    ],
    { sensor, isPending },
  );

  const status = (
    <View style={isNarrow ? styles.line : styles.statusColumn}>
      <WifiStateChip state={wifiState} />
      <BatteryLevel percent={batteryPct} isLow={batteryLow} />
    </View>
  );

  const openDetail = () => navigation.navigate('SensorDetail', { sensorId: sensor.id });
  const resumeWizard = () => navigation.navigate('Wizard', { sensorId: sensor.id });

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        testID="sensor-row"
        onPress={resumeStep === null ? openDetail : resumeWizard}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.summary}>
          <View style={styles.names}>
            <Text variant="rowTitle">{sensor.id}</Text>
            <Text variant="secondary" color={motorName === null ? 'textSecondary' : 'text'}>
              {motorText}
            </Text>
          </View>
          {!isNarrow && status}
        </View>
        {hierarchyPath !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {hierarchyPath}
          </Text>
        )}
        {isNarrow && status}
        {resumeStep !== null && (
          <View style={styles.line}>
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
  names: { flex: 1 },
  statusColumn: { alignItems: 'flex-end' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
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
