import { useLayoutEffect } from 'react';
import { ScrollView } from 'react-native';
import { columnStyle } from './layout';

export const RevealingScroll = ({ children }) => (
  <ScrollView contentContainerStyle={columnStyle}>{children}</ScrollView>
);

/** The browser can do this itself before it paints, where measuring would show the target a frame late. */
export function useReveal({ targetRef, cause }) {
  useLayoutEffect(() => {
    targetRef?.current?.scrollIntoView({ block: 'nearest' });
  }, [targetRef, cause]);
}
