import { Platform } from 'react-native';

function pointIn(view, x, y) {
  const { left, top, width } = view.getBoundingClientRect();
  const scale = width / view.offsetWidth;
  return { x: left + x * scale, y: top + y * scale };
}

/**
 * Where a finger landed, in the terms of getBoundingClientRect. That keeps a screen's old transform until a native
 * transition ends, so it cannot be compared with pageX and pageY, but a touch's location in its own target is true.
 * On Android only the first finger has one. Any other is placed as if the screen, the `currentTarget`, were at rest.
 */
export function landingPoint(touch, { target, currentTarget, nativeEvent: { touches, changedTouches } }) {
  const hasOwnTarget = (Platform.OS === 'android' ? touches : changedTouches).length === 1;
  return hasOwnTarget
    ? pointIn(target, touch.locationX, touch.locationY)
    : pointIn(currentTarget, touch.pageX, touch.pageY);
}
