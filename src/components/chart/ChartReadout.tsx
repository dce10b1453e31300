import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuantityText } from '../QuantityText';
import { Text } from '../Text';
import type { Readout } from './chartModel';

interface ChartReadoutProps {
  caption: string;
  /** Null when no sample is in view. */
  readout: Readout | null;
  onStep: (direction: 1 | -1) => void;
}

export const NO_VALUE = '–';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The value under the cursor. A screen reader moves the cursor by adjusting it. */
export function ChartReadout({ caption, readout, onStep }: ChartReadoutProps) {
  const { t } = useTranslation('charts');
  return (
    <View
      accessible
      // `role="slider"` does not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={caption}
      aria-valuetext={
        readout
          ? [`${readout.value} ${readout.unit}`, ...readout.details].join(', ')
          : t('cursor.none')
      }
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={(event) =>
        onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.readout}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {caption}
      </Text>
      <QuantityText
        value={readout?.value ?? NO_VALUE}
        unit={readout?.unit}
        color={readout?.color}
        testID="chart-value"
      />
    </View>
  );
}

const styles = StyleSheet.create({ readout: { flexShrink: 1 } });
