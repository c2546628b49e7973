import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// VoiceOver cuts off what it is saying unless told to queue, so a toast would silence a result.
const announceMessage = Platform.select({
  ios: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  default: (message) => AccessibilityInfo.announceForAccessibility(message),
});

/** Has the screen reader speak `message` each time it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
