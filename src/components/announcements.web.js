import { View } from 'react-native';

/** A browser speaks alerts and live regions by itself. */
export function useAnnouncement() {}

export const LiveRegion = ({ children }) => <View aria-live="polite">{children}</View>;
