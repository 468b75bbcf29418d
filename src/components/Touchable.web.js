import { Pressable, StyleSheet } from 'react-native';
import { touchStyles } from '../styles/touch';

const styles = StyleSheet.create({ ...touchStyles, key: { touchAction: 'none' } });

/** web.css dims it while pressed. A style function would render it again on every hover, focus and press. */
export function Touchable({ style, isKey, ...props }) {
  // A browser makes a click from a touch late, and not at all when two thumbs overlap, which would drop a digit.
  function pressOnLift(event) {
    const { clientX, clientY } = event.changedTouches[0];
    if (!event.cancelable || !event.currentTarget.contains(document.elementFromPoint(clientX, clientY)))
      return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      onTouchEnd={isKey && !props.disabled ? pressOnLift : undefined}
      style={[styles.target, isKey && styles.key, style, props.disabled && styles.disabled]}
    />
  );
}
