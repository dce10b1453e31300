import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { TrendEvents } from '../../../models/chart/trendEvents';
import { sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import {
  ALERT_KINDS,
  ALERT_MARKERS,
  BAND_OPACITY,
  LIMIT_COLORS,
  LIMIT_DASHES,
  LIMIT_NAMES,
  REPAIR_OPACITY,
} from './trendAppearance';

interface TrendLegendProps {
  events: TrendEvents;
  /** True when the limits step between modes, and so have no labels in the plot. */
  hasSteppedLimits: boolean;
  hasStoppedReadings: boolean;
}

const SYMBOL_SIZE = sizes.iconSmall;
const CENTER = SYMBOL_SIZE / 2;
const LINE_SYMBOL = `M2 ${CENTER}h12`;

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.item}>
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        {children}
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** Explains only the marks that this trend has. */
export function TrendLegend({ events, hasSteppedLimits, hasStoppedReadings }: TrendLegendProps) {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const limitNames = hasSteppedLimits ? LIMIT_NAMES : [];
  const alertKinds = ALERT_KINDS.filter((kind) =>
    events.alerts.some((alert) => alert.kind === kind),
  );
  const hasRepair = events.repairs.length > 0;
  if (!hasSteppedLimits && alertKinds.length === 0 && !hasRepair && !hasStoppedReadings) {
    return null;
  }

  return (
    <View style={styles.legend} testID="trend-legend">
      {limitNames.map((name) => (
        <LegendItem key={name} label={t(`trend.${name}`)}>
          {name !== 'baseline' && (
            <Rect
              x={2}
              y={0}
              width={12}
              height={CENTER}
              fill={colors[`${name}Container`]}
              fillOpacity={BAND_OPACITY}
            />
          )}
          <Path
            d={LINE_SYMBOL}
            stroke={colors[LIMIT_COLORS[name]]}
            strokeWidth={2}
            strokeDasharray={LIMIT_DASHES}
          />
        </LegendItem>
      ))}
      {alertKinds.map((kind) => (
        <LegendItem key={kind} label={t(`trend.legend.${kind}`)}>
          <Path
            d={`M${CENTER} ${CENTER}${ALERT_MARKERS[kind].shape}`}
            fill={colors[ALERT_MARKERS[kind].color]}
          />
        </LegendItem>
      ))}
      {hasRepair && (
        <LegendItem label={t('trend.legend.repair')}>
          <Rect
            x={2}
            y={2}
            width={12}
            height={12}
            fill={colors.repair}
            fillOpacity={REPAIR_OPACITY}
          />
        </LegendItem>
      )}
      {hasStoppedReadings && (
        <LegendItem label={t('trend.stopped')}>
          <Path d={LINE_SYMBOL} stroke={colors.inputBorder} strokeWidth={2} />
        </LegendItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
