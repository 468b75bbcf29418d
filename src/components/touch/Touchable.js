import { useRef } from 'react';
import { Pressable } from 'react-native';
import { useOneAction } from './useOneAction';
import { useTouchStyles } from './useTouchStyles';

/** Whatever can be tapped: large enough for a thumb, dimmed while pressed, and acting once as the finger lifts. */
export function Touchable({ style, group, onPress, ...props }) {
  const styles = useTouchStyles();
  const act = useOneAction(onPress, group);
  const landing = useRef(null);

  function land({ nativeEvent: { pageX, pageY, timestamp } }) {
    landing.current = { x: pageX, y: pageY, landedAt: timestamp };
  }

  function lift(event) {
    const liftedAt = event?.nativeEvent?.timestamp;
    act(liftedAt && landing.current ? { ...landing.current, liftedAt } : undefined);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={land}
      onPress={lift}
      style={({ pressed }) => [
        styles.target,
        style,
        props.disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    />
  );
}
