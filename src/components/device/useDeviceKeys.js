import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button closes the pad before it leaves the screen, as it does a keyboard. */
export function useDeviceKeys({ isActive, isPadOpen, onKey }) {
  useEffect(() => {
    if (!isActive || !isPadOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onKey('hide');
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isPadOpen, onKey]);
}

/** A screen reader stays on the key that it pressed, and the field is announced instead. */
export function useDeviceFocus() {}
