import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../styles/tokens';
import { Button, evenShare } from './Button';
import { KeyTouchable } from './Touchable';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  key: { minHeight: size.key, paddingHorizontal: 0 },
});

export const KeyRow = ({ children }) => <View style={styles.row}>{children}</View>;

export const KeyGap = () => <View style={evenShare} />;

/** A button in the dock that reports its `name`, or `heldName` for a long press. One in a column `isStacked`. */
export const Key = memo(function Key({ name, heldName, isStacked, onKey, tone = 'function', ...props }) {
  return (
    <Button
      testID={`key-${name}`}
      as={KeyTouchable}
      tone={tone}
      variant="title"
      style={[styles.key, !isStacked && evenShare]}
      onPress={() => onKey(name)}
      onLongPress={heldName ? () => onKey(heldName) : undefined}
      {...props}
    />
  );
});
