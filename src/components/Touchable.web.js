import { Pressable, StyleSheet } from 'react-native';
import { touchStyles } from '../styles/touch';

const styles = StyleSheet.create({ ...touchStyles, key: { touchAction: 'none' } });

/** web.css dims it while pressed. A style function would render it again on every hover, focus and press. */
export const Touchable = ({ style, ...props }) => (
  <Pressable role="button" {...props} style={[styles.target, style, props.disabled && styles.disabled]} />
);

/** A browser makes a click from a touch late, and not at all when two thumbs overlap, which would drop a digit. */
export function KeyTouchable({ style, ...props }) {
  function pressOnLift(event) {
    const { clientX, clientY } = event.changedTouches[0];
    if (!event.cancelable || !event.currentTarget.contains(document.elementFromPoint(clientX, clientY)))
      return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Touchable {...props} onTouchEnd={props.disabled ? undefined : pressOnLift} style={[styles.key, style]} />
  );
}
