import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../interfaces/haptics';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const nativeHaptics: HapticsService = {
  playFeedback: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
