import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SensorDrawing } from '../../../components/drawings/SensorDrawing';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { useDrawingWidth } from '../useDrawingWidth';
import { useIsShortScreen } from '../useIsShortScreen';

interface CameraNoticeProps {
  access: 'notAsked' | 'refused' | 'unavailable';
  minHeight: number;
  onRequestAccess: () => void;
}

/** Takes the viewfinder's space while the camera cannot be used. */
export function CameraNotice({ access, minHeight, onRequestAccess }: CameraNoticeProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const { permissions } = useServices();
  const hasRoomForDrawing = !useIsShortScreen() || access === 'unavailable';
  const drawingWidth = useDrawingWidth('small');

  return (
    <Card style={[styles.card, { minHeight }]}>
      {hasRoomForDrawing && <SensorDrawing highlight="label" width={drawingWidth} />}
      <View>
        <Text variant="button" align="center" role="heading">
          {t(`scan.camera.${access}.title`)}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t(`scan.camera.${access}.message`)}
        </Text>
      </View>
      {access === 'notAsked' && (
        <Button label={t('scan.camera.allow')} icon="camera-outline" onPress={onRequestAccess} />
      )}
      {access === 'refused' && (
        <Button
          label={t('common:actions.openSettings')}
          variant="secondary"
          icon="cog-outline"
          onPress={() => permissions.openSettings('app')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'center', gap: spacing.md } });
