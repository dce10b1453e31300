import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { MotorDrawing } from '../../components/drawings/MotorDrawing';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';

const DRAWING_WIDTH = 184;

/** Takes the place of the condition until the motor has a mounted sensor. */
export function SetupCard({ condition }: { condition: 'noSensor' | 'notMounted' }) {
  const { t } = useTranslation('motorDetail');
  return (
    <Card style={styles.card}>
      <MotorDrawing
        variant={condition === 'noSensor' ? 'plain' : 'withSensor'}
        width={DRAWING_WIDTH}
      />
      <View style={styles.texts}>
        <Text variant="heading" align="center" role="heading">
          {t(`${condition}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`${condition}.message`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
