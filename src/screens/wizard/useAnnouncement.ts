import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` whenever it changes, because the wizard moves on without the user's touch. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
