import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { opacity, radius, sizes, spacing } from '../../../theme/metrics';
import { useIsShortScreen } from '../useIsShortScreen';
import { CameraNotice } from './CameraNotice';
import { ScanFrame } from './ScanFrame';
import { useCameraAccess } from './useCameraAccess';

const WINDOW_HEIGHT_RATIO = 0.35;
const COMPACT_HEIGHT = 180;
const FRAME_HEIGHT_RATIO = 0.66;

interface ViewfinderProps {
  /** Makes room for an error under the serial field. */
  isCompact: boolean;
  /** Shown over the picture, where the user is looking. */
  notice: string | undefined;
  onScan: (qrValue: string) => void;
}

export function Viewfinder({ isCompact, notice, onScan }: ViewfinderProps) {
  const { t } = useTranslation('wizard');
  const styles = useStyles();
  const { QrScanner } = useServices();
  const { access, isForeground, requestAccess, markUnavailable } = useCameraAccess();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const regularHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const height = useIsShortScreen() || isCompact ? COMPACT_HEIGHT : regularHeight;
  useAnnouncement(notice);

  if (access === 'checking') {
    return <View style={{ height }} />;
  }
  if (access !== 'granted') {
    return <CameraNotice access={access} minHeight={height} onRequestAccess={requestAccess} />;
  }
  return (
    <View style={[styles.viewfinder, { height }]}>
      <QrScanner
        isActive={isFocused && isForeground}
        isTorchOn={isTorchOn}
        onScan={onScan}
        onUnavailable={markUnavailable}
      />
      <View accessible role="img" aria-label={t('scan.viewfinder')} style={styles.frame}>
        <ScanFrame size={height * FRAME_HEIGHT_RATIO} />
      </View>
      {notice ? (
        <View style={styles.notice}>
          <Text variant="label" align="center">
            {notice}
          </Text>
        </View>
      ) : null}
      <Pressable
        role="button"
        aria-label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={({ pressed }) => [
          styles.torch,
          isTorchOn && styles.litTorch,
          pressed && styles.pressed,
        ]}
      >
        <Icon name="flashlight" color={isTorchOn ? 'header' : 'onHeader'} />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.scrim },
  frame: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  notice: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  torch: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.header,
  },
  litTorch: { backgroundColor: colors.onHeader },
  pressed: { opacity: opacity.pressed },
}));
