import { useEffect } from 'react';

const PAD_KEYS = {
  '.': 'point',
  Backspace: 'backspace',
  Delete: 'clear',
  Tab: 'next',
  Enter: 'enter',
  Escape: 'hide',
  ArrowUp: 'up',
  ArrowDown: 'down',
  // On some layouts the feet and inches marks arrive as this.
  Dead: "'",
};

/** Every character goes to the field, which says so if it cannot read it. */
function padKeyFor({ key, shiftKey }) {
  if (key === 'Tab' && shiftKey) return 'previous';
  return PAD_KEYS[key] ?? (key.length === 1 ? key : undefined);
}

/** A keyboard works the open pad. With the pad closed, the browser's own keys apply. */
export function useDeviceKeys({ isActive, isPadOpen, onKey }) {
  useEffect(() => {
    if (!isActive) return undefined;
    function onKeyDown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const key = padKeyFor(event);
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
  }, [isActive, isPadOpen, onKey]);
}
