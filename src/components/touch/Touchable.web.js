import { useRef } from 'react';
import { View } from 'react-native';
import { isWithinFingertip, useOneAction } from './useOneAction';
import { useTouchStyles } from './useTouchStyles';

/** A button takes Enter and Space by itself. A radio does not. */
function clickOnKey(event) {
  if (event.key !== 'Enter' && event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/**
 * Acts on the browser's click, the last event of a touch, so that nothing is left to reach the next screen.
 * web.css dims it while pressed.
 */
export function Touchable({ style, group, onPress, disabled, role = 'button', ...props }) {
  const styles = useTouchStyles();
  const act = useOneAction(onPress, group);
  const landing = useRef(null);

  function land({ pageX, pageY, timeStamp }) {
    landing.current = { x: pageX, y: pageY, landedAt: timeStamp };
  }

  function click({ detail, pageX, pageY, timeStamp }) {
    const tap = detail > 0 && landing.current ? { ...landing.current, liftedAt: timeStamp } : undefined;
    landing.current = null;
    // A mouse also clicks at the end of a swipe.
    if (!tap || isWithinFingertip(tap, { x: pageX, y: pageY })) act(tap);
  }

  return (
    <View
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...props}
      onPointerDown={land}
      onClick={disabled ? undefined : click}
      onKeyDown={role === 'button' ? undefined : clickOnKey}
      style={[styles.target, style, disabled && styles.disabled]}
    />
  );
}
