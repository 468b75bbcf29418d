import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const RISE_MS = 800;

/** A fraction that runs from 0 to 1 whenever `cause` changes, or jumps there under reduced motion. */
export function useRise(cause) {
  const [rise, setRise] = useState({ cause, fraction: 0 });

  useEffect(() => {
    let isCurrent = true;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => setRise({ cause, fraction: value }));
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isCurrent) return;
      const timing = {
        toValue: 1,
        duration: RISE_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: false,
      };
      if (isReduced) progress.setValue(1);
      else Animated.timing(progress, timing).start();
    });
    return () => {
      isCurrent = false;
      progress.stopAnimation();
      progress.removeAllListeners();
    };
  }, [cause]);

  return rise.cause === cause ? rise.fraction : 0;
}
