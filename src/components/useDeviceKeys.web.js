import { useEffect } from 'react';

const PAD_KEYS = {
  '.': 'point',
  ',': 'point',
  Backspace: 'backspace',
  Delete: 'clear',
  Tab: 'next',
  Enter: 'enter',
  Escape: 'hide',
  ArrowUp: 'up',
  ArrowDown: 'down',
  u: 'unit',
  d: 'alias',
};

function padKeyFor({ key, shiftKey }, unitLabel) {
  if (/^\d$/.test(key)) return key;
  if (key === 'Tab' && shiftKey) return 'previous';
  return key === unitLabel ? 'unit' : PAD_KEYS[key];
}

/** A keyboard works the open pad. With the pad closed, the browser's own keys apply. */
export function useDeviceKeys({ isActive, isPadOpen, unitLabel, onKey }) {
  useEffect(() => {
    if (!isActive) return undefined;
    function onKeyDown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const key = padKeyFor(event, unitLabel);
      // Enter has no other use on the page itself, or on a choice that is already made.
      const isIdleEnter = key === 'enter' && event.target.matches('body, [aria-checked=true]');
      if (!key || !(isPadOpen || isIdleEnter)) return;
      // The button that was last clicked still has the browser's focus, and must not take the key as well.
      event.preventDefault();
      event.stopPropagation();
      if (key === 'enter') document.activeElement.blur();
      onKey(key);
    }
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [isActive, isPadOpen, unitLabel, onKey]);
}
