import { memo, useRef } from 'react';
import { Key } from './Key';

const LONGEST_TAP_MS = 1000;

/**
 * Acts as the finger lands, so the answer is drawn during the tap. Calc changes no entry, so a stray touch is harmless.
 * While another finger is down it is an ordinary key, since that finger's digit must come first.
 */
export const CalcKey = memo(function CalcKey({ isReady, onKey }) {
  const actedAt = useRef(0);

  function onTouchStart({ nativeEvent }) {
    const isEarly = isReady && nativeEvent.touches.length === 1;
    actedAt.current = isEarly ? Date.now() : 0;
    if (isEarly) onKey('calc');
  }

  function onPress() {
    if (Date.now() - actedAt.current > LONGEST_TAP_MS) onKey('calc');
  }

  return (
    <Key name="calc" isStacked label="Calc" tone="main" disabled={!isReady} {...{ onTouchStart, onPress }} />
  );
});
