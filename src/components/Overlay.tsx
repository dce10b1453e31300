import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const BACKDROP_OPACITY = 0.6;

export interface OverlayVisibilityProps {
  isVisible: boolean;
  /** Called after the closing animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
}

interface OverlayProps extends OverlayVisibilityProps {
  position: 'center' | 'bottom';
  /** Called for a backdrop tap, Android back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal behaviour that `ConfirmDialog` and `BottomSheet` share. */
export function Overlay({ isVisible, position, onDismiss, onHidden, children }: OverlayProps) {
  const { colors } = useTheme();
  // Android's window dimensions exclude the system bars, which the backdrop must cover.
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const isSliding = position === 'bottom' && !isMotionReduced;

  // A dismissal during the closing animation would cancel the choice that started it.
  function dismissWhileVisible() {
    if (isVisible) onDismiss();
  }

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={dismissWhileVisible}
      onModalHide={onHidden}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={BACKDROP_OPACITY}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      // An iOS modal would otherwise rotate over a screen that is locked to portrait.
      supportedOrientations={[frame.width > frame.height ? 'landscape' : 'portrait']}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={dismissWhileVisible}
        style={[styles.container, styles[position], !isVisible && styles.closing]}
      >
        {/* This view covers the modal's own backdrop, so it receives the taps outside. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center' },
  // The buttons stay on screen during the closing animation, where a double tap would repeat.
  closing: { pointerEvents: 'none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
