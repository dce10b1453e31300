import type { ColorName } from '../theme/colors';
import { typography } from '../theme/typography';
import { Text } from './Text';

const NO_BREAK_SPACE = '\u00A0';

interface QuantityTextProps {
  value: string;
  unit?: string;
  variant?: 'display' | 'heading' | 'rowTitle';
  color?: ColorName;
  testID?: string;
}

/** A large value followed by its small unit. */
export function QuantityText({
  value,
  unit,
  variant = 'heading',
  color,
  testID,
}: QuantityTextProps) {
  return (
    <Text variant={variant} weight="semiBold" color={color} testID={testID}>
      {value}
      {unit ? <Unit unit={unit} isLarge={variant === 'display'} /> : null}
    </Text>
  );
}

function Unit({ unit, isLarge }: { unit: string; isLarge: boolean }) {
  // No `variant`: on Android, a nested line height would replace that of the whole line.
  const { fontSize } = isLarge ? typography.body : typography.secondary;
  return (
    <Text weight="regular" color="textSecondary" style={{ fontSize }}>
      {NO_BREAK_SPACE}
      {unit}
    </Text>
  );
}
