import { useLayoutEffect } from 'react';
import { ScrollView } from 'react-native';
import { columnStyle } from './layout';

/** The browser can do this itself before it paints, where measuring would show the target a frame late. */
export function RevealingScroll({ targetRef, cause, children }) {
  useLayoutEffect(() => {
    targetRef?.current?.scrollIntoView({ block: 'nearest' });
  }, [targetRef, cause]);

  return <ScrollView contentContainerStyle={columnStyle}>{children}</ScrollView>;
}
