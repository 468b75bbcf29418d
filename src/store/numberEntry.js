const MOST_DIGITS = 12;

/** The text of a number after one key: a digit, 'point', 'sign', 'backspace' or 'clear'. */
export function textAfterKey(text, key) {
  const sign = text.startsWith('-') ? '-' : '';
  const digits = text.slice(sign.length);
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case 'sign':
      return sign ? digits : `-${digits}`;
    case 'point':
      return digits.includes('.') ? text : `${sign}${digits || '0'}.`;
    default:
      if (digits.replace('.', '').length >= MOST_DIGITS) return text;
      return digits === '0' ? sign + key : text + key;
  }
}

export const numberIn = (text) => (/\d/.test(text) ? Number(text) : undefined);

/** The number that a unit key may convert: one just typed, never an old value. */
export const justTyped = (entry) => (entry?.isTyped ? numberIn(entry.text) : undefined);

/** The largest number that more digits could turn this text into. */
export const furthestReach = (text) => Number(text + '9'.repeat(MOST_DIGITS));

/** "2.500" is edited as "2.5", so that backspace never removes a zero that only the display added. */
export const withoutPadding = (text) => text.replace(/\.0*$|(\.\d*?[1-9])0+$/, '$1');
