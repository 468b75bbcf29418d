import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Has a screen reader say each new text. iOS has no live regions, and neither phone speaks an alert by itself. */
export function useAnnouncement(text) {
  useEffect(() => {
    // Unqueued, it competes with VoiceOver reading the button that was just pressed.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

export function LiveRegion({ announcement, children, ref }) {
  useAnnouncement(announcement);
  return (
    <View ref={ref} collapsable={false}>
      {children}
    </View>
  );
}
