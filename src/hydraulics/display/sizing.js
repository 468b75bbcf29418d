// What a solved pipe diameter says beyond its number.
import { sizeJustMissed } from '../standardSizes.js';
import { formatBrief } from './numbers.js';

/** The depth that the pipe was sized for, which may be an entry left from another unknown. */
export function sizingBasis({ inputs: { depth, depthRatio }, outputs }, reader) {
  const basis =
    depth !== undefined
      ? `Sized for the ${reader.inWords({ key: 'depth', dimension: 'length' }, depth)} depth entered`
      : `Sized flowing ${depthRatio === 1 ? '' : `${formatBrief(depthRatio * 100)}% `}full`;
  return 'standardDiameter' in outputs ? basis : `${basis}. No standard size is this large`;
}

/** Changes to an output's reading that keep the solved pipe apart from the standard one. */
export function sizingRemarks(output, { unitSystem, result }, reader) {
  const { diameter } = result.outputs;
  if (output.key === 'fullFlow') return { second: `at ${reader.brief('length', diameter)}` };
  if (output.key !== 'standardDiameter') return {};
  const missed = sizeJustMissed(diameter, result.unitSystem);
  return {
    title: result.unitSystem === unitSystem ? output.label : `${output.label} (${result.unitSystem} list)`,
    second: missed ? `${reader.inWords(output, missed)} is just short` : '',
  };
}
