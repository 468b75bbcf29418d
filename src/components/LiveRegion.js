import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Has a screen reader say what appears inside. iOS has no live regions, so it is given `announcement`. */
export function LiveRegion({ announcement, children }) {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return <View aria-live="polite">{children}</View>;
}
