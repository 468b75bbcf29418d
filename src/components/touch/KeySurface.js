import { useState } from 'react';
import { View } from 'react-native';
import { useThumbKey } from './useThumbKey';
import { useTouchStyles } from './useTouchStyles';

const ACTIVATE = [{ name: 'activate' }];

/** Android drops every finger's events once the first finger's view is gone, so no key is itself a touch's target. */
export const KeyTray = (props) => <View {...props} pointerEvents="box-only" />;

export function KeySurface({ style, onPress, disabled, ...props }) {
  const styles = useTouchStyles();
  const [isHeld, setIsHeld] = useState(false);
  function activate() {
    onPress();
  }

  return (
    <View
      ref={useThumbKey(onPress, setIsHeld)}
      accessible
      role="button"
      aria-disabled={disabled}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={activate}
      onAccessibilityTap={activate}
      {...props}
      style={[styles.target, style, isHeld && styles.pressed, disabled && styles.disabled]}
    />
  );
}
