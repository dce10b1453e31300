import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes } from '../theme/metrics';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One row of a card in a virtualised list. Consecutive items look like one `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children, style }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
