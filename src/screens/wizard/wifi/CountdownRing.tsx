import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { REPORT_TIMEOUT_SECONDS } from '../../../stores/commissioning/reportCountdown';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const MIN_SIZE = 132;
const MAX_SIZE = 184;
const WINDOW_HEIGHT_RATIO = 0.21;
const STROKE_WIDTH = 10;

interface CountdownRingProps {
  secondsLeft: number;
  isRunning: boolean;
}

export function CountdownRing({ secondsLeft, isRunning }: CountdownRingProps) {
  const { t } = useTranslation('wizard');
  const { colors } = useTheme();
  const preferredSize = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const size = Math.min(MAX_SIZE, Math.max(MIN_SIZE, preferredSize));
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE_WIDTH) / 2 };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View accessible role="timer" style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            fill={colors.surface}
            stroke={colors.track}
            strokeWidth={STROKE_WIDTH}
          />
          <Circle
            {...circle}
            fill="none"
            stroke={isRunning ? colors.primary : colors.inputBorder}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - secondsLeft / REPORT_TIMEOUT_SECONDS)}
          />
        </Svg>
      </View>
      <Text variant="display" color={isRunning ? 'text' : 'textSecondary'}>
        {secondsLeft}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {t('wifi.connecting.secondsLeft', { count: secondsLeft })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  // An SVG circle starts at 3 o'clock; the countdown starts at the top.
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
