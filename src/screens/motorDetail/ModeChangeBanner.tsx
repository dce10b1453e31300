import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { ModeChangeEvent, Motor } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';

interface ModeChangeBannerProps {
  motor: Motor;
  /** Null while the motor's detail is not cached. The list says only that an event is open. */
  event: ModeChangeEvent | null;
  onRelearn: () => void;
}

export function ModeChangeBanner({ motor, event, onRelearn }: ModeChangeBannerProps) {
  const { t } = useTranslation('motorDetail');
  const { formatQuantity } = useFormatters();
  const submitWrite = useSubmitWrite();

  function ignoreEvent(): void {
    if (!event) return;
    submitWrite({
      operation: 'ignoreModeChange',
      args: { id: event.id, motorId: motor.id },
      subject: motor.name,
    });
  }

  const change = event
    ? t('modeChange.change', {
        speed: formatQuantity('speed', event.rpm),
        load: formatQuantity('load', event.loadPct),
        learnedSpeed: formatQuantity('speed', event.nearestModeRpm),
        learnedLoad: formatQuantity('load', event.nearestModeLoadPct),
      })
    : t('modeChange.unknownChange');

  return (
    <Banner
      icon="swap-horizontal"
      title={t('modeChange.title')}
      message={`${change} ${t('modeChange.message')}`}
      testID="mode-change-banner"
    >
      <View style={styles.buttons}>
        <Button
          size="compact"
          variant="secondary"
          label={t('modeChange.ignore')}
          disabled={!event}
          onPress={ignoreEvent}
          style={styles.button}
        />
        <Button
          size="compact"
          label={t('modeChange.relearn')}
          disabled={motor.status === 'repair'}
          onPress={onRelearn}
          style={styles.button}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
