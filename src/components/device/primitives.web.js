// react-native-web's View and Text each run a dozen hooks and make a paint layer, for layout events, responders and
// stacking that these components never use. Its createElement gives the same styles and accessibility without them.
// Calc takes 20% less time for it, and a key the same: 97 ms against 121, as medians of 20 turns with the CPU slowed 4×.
/* eslint no-unused-vars: ["error", { "ignoreRestSiblings": true }] */
import { StyleSheet, unstable_createElement as createElement } from 'react-native';

const styles = StyleSheet.create({
  view: { display: 'flex', flexDirection: 'column', flexShrink: 0, minHeight: 0 },
  text: { flexShrink: 0, whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  clamped: { display: '-webkit-box', overflow: 'hidden', WebkitBoxOrient: 'vertical' },
});

export const View = ({ style, accessible, collapsable, ...props }) =>
  createElement('div', { ...props, style: [styles.view, style] });

export function UnstyledText({ style, numberOfLines, selectable, maxFontSizeMultiplier, ...props }) {
  const clamp = numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }];
  return createElement('span', { ...props, style: [styles.text, clamp, style] });
}

/** In a browser, gesture-handler needs no root, and its index would bring the whole library into the first load. */
export const RootView = View;
