// The tests' own conversions, kept apart from the app's so that each checks the other.
export const FT = 0.3048;
export const CFS = FT ** 3;
const PSF = 47.88025898;

const IN_FEET = [
  ...['depth', 'diameter', 'height', 'freeboard', 'width', 'spread', 'gutterWidth', 'length', 'head', 'span'],
  ...['rise', 'depression', 'wettedPerimeter', 'hydraulicRadius', 'topWidth', 'criticalDepth', 'velocity'],
  ...['standardDiameter', 'velocityHead', 'specificEnergy', 'fullVelocity', 'depthWithFreeboard'],
  ...['tailwater', 'crown', 'breadth', 'crestHeight', 'minDiameter', 'minFreeboard', 'maxSpread', 'maxDepth'],
  ...['minFullVelocity', 'minVelocity', 'maxVelocity'],
];

/** One US unit of a variable, in SI. */
export function usUnit(structureType, key, { exponent = 1.5 }) {
  if (['flow', 'fullFlow', 'precastFullFlow', 'pavementFlow'].includes(key)) return CFS;
  if (['shear', 'maxShear', 'allowedShear'].includes(key)) return PSF;
  if (key === 'area') return FT ** 2;
  if (key === 'coefficient' && ['weirRect', 'weirGeneric'].includes(structureType))
    return FT ** (2 - exponent);
  return IN_FEET.includes(key) ? FT : 1;
}

const scaled = (values, scale) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, scale(value, key)]),
  );

export const usToSI = (structureType, values) =>
  scaled(values, (value, key) => value * usUnit(structureType, key, values));

export const siToUS = (structureType, values, context = values) =>
  scaled(values, (value, key) => value / usUnit(structureType, key, context));
