import { useRef } from 'react';
import { View } from '../device/primitives';
import { isWithinFingertip, useOneAction } from './useOneAction';
import { useTouchStyles } from './useTouchStyles';

/** A button takes Enter and Space by itself. A radio does not. */
function clickOnKey(event) {
  if (event.key !== 'Enter' && event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** web.css dims it while pressed. */
export function Touchable({ style, group, onPress, disabled, role = 'button', ...props }) {
  const styles = useTouchStyles();
  const act = useOneAction(onPress, group);
  const landing = useRef(null);

  function land({ pageX, pageY, timeStamp }) {
    landing.current = { x: pageX, y: pageY, landedAt: timeStamp };
  }

  /** A mouse also clicks at the end of a swipe, which is no tap. */
  function lift({ pageX, pageY }, liftedAt) {
    const tap = landing.current;
    landing.current = null;
    if (tap && isWithinFingertip(tap, { x: pageX, y: pageY })) act({ ...tap, liftedAt });
  }

  /** The click that would follow a touch comes a frame later, and could land on whatever the tap has brought up. */
  function touchEnd(event) {
    // A touch that scrolled, or that stopped a scroll, cannot be cancelled.
    if (!event.cancelable) return;
    event.preventDefault();
    lift(event.changedTouches[0], event.timeStamp);
  }

  const click = (event) => (event.detail > 0 && landing.current ? lift(event, event.timeStamp) : act());

  return (
    <View
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      onTouchEnd={disabled ? undefined : touchEnd}
      {...props}
      onPointerDown={land}
      onPointerCancel={() => (landing.current = null)}
      onClick={disabled ? undefined : click}
      onKeyDown={role === 'button' ? undefined : clickOnKey}
      style={[styles.target, style, disabled && styles.disabled]}
    />
  );
}
