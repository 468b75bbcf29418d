import { Pressable, StyleSheet } from 'react-native';
import { touchStyles } from '../styles/touch';

const styles = StyleSheet.create({ ...touchStyles, key: { touchAction: 'none' } });

/** web.css dims it while pressed. A style function would render it again on every hover, focus and press. */
export const Touchable = ({ style, ...props }) => (
  <Pressable role="button" {...props} style={[styles.target, style, props.disabled && styles.disabled]} />
);

// The key under a finger that has not yet acted: { element, press }.
let held = null;

/**
 * A browser makes a click from a touch late, and not at all when two thumbs overlap, which would drop a digit.
 * So a key acts when its finger lifts, or when another lands on a key.
 */
export function KeyTouchable({ style, onTouchStart, ...props }) {
  function hold(event) {
    const element = event.currentTarget;
    if (event.touches.length > 1 && held?.element !== element) held?.press?.();
    held = { element, press: props.disabled ? undefined : props.onPress };
    onTouchStart?.(event);
  }

  function lift(event) {
    const element = event.currentTarget;
    const isHeld = held?.element === element;
    if (isHeld) held = null;
    if (!event.cancelable) return;
    event.preventDefault();
    const { clientX, clientY } = event.changedTouches[0];
    if (isHeld && !props.disabled && element.contains(document.elementFromPoint(clientX, clientY)))
      props.onPress();
  }

  return (
    <Touchable
      {...props}
      onTouchStart={hold}
      onTouchEnd={lift}
      onTouchCancel={() => (held = null)}
      style={[styles.key, style]}
    />
  );
}
