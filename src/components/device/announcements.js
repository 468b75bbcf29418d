import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Has a screen reader say each new text. iOS has no live regions, and neither phone speaks an alert by itself. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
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
