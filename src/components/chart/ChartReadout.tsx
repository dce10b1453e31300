import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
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

/** Fixed, so that the layout does not change with the length of the value. */
const MIN_WIDTH = 104;
/** On a narrower screen a value such as 0.0192 mm/s fits beside the buttons only in smaller type. */
const MIN_SCREEN_WIDTH_FOR_HEADING = 360;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The value under the cursor. A screen reader moves the cursor by adjusting it. */
export function ChartReadout({ caption, readout, onStep }: ChartReadoutProps) {
  const { t } = useTranslation('charts');
  const { width, fontScale } = useWindowDimensions();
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
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {caption}
      </Text>
      <QuantityText
        value={readout?.value ?? NO_VALUE}
        unit={readout?.unit}
        color={readout?.color}
        variant={width / fontScale < MIN_SCREEN_WIDTH_FOR_HEADING ? 'rowTitle' : 'heading'}
        testID="chart-value"
      />
    </View>
  );
}
