const MOST_DIGITS = 12;
const MOST_CHARACTERS = 18;

const NUMBER = /^-?\d*[.,]?\d* ?$/;
// 1,200 is twelve hundred to some and 1.2 to others.
const AMBIGUOUS = /^-?[1-9]\d{0,2},\d{3} ?$/;

/** The text after one key: 'point', 'sign', 'backspace', 'clear', a digit, or any character from a keyboard. */
export function textAfterKey(text, key) {
  const sign = text.startsWith('-') ? '-' : '';
  const digits = text.slice(sign.length);
  if (key === 'clear') return '';
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'sign') return sign ? digits : `-${digits}`;
  if (text.length >= MOST_CHARACTERS) return text;
  if (key === 'point') return digits.endsWith('.') ? text : `${sign}${digits || '0'}.`;
  if (key === ',') return `${sign}${digits || '0'},`;
  // Dropping a stray character inside a number would join 3/4 into 34. Before one, it can do no harm.
  if (!/\d/.test(key)) return text || key === '-' ? text + key : text;
  if (digits.replace(/\D/g, '').length >= MOST_DIGITS) return text;
  return digits === '0' ? sign + key : text + key;
}

export const isAmbiguous = (text) => AMBIGUOUS.test(text);

export const isReadable = (text) => NUMBER.test(text) && !isAmbiguous(text);

/** Readable text as the field shows it, with a point for its decimal mark. */
export const asShown = (text) => (isReadable(text) ? text.replace(',', '.').trim() : text);

export const numberIn = (text) => (isReadable(text) && /\d/.test(text) ? Number(asShown(text)) : undefined);

/** For a number followed by a unit's name or the start of it, as in "24 in", "3in2" or "24i": { digits, isComplete }. */
export function spelledUnit(text, unit) {
  const [, digits, suffix] = text.toLowerCase().match(/^(-?[\d.,]* ?)(.*)$/);
  if (!suffix || numberIn(digits) === undefined) return undefined;
  const name = [unit.label.normalize('NFKC').toLowerCase(), unit.mark].find((spelling) =>
    spelling?.startsWith(suffix),
  );
  return name && { digits, isComplete: name === suffix };
}

const MORE_WHOLE_DIGITS = [0, 1, 2, 3, 4];

/** The spans of numbers that more digits could turn this text into, each as its two ends. */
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
