import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { QuantityText } from '../../../components/QuantityText';
import { RowGroup } from '../../../components/RowGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { sizes, spacing } from '../../../theme/metrics';
import { joinUnit } from './signalFormatters';
import type { SpectrumLine } from './spectrumModel';

interface SpectrumLineListProps {
  title: string;
  lines: SpectrumLine[];
  onSelect: (frequencyHz: number) => void;
  testID: string;
}

function describeLine({ frequency, order, value, unit }: SpectrumLine): string {
  return [frequency, order, joinUnit(value, unit)].filter(Boolean).join(', ');
}

export function SpectrumLineList({ title, lines, onSelect, testID }: SpectrumLineListProps) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  if (lines.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={title} />
      <RowGroup testID={testID}>
        {lines.map((line) => (
          <Pressable
            key={line.frequencyHz}
            role="button"
            aria-label={describeLine(line)}
            accessibilityHint={t('spectrum.zoomHint')}
            onPress={() => onSelect(line.frequencyHz)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <View style={styles.position}>
              <Text weight="medium" style={styles.frequency}>
                {line.frequency}
              </Text>
              {line.order !== null && (
                <Text variant="secondary" color="textSecondary" style={styles.order}>
                  {line.order}
                </Text>
              )}
            </View>
            <View style={styles.amplitude}>
              <QuantityText value={line.value} unit={line.unit} variant="rowTitle" />
            </View>
            <Icon name="magnify-plus-outline" size={ICON_SIZE} color="primary" />
          </Pressable>
        ))}
      </RowGroup>
    </>
  );
}

/** Fixed column widths align the rows, and make all of them wrap together in a narrow list. */
const FREQUENCY_WIDTH = 92;
const ORDER_WIDTH = 90;
const AMPLITUDE_WIDTH = 100;
const ICON_SIZE = 20;

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
  position: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  frequency: { minWidth: FREQUENCY_WIDTH },
  order: { minWidth: ORDER_WIDTH },
  amplitude: { minWidth: AMPLITUDE_WIDTH, alignItems: 'flex-end' },
}));
