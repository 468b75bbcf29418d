import { memo, useRef } from 'react';
import { Button } from '../base/Button';
import { View } from '../device/primitives';
import { themedStyles } from '../base/themedStyles';
import { KeySurface } from '../touch/KeySurface';
import { DOUBLE_TAP_MS } from '../touch/useOneAction';

const LONG_PRESS_MS = 500;

export const useKeyStyles = themedStyles(({ size }) => ({
  row: { flexDirection: 'row', gap: size.gap, minHeight: size.touch },
  // A phone shares a row out on top of each minWidth, so a gap needs the same one as a key.
  key: { flex: 1, minWidth: size.touch, paddingHorizontal: 0 },
}));

export const KeyRow = ({ children }) => <View style={useKeyStyles().row}>{children}</View>;

export const KeyGap = () => <View style={useKeyStyles().key} />;

/** A key of the pad. It reports its `name`, or `heldName` after a long press, or `repeatName` for half of a double tap. */
export const Key = memo(function Key({
  name,
  heldName = name,
  repeatName = name,
  onKey,
  tone = 'function',
  ...props
}) {
  const lastLift = useRef(-Infinity);
  function press(tap) {
    const isRepeat = tap?.landedAt - lastLift.current < DOUBLE_TAP_MS;
    lastLift.current = tap?.liftedAt;
    if (tap?.liftedAt - tap?.landedAt > LONG_PRESS_MS) onKey(heldName);
    else onKey(isRepeat ? repeatName : name);
  }

  return (
    <Button
      testID={`key-${name}`}
      as={KeySurface}
      tone={tone}
      variant="title"
      // A keyboard has keys of its own for these, and Tab passes them by.
      tabIndex={-1}
      style={useKeyStyles().key}
      onPress={press}
      {...props}
    />
  );
});
