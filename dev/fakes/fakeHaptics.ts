import type { HapticFeedback, HapticsService } from '../../src/services/interfaces/haptics';

export interface FakeHaptics extends HapticsService {
  getPlayedFeedback(): HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playFeedback(feedback) {
      playedFeedback.push(feedback);
    },
    getPlayedFeedback: () => [...playedFeedback],
  };
}
