// The tests' own conversions, kept apart from the app's so that each checks the other.
export const FT = 0.3048;
export const CFS = FT ** 3;

const LENGTHS = [
  ...['depth', 'diameter', 'height', 'freeboard', 'width', 'spread', 'gutterWidth', 'length', 'head', 'span'],
  ...[
    'rise',
    'wettedPerimeter',
    'hydraulicRadius',
    'topWidth',
    'criticalDepth',
    'standardDiameter',
    'velocity',
  ],
];

/** One US unit of a variable, in SI. */
export function usUnit(structureType, key, { exponent = 1.5 }) {
  if (key === 'flow' || key === 'fullFlow') return CFS;
  if (key === 'area') return FT ** 2;
  if (key === 'coefficient' && ['weirRect', 'weirGeneric'].includes(structureType))
    return FT ** (2 - exponent);
  return LENGTHS.includes(key) ? FT : 1;
}

const scaled = (values, scale) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, scale(value, key)]));

export const usToSI = (structureType, values) =>
  scaled(values, (value, key) => value * usUnit(structureType, key, values));

export const siToUS = (structureType, values, context = values) =>
  scaled(values, (value, key) => value / usUnit(structureType, key, context));
