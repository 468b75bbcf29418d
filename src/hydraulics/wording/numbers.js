const LEAST_SIGNIFICANT = 3;
const MOST_FIXED_PLACES = 100;

/** The decimal places that show this many significant digits. */
function placesFor(number, significant) {
  const exponent = Number(number.toExponential(significant - 1).split('e')[1]);
  return Math.max(significant - 1 - exponent, 0);
}

function fixed(number, places) {
  if (places <= MOST_FIXED_PLACES) return number.toFixed(places);
  const [mantissa, exponent] = number.toExponential(LEAST_SIGNIFICANT - 1).split('e');
  return `0.${'0'.repeat(-exponent - 1)}${mantissa.replace('.', '')}`;
}

function withoutZerosPast(text, places) {
  const [whole, fraction = ''] = text.split('.');
  const kept = fraction.slice(0, places) + fraction.slice(places).replace(/0+$/, '');
  return kept ? `${whole}.${kept}` : whole;
}

const isSame = (text, number) => Math.abs(Number(text) - number) <= Math.abs(number) * 1e-12;

/**
 * `decimals` places, and more where `significant` digits need them, without added zeros: 2.000, 0.0004, 0.00123.
 * `typedDigits` significant digits always show, zeros included.
 */
export function formatNumber(number, decimals, { significant = LEAST_SIGNIFICANT, typedDigits } = {}) {
  if (number === 0) return number.toFixed(decimals);
  const kept = Math.max(decimals, typedDigits ? placesFor(number, typedDigits) : 0);
  return withoutZerosPast(fixed(number, Math.max(kept, placesFor(number, significant))), kept);
}

/** A percentage of a whole: 64.6. */
export const formatShare = (percent) => formatNumber(percent, 1, { significant: 1 });

/** As precise as `formatNumber`, but an exact value has no padding: 24, 457.2, 47.437. */
export function formatUnpadded(number, decimals) {
  const text = formatNumber(number, decimals);
  return isSame(text, number) ? withoutZerosPast(text, 0) : text;
}

/** For second readings and sentences: 24, 21.5, 5077. Zeros stay on a rounded value, so 24.0 is not exactly 24. */
export function formatBrief(number, significant = LEAST_SIGNIFICANT) {
  if (number === 0) return '0';
  const text = fixed(number, placesFor(number, Math.max(significant, LEAST_SIGNIFICANT)));
  return isSame(text, number) ? withoutZerosPast(text, 0) : text;
}

/** A limit rounded toward the allowed side, so that typing what the message says is accepted. */
export function formatLimit(number, decimals, limitSide, significant = LEAST_SIGNIFICANT) {
  if (number === 0) return '0';
  const places = Math.max(decimals, placesFor(number, significant));
  const nearest = fixed(number, places);
  if (isSame(nearest, number)) return withoutZerosPast(nearest, 0);
  const inward = limitSide === 'most' ? -1 : 1;
  const isInside = (Number(nearest) - number) * inward > 0;
  return isInside ? nearest : fixed(Number(nearest) + inward * 10 ** -places, places);
}

/** The significant digits in typed text: 2 in "0.013", 4 in "2.500". */
export const countDigits = (text) => text.replace(/\D/g, '').replace(/^0+/, '').length;
