// A tap is { x, y, landedAt, liftedAt }, with times from its events, which a slow frame does not stretch.
import { useState } from 'react';

export const DOUBLE_TAP_MS = 300;
const FINGERTIP = 32;

export const isWithinFingertip = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < FINGERTIP;

let lastTap = null;

/**
 * Gives `onPress`, less the second half of a double tap, which would reach whatever the first half brought under the
 * finger. The controls of one `group` stay where they are, so quick taps among them all count, unless one has only
 * just appeared. A press from a keyboard or a screen reader has no tap, and always counts.
 */
export function useOneAction(onPress, group) {
  const [tapBeforeMount] = useState(() => lastTap);
  return (tap) => {
    if (!tap || counts({ ...tap, group }, tapBeforeMount)) onPress(tap);
  };
}

function counts(tap, tapBeforeMount) {
  const isSecondHalf =
    lastTap && tap.landedAt - lastTap.liftedAt < DOUBLE_TAP_MS && isWithinFingertip(tap, lastTap);
  const wasThere = tap.group && tap.group === lastTap?.group && tapBeforeMount !== lastTap;
  if (isSecondHalf && !wasThere) return false;
  lastTap = tap;
  return true;
}
