import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on phones when it appears. Browsers speak it through its element's role. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
