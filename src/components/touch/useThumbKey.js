import { useContext, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Thumbs } from './thumbs';
import { useOneAction } from './useOneAction';

export const PAD_GROUP = 'pad';

/**
 * A ref that makes a view one of the pad's keys. A disabled key is pressed too, since the other thumb's digit may be
 * about to turn it on; the store ignores a key that has nothing to do.
 */
export function useThumbKey(onPress, showHeld) {
  const thumbs = useContext(Thumbs);
  const ref = useRef(null);
  const press = useEffectEvent(useOneAction(onPress, PAD_GROUP));
  useLayoutEffect(
    () =>
      thumbs.add({ bounds: () => ref.current.getBoundingClientRect(), press: (tap) => press(tap), showHeld }),
    [thumbs, showHeld],
  );
  return ref;
}
