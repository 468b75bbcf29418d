import { useLayoutEffect } from 'react';
import { ScrollView } from 'react-native';
import { useLayoutStyles } from '../base/layout';

export const RevealingScroll = (props) => (
  <ScrollView contentContainerStyle={useLayoutStyles().column} {...props} />
);

/** The browser can do this itself before it paints, where measuring would show the target a frame late. */
export function useReveal(targetRef, cause) {
  useLayoutEffect(() => {
    if (cause) targetRef.current.scrollIntoView({ block: 'nearest' });
  }, [targetRef, cause]);
}
