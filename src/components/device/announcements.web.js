import { View } from './primitives';

/** A browser speaks alerts and live regions by itself. */
export function useAnnouncement() {}

export const LiveRegion = ({ children, ref }) => (
  <View ref={ref} aria-live="polite">
    {children}
  </View>
);
