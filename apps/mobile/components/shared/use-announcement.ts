import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say a new message. In a browser, the element's role does that. */
export function useAnnouncement(message: string | null | undefined): void {
  const screen = use(NavigationContext);
  useEffect(() => {
    // Tabs and covered screens stay mounted, and their news is not on display.
    if (!message || Platform.OS === 'web' || screen?.isFocused() === false) return;
    // Unless it is queued, VoiceOver cuts one message off with the next.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, screen]);
}
