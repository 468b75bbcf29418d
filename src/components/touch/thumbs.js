// Two thumbs overlap. React Native gives a touch to one Pressable at a time, Android sends every finger's events to
// the first finger's view, and a browser makes no click at all. So the pad's keys are found by where fingers land.
import { createContext } from 'react';
import { landingPoint } from './landingPoint';

const SLOP = { landing: 2, lifting: 16 };

const holds = ({ left, right, top, bottom }, { x, y }, slop) =>
  x >= left - slop && x <= right + slop && y >= top - slop && y <= bottom + slop;

/** By how far the finger has moved, since the screen may have moved too. */
function isStillOnKey({ bounds, point, tap }, { pageX, pageY }) {
  return holds(bounds, { x: point.x + pageX - tap.x, y: point.y + pageY - tap.y }, SLOP.lifting);
}

/** `handlers` go on a view around the whole screen. `add` takes a key: { bounds(), press(tap), showHeld(isHeld) }. */
export function trackThumbs() {
  const keys = new Set();
  // By finger, in the order of landing: { key, bounds, point, tap, hasActed }.
  const fingers = new Map();

  function land(touch, landedAt, event) {
    const point = landingPoint(touch, event);
    const key = [...keys].find((candidate) => holds(candidate.bounds(), point, SLOP.landing));
    fingers.delete(touch.identifier);
    if (!key) return;
    const tap = { x: touch.pageX, y: touch.pageY, landedAt };
    fingers.set(touch.identifier, { key, bounds: key.bounds(), point, tap });
    key.showHeld?.(true);
  }

  function forget({ identifier }) {
    fingers.get(identifier)?.key.showHeld?.(false);
    fingers.delete(identifier);
  }

  /** Thumbs may lift in either order, and keys must act in the order in which they were hit. */
  function actUpTo(last, liftedAt) {
    for (const finger of fingers.values()) {
      // One that is still down may only be resting, so it is never a long press.
      if (!finger.hasActed)
        finger.key.press({ ...finger.tap, liftedAt: finger === last ? liftedAt : finger.tap.landedAt });
      finger.hasActed = true;
      if (finger === last) break;
    }
  }

  function lift(touch, liftedAt, event) {
    const finger = fingers.get(touch.identifier);
    if (!finger) return;
    // A browser would follow the touch with a click.
    if (event.cancelable) event.preventDefault();
    if (isStillOnKey(finger, touch)) actUpTo(finger, liftedAt);
    forget(touch);
  }

  const forEachTouch = (handle) => (event) => {
    const { changedTouches, timestamp = event.timeStamp } = event.nativeEvent;
    Array.from(changedTouches).forEach((touch) => handle(touch, timestamp, event));
  };

  return {
    handlers: {
      onTouchStart: forEachTouch(land),
      onTouchEnd: forEachTouch(lift),
      onTouchCancel: forEachTouch(forget),
    },
    add(key) {
      keys.add(key);
      return () => {
        keys.delete(key);
        for (const [identifier, finger] of fingers) if (finger.key === key) fingers.delete(identifier);
      };
    },
  };
}

export const Thumbs = createContext(null);
