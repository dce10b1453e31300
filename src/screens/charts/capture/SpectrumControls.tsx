import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme/metrics';
import type { SpectrumOptions } from './spectrumOptions';

interface SpectrumControlsProps {
  options: SpectrumOptions;
  onChange: (options: SpectrumOptions) => void;
  hasVelocity: boolean;
}

const QUANTITIES = ['acceleration', 'velocity'] as const;
const SCALES = ['linear', 'decibel'] as const;

export function SpectrumControls({ options, onChange, hasVelocity }: SpectrumControlsProps) {
  const { t } = useTranslation('charts');
  return (
    <View style={styles.controls}>
      {hasVelocity && (
        <View style={styles.control}>
          <SegmentedControl
            accessibilityLabel={t('spectrum.quantity')}
            options={QUANTITIES.map((value) => ({ value, label: t(`spectrum.${value}`) }))}
            value={options.quantity}
            onChange={(quantity) => onChange({ ...options, quantity })}
          />
        </View>
      )}
      <View style={styles.control}>
        <SegmentedControl
          accessibilityLabel={t('spectrum.scale')}
          options={SCALES.map((value) => ({ value, label: t(`spectrum.${value}`) }))}
          value={options.scale}
          onChange={(scale) => onChange({ ...options, scale })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1, flexShrink: 1 },
});
