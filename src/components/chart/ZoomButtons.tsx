import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { IconButton } from '../IconButton';

interface ZoomButtonsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  canReset: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
  onReset: () => void;
}

export const ZOOM_BUTTONS_WIDTH = 3 * sizes.touchTarget + 2 * spacing.xs;

export function ZoomButtons(props: ZoomButtonsProps) {
  const { t } = useTranslation('charts');
  return (
    <View style={styles.buttons}>
      <IconButton
        variant="outlined"
        icon="minus"
        label={t('controls.zoomOut')}
        disabled={!props.canZoomOut}
        onPress={props.onZoomOut}
      />
      <IconButton
        variant="outlined"
        icon="plus"
        label={t('controls.zoomIn')}
        disabled={!props.canZoomIn}
        onPress={props.onZoomIn}
      />
      <IconButton
        variant="outlined"
        icon="fit-to-screen-outline"
        label={t('controls.reset')}
        disabled={!props.canReset}
        onPress={props.onReset}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.xs } });
