import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/drawings/Logo';
import { MotorDrawing } from '../../components/drawings/MotorDrawing';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';

const LOGO_SIZE = 52;
const DRAWING_WIDTH = 260;
/** On a shorter screen the drawing would push the Sign in button out of view. */
const MIN_WINDOW_HEIGHT_FOR_DRAWING = 760;

export function SignInHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const hasDrawing = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_DRAWING && !isCompact;

  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text variant="title" color="onHeader">
          {t('common:appName')}
        </Text>
      </View>
      <Text color="onHeaderSecondary" style={styles.tagline}>
        {t('tagline')}
      </Text>
      {hasDrawing && (
        <View style={styles.drawing}>
          <MotorDrawing variant="withSensor" placement="header" width={DRAWING_WIDTH} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { marginTop: spacing.sm, marginBottom: spacing.lg },
  // The motor stands on the lower edge of the header.
  drawing: { alignItems: 'center', marginBottom: -spacing.sm },
}));
