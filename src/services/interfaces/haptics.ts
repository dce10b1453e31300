export type HapticFeedback = 'success' | 'error' | 'selection';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}
