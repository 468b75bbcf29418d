import { useState } from 'react';
import { View } from 'react-native';
import { useThumbKey } from './useThumbKey';
import { useTouchStyles } from './useTouchStyles';

const ACTIVATE = [{ name: 'activate' }];

const FACE = { flexShrink: 1 };

export const KeyTray = View;

/**
 * Android drops every finger's events once the first finger's view is gone, so touches pass through a key and its face.
 * "box-only" on the tray would do that too, but it also keeps TalkBack's exploring finger from the keys.
 */
export function KeySurface({ style, onPress, disabled, children, ...props }) {
  const styles = useTouchStyles();
  const [isHeld, setIsHeld] = useState(false);
  function activate() {
    onPress();
  }

  return (
    <View
      ref={useThumbKey(onPress, setIsHeld)}
      pointerEvents="box-none"
      accessible
      role="button"
      aria-disabled={disabled}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={activate}
      onAccessibilityTap={activate}
      {...props}
      style={[styles.target, style, isHeld && styles.pressed, disabled && styles.disabled]}
    >
      <View pointerEvents="none" style={FACE}>
        {children}
      </View>
    </View>
  );
}
