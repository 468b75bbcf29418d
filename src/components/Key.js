import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../styles/tokens';
import { Button } from './Button';
import { KeyTouchable } from './Touchable';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  key: { flex: 1, paddingHorizontal: 0 },
  tall: { minHeight: size.key },
});

export const KeyRow = ({ children }) => <View style={styles.row}>{children}</View>;

export const KeyGap = () => <View style={styles.key} />;

/** A button in the dock that reports its `name`, or `heldName` for a long press. */
export const Key = memo(function Key({ name, heldName, onKey, tone = 'function', ...props }) {
  return (
    <Button
      testID={`key-${name}`}
      as={KeyTouchable}
      tone={tone}
      variant="title"
      style={[styles.key, tone !== 'quiet' && styles.tall]}
      onPress={() => onKey(name)}
      onLongPress={heldName ? () => onKey(heldName) : undefined}
      {...props}
    />
  );
});
