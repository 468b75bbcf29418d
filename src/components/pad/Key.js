import { memo } from 'react';
import { Button } from '../base/Button';
import { View } from '../device/primitives';
import { themedStyles } from '../base/themedStyles';
import { KeySurface } from '../touch/KeySurface';

const LONG_PRESS_MS = 500;

export const useKeyStyles = themedStyles(({ size }) => ({
  row: { flexDirection: 'row', gap: size.gap, minHeight: size.touch },
  // A phone shares a row out on top of each minWidth, so a gap needs the same one as a key.
  key: { flex: 1, minWidth: size.touch, paddingHorizontal: 0 },
}));

export const KeyRow = ({ children }) => <View style={useKeyStyles().row}>{children}</View>;

export const KeyGap = () => <View style={useKeyStyles().key} />;

/** A key of the pad. It reports its `name`, or `heldName` after a long press. */
export const Key = memo(function Key({ name, heldName = name, onKey, tone = 'function', ...props }) {
  return (
    <Button
      testID={`key-${name}`}
      as={KeySurface}
      tone={tone}
      variant="title"
      // A keyboard has keys of its own for these, and Tab passes them by.
      tabIndex={-1}
      style={useKeyStyles().key}
      onPress={(tap) => onKey(tap?.liftedAt - tap?.landedAt > LONG_PRESS_MS ? heldName : name)}
      {...props}
    />
  );
});
