import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, size } from '../styles/tokens';

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
