// Two thumbs overlap. React Native gives a touch to one Pressable at a time, Android sends every finger's events to
// the first finger's view, and a browser makes no click at all. So the pad's keys are found by where fingers land.
import { createContext } from 'react';

const SLOP = { landing: 2, lifting: 16 };

function holds(key, { pageX, pageY }, slop) {
  const { left, right, top, bottom } = key.bounds();
  return pageX >= left - slop && pageX <= right + slop && pageY >= top - slop && pageY <= bottom + slop;
}

/** `handlers` go on a view around the whole screen. `add` takes a key: { bounds(), press(tap), showHeld(isHeld) }. */
export function trackThumbs() {
  const keys = new Set();
  // By finger, in the order of landing: { key, tap, hasActed }.
  const fingers = new Map();

  function land(touch, landedAt) {
    const key = [...keys].find((candidate) => holds(candidate, touch, SLOP.landing));
    fingers.delete(touch.identifier);
    if (!key) return;
    fingers.set(touch.identifier, { key, tap: { x: touch.pageX, y: touch.pageY, landedAt } });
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
    if (holds(finger.key, touch, SLOP.lifting)) actUpTo(finger, liftedAt);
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
