import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/metrics';

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.lg },
}));
