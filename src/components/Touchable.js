import { Pressable } from 'react-native';
import { touchStyles } from '../styles/touch';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }) {
  const resting = [touchStyles.target, style, props.disabled && touchStyles.disabled];
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [resting, pressed && touchStyles.pressed]} />
  );
}

export const KeyTouchable = Touchable;
