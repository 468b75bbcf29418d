// Digits as keys change them.
const MOST_DIGITS = 12;
export const MOST_CHARACTERS = 24;

const PLAIN = /^-?\d*[.,]?\d* ?$/;
// 1,200 is twelve hundred to some and 1.2 to others.
const AMBIGUOUS = /^-?[1-9]\d{0,2},\d{3} ?$/;

/** The text after one key: 'point', 'sign', 'backspace', 'clear', a digit, or any character from a keyboard. */
export function textAfterKey(text, key) {
  const sign = text.startsWith('-') ? '-' : '';
  const digits = text.slice(sign.length);
  if (key === 'clear') return '';
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'sign') return sign ? digits : `-${digits}`;
  if (text.length >= MOST_CHARACTERS || (key === ' ' && !text)) return text;
  if (key === 'point') return digits.endsWith('.') ? text : `${sign}${digits || '0'}.`;
  if (key === ',') return `${sign}${digits || '0'},`;
  if (!/\d/.test(key)) return text + key;
  if (digits.replace(/\D/g, '').length >= MOST_DIGITS) return text;
  return digits === '0' ? sign + key : text + key;
}

export const isAmbiguous = (text) => AMBIGUOUS.test(text);

/** Whether it is what the pad can type: digits, a decimal mark and a sign. */
export const isPlain = (text) => PLAIN.test(text) && !isAmbiguous(text);

/** Plain text as the field shows it, with a point for its decimal mark. */
export const asShown = (text) => (isPlain(text) ? text.replace(',', '.').trim() : text);

export const plainNumberIn = (text) => (isPlain(text) && /\d/.test(text) ? Number(asShown(text)) : undefined);

const MORE_WHOLE_DIGITS = [0, 1, 2, 3, 4];

/** The spans of numbers that more digits could turn plain text into, each as its two ends. */
export function spansWithinReach(text) {
  const digits = asShown(text);
  const nines = '9'.repeat(MOST_DIGITS);
  const endings = digits.includes('.')
    ? [['', nines]]
    : MORE_WHOLE_DIGITS.map((count) => ['0'.repeat(count), `${'9'.repeat(count)}.${nines}`]);
  return endings.map((ends) => ends.map((ending) => Number(digits + ending)));
}

/** "2.500" is edited as "2.5", so that backspace never removes a zero that only the display added. */
export const withoutPadding = (text) => text.replace(/\.0*$|(\.\d*?[1-9])0+$/, '$1');
