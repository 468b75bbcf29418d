import { useEffect, useLayoutEffect } from 'react';

const PAD_KEYS = {
  '.': 'point',
  Backspace: 'backspace',
  Delete: 'clear',
  Enter: 'enter',
  Escape: 'hide',
  ArrowUp: 'up',
  ArrowDown: 'down',
  // On some layouts the feet and inches marks arrive as this.
  Dead: "'",
};

const FIELD = '[aria-current]';

/** Every character goes to the field, which says so if it cannot read it. */
const padKeyFor = ({ key }) => PAD_KEYS[key] ?? (key.length === 1 ? key : undefined);

/** The mark after "24 in" is punctuation, unless a digit follows and makes it the start of the next number. */
function withoutPunctuation(onKey) {
  let previous = '';
  let heldMark = null;
  return (key) => {
    if (heldMark && /^\d$/.test(key)) onKey(heldMark);
    heldMark = (key === 'point' || key === ',') && /^[a-z]$/i.test(previous) ? key : null;
    previous = key;
    if (!heldMark) onKey(key);
  };
}

/** A keyboard works the open pad. `onKey` gives whether a field has the focus afterwards. */
export function useDeviceKeys({ isActive, isPadOpen, hasFocusedField, onKey, onPaste }) {
  useEffect(() => {
    if (!isActive) return undefined;
    const type = withoutPunctuation(onKey);

    function isForPad(key, target) {
      if (hasFocusedField) return true;
      if (key !== 'enter') return isPadOpen && key !== ' ';
      // Enter has no other use on the page itself, on a choice that is already made, or on a field just left.
      return target.matches('body, [aria-checked=true]') || (isPadOpen && target.matches(FIELD));
    }

    function onKeyDown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.key === 'Tab' && hasFocusedField && onKey(event.shiftKey ? 'backTab' : 'tab'))
        event.preventDefault();
      const key = padKeyFor(event);
      if (!key || !isForPad(key, event.target)) return;
      event.preventDefault();
      event.stopPropagation();
      type(key);
    }

    // The browser's own Tab may come back into the fields.
    function onKeyUp({ key, target }) {
      if (key === 'Tab' && isPadOpen && !hasFocusedField && target.matches(FIELD)) target.click();
    }

    function paste(event) {
      if (!hasFocusedField) return;
      event.preventDefault();
      onPaste(event.clipboardData.getData('text/plain'));
    }

    const listening = new AbortController();
    window.addEventListener('keydown', onKeyDown, { capture: true, signal: listening.signal });
    window.addEventListener('keyup', onKeyUp, { signal: listening.signal });
    window.addEventListener('paste', paste, { signal: listening.signal });
    return () => listening.abort();
  }, [isActive, isPadOpen, hasFocusedField, onKey, onPaste]);
}

/** The page's focus follows the focused field, so that a screen reader speaks it and Tab goes on from it. */
export function useDeviceFocus(fieldRef, cause) {
  useLayoutEffect(() => {
    if (cause) fieldRef.current.focus({ preventScroll: true, focusVisible: false });
  }, [fieldRef, cause]);
}
