import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/metrics';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
