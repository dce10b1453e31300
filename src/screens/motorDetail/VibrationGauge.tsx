import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Text } from '../../components/Text';
import { getGaugeGeometry, getVibrationBand, type VibrationLimits } from '../../models/gauge';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useFormatters } from '../common/useFormatters';

const BANDS = ['normal', 'warning', 'fault'] as const;
const BAND_COLORS = {
  normal: { active: 'track', inactive: 'track' },
  warning: { active: 'warningFill', inactive: 'warningContainer' },
  fault: { active: 'fault', inactive: 'faultContainer' },
} as const;

const BAND_HEIGHT = 8;
const MARKER_WIDTH = 8;
const MARKER_HEIGHT = 22;
/** Keeps the labels from colliding when the user's text size is at its largest. */
const MAX_LABEL_SCALE = 1.2;

/** The height at the default text size, for the skeleton. */
export const GAUGE_HEIGHT = 57;

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

interface VibrationGaugeProps {
  valueMmS: number;
  limits: VibrationLimits;
}

export function VibrationGauge({ valueMmS, limits }: VibrationGaugeProps) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const { formatQuantity } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { bandWidths, baselinePosition, valuePosition } = getGaugeGeometry(valueMmS, limits);
  const activeBand = getVibrationBand(valueMmS, limits);

  const summary = t('gauge.summary', {
    value: formatQuantity('vibration', valueMmS),
    baseline: formatQuantity('vibration', limits.baselineMmS),
    warning: formatQuantity('vibration', limits.warningMmS),
    fault: formatQuantity('vibration', limits.faultMmS),
  });
  // This padding makes the baseline mark the centre of the rest of the normal band.
  const baselineLabelStyle = { marginLeft: toPercent(2 * baselinePosition - bandWidths.normal) };

  return (
    <View accessible role="img" aria-label={summary} testID="vibration-gauge">
      <View style={styles.scale}>
        {BANDS.map((band) => {
          const colorName = BAND_COLORS[band][band === activeBand ? 'active' : 'inactive'];
          return (
            <View key={band} style={{ width: toPercent(bandWidths[band]) }}>
              <View style={[styles.band, { backgroundColor: colors[colorName] }]} />
            </View>
          );
        })}
        <View style={[styles.baselineMark, { left: toPercent(baselinePosition) }]} />
        <View style={[styles.valueMarker, { left: toPercent(valuePosition) }]} />
      </View>
      <View style={styles.labels}>
        <View style={[styles.baselineLabel, baselineLabelStyle]}>
          <LimitLabel name={t('gauge.baseline')} valueMmS={limits.baselineMmS} />
        </View>
        <View style={{ width: toPercent(bandWidths.warning) }}>
          <LimitLabel name={t('common:status.warning')} valueMmS={limits.warningMmS} />
        </View>
        <View style={{ width: toPercent(bandWidths.fault) }}>
          <LimitLabel name={t('common:status.fault')} valueMmS={limits.faultMmS} />
        </View>
      </View>
    </View>
  );
}

function LimitLabel({ name, valueMmS }: { name: string; valueMmS: number }) {
  const { formatQuantityParts } = useFormatters();
  return (
    <>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {name}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {formatQuantityParts('vibration', valueMmS).value}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { flexDirection: 'row', alignItems: 'center', height: MARKER_HEIGHT },
  band: { height: BAND_HEIGHT, marginRight: spacing.xxs, borderRadius: radius.full },
  baselineMark: {
    position: 'absolute',
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: radius.full,
    backgroundColor: colors.textSecondary,
  },
  valueMarker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: 'row' },
  baselineLabel: { flex: 1, alignItems: 'center' },
}));
