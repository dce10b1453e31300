import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { PendingMark } from '../../components/PendingMark';
import { Text } from '../../components/Text';
import type { Alert } from '../../stores/api/generatedApi';
import { useAppSelector } from '../../stores/hooks';
import { selectSessionAccount } from '../../stores/session/sessionSlice';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useAlertMeasurement } from './useAlertMeasurement';
import { useFormatters } from './useFormatters';

const SENSOR_ALERT_ICONS: Partial<Record<Alert['metric'], IconName>> = {
  sensorOffline: 'access-point-off',
  batteryPct: 'battery-alert-variant-outline',
};

interface AlertRowProps {
  alert: Alert;
  /** `feed` sits under a day heading and names the motor; `motor` sits on the motor's screen. */
  variant?: 'feed' | 'motor';
  onPress?: (alert: Alert) => void;
}

function useAcknowledgementText({ acknowledgedBy, acknowledgedByEmail }: Alert): string {
  const { t } = useTranslation('alerts');
  const userId = useAppSelector((state) => selectSessionAccount(state)?.id);
  if (acknowledgedBy === null) return t('notAcknowledged');
  if (acknowledgedBy === userId) return t('acknowledgedByYou');
  return acknowledgedByEmail
    ? t('acknowledgedBy', { email: acknowledgedByEmail })
    : t('acknowledged');
}

export function AlertRow({ alert, variant = 'feed', onPress }: AlertRowProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const styles = useStyles();
  const format = useFormatters();
  const measurement = useAlertMeasurement(alert);
  const acknowledgement = useAcknowledgementText(alert);
  const isPending = useIsPending(alert.id);

  const isFeed = variant === 'feed';
  const isAcknowledged = alert.acknowledgedBy !== null;
  const { icon, tone } = CONDITION_APPEARANCE[alert.severity];
  const severity = t(`common:status.${alert.severity}`);
  const time = isFeed ? format.formatTime(alert.createdAt) : format.formatDateTime(alert.createdAt);
  const details = [severity, measurement, time, acknowledgement].join(', ');

  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={isFeed ? `${alert.motorName}, ${details}` : details}
      accessibilityHint={onPress && !isAcknowledged ? t('acknowledgeHint') : undefined}
      onPress={onPress && (() => onPress(alert))}
      style={({ pressed }) => [styles.row, pressed && onPress && styles.pressed]}
    >
      <IconBadge icon={SENSOR_ALERT_ICONS[alert.metric] ?? icon} tone={tone} />
      <View style={styles.texts}>
        <View style={[styles.titleLine, !isFeed && styles.datedTitleLine]}>
          <Text
            variant="rowTitle"
            weight={isAcknowledged ? 'regular' : 'semiBold'}
            style={styles.title}
          >
            {isFeed ? alert.motorName : severity}
          </Text>
          <View style={styles.timestamp}>
            {isPending && <PendingMark />}
            <Text variant="secondary" color="textSecondary">
              {time}
            </Text>
            {!isAcknowledged && <View style={styles.unreadDot} />}
          </View>
        </View>
        <Text variant="secondary" color="textSecondary">
          {isFeed && (
            <Text weight="semiBold" color={tone}>
              {severity}
            </Text>
          )}
          {isFeed && ' · '}
          {measurement}
        </Text>
        {isAcknowledged && (
          <Text variant="caption" color="textSecondary">
            {acknowledgement}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', columnGap: spacing.sm },
  // On a narrow screen, a date beside the severity would break that word.
  datedTitleLine: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  timestamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxs,
  },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.primary },
}));
