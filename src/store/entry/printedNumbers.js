// Numbers as plans print them: 2 1/2, 1e-3, 24 in, 1'6", 1:200 and 3H:1V.
import { toSI, unitsOf } from '../../hydraulics';
import { isAmbiguous } from './numberText';

const DECIMAL = '(?:\\d+[.,]?\\d*|[.,]\\d+)(?:e[-+]?0?\\d)?';
const SIZE = `(?:\\d+[ -]\\d+/\\d+|${DECIMAL}(?:/${DECIMAL})?)`;

const WITH_SUFFIX = new RegExp(`^(-?${SIZE}) ?(.*?)\\.?$`);
const FEET_AND_INCHES = new RegExp(
  `^(-?)(${DECIMAL}) ?(?:'|ft\\.?|feet|foot)[ -]*(${SIZE}) ?("|in\\.?|inch|inches)?$`,
);
const RATIO = new RegExp(`^(${DECIMAL}) ?([hv]?) ?(?::|in) ?(${DECIMAL}) ?([hv]?)$`);

/** In lower case, with a word processor's marks as a keyboard's. */
const simplified = (text) =>
  text
    // The space keeps 2½ from becoming 21/2.
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/[’′]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

const decimalOf = (text) => (isAmbiguous(text) ? NaN : Number(text.replace(',', '.')));

function numberOf(text) {
  if (text.startsWith('-')) return -numberOf(text.slice(1));
  const [, whole = 0, fraction = text] = text.match(/^(\d+)[ -](\d+\/\d+)$/) ?? [];
  const [over, under = 1] = fraction.split('/').map(decimalOf);
  return Number(whole) + over / under;
}

/** The ways to spell a notation after a number, without spaces: "in", "inches", "%full". */
export function spellingsOf({ quantity, unit }) {
  const names = unit.isReciprocal ? [] : [unit.label, ...(unit.spellings ?? [])];
  return names
    .flatMap((name) => [name, name + (quantity.keyWords ?? '')])
    .map((spelling) => simplified(spelling).replace(/ /g, ''));
}

/** A number, bare or followed by one of the row's units. */
function withSuffix(text, held, notations) {
  const [, digits, suffix] = text.match(WITH_SUFFIX) ?? [];
  if (!digits || (!suffix && /\..*\.$/.test(text))) return undefined;
  const spelled = notations.filter((notation) => spellingsOf(notation).includes(suffix.replace(/ /g, '')));
  const notation = suffix ? (spelled.find(({ quantity }) => quantity === held.quantity) ?? spelled[0]) : held;
  const number = numberOf(digits);
  return (
    notation && {
      quantity: notation.quantity,
      value: toSI(number, notation.unit),
      digits,
      number,
      named: suffix ? notation : undefined,
    }
  );
}

function feetAndInches(text, held, notations) {
  const [, sign, feet, inches, mark] = text.match(FEET_AND_INCHES) ?? [];
  const { quantity } =
    [held, ...notations].find((notation) => notation.quantity.dimension === 'length') ?? {};
  if (!feet || !quantity) return undefined;
  const value = toSI(
    (sign ? -1 : 1) * (12 * decimalOf(feet) + numberOf(inches)),
    unitsOf(quantity, 'US').small,
  );
  return { quantity, value, isClosed: Boolean(mark) };
}

/** Unlabelled, a slope's rise comes first. A side slope's run does, but only "to 1" is sure to mean that. */
function ratio(text, held, notations) {
  const [, first, firstAxis, second, secondAxis] = text.match(RATIO) ?? [];
  const isSlope = ({ quantity }) => ['slope', 'sideSlope'].includes(quantity.dimension);
  const { quantity } = [held, ...notations].find(isSlope) ?? {};
  if (!first || !quantity || (firstAxis && firstAxis === secondAxis)) return undefined;
  const isSide = quantity.dimension === 'sideSlope';
  const [a, b] = [first, second].map(decimalOf);
  if (isSide && !firstAxis && !secondAxis && b !== 1) return { eitherWay: [first, second] };
  const isRunFirst = firstAxis === 'h' || secondAxis === 'v' || (isSide && !firstAxis && !secondAxis);
  return { quantity, value: isRunFirst === isSide ? a / b : b / a };
}

/**
 * Reads text in a row that holds the notation `held` and may take any of `notations`. Gives its { quantity, value }, with
 * the notation that it `named`, if it spells one, and its `number` and `digits` if it has just one. Text that it cannot
 * read has no value, and a ratio that could be meant `eitherWay` says so.
 */
export function readPrinted(text, held, notations) {
  const simple = simplified(text);
  const reading =
    ratio(simple, held, notations) ??
    feetAndInches(simple, held, notations) ??
    withSuffix(simple, held, notations);
  return Number.isFinite(reading?.value) ? reading : { eitherWay: reading?.eitherWay };
}

const ENDINGS = ['1', '/2', ':1', 'v', '1v', '1h', ':1v', ':1h', 'n 1', ' 1'];

/** Whether more keys could make it readable. */
export function couldBecomeReadable(text, held, notations) {
  const spellings = notations.flatMap(spellingsOf);
  const restsOfUnits = spellings.flatMap((spelling) =>
    [...spelling].map((_, index) => spelling.slice(index)),
  );
  return [...ENDINGS, ...restsOfUnits].some(
    (ending) => readPrinted(text + ending, held, notations).value !== undefined,
  );
}
