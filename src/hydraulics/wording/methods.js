// How a structure is calculated, for Info and the report.
import { CONSTANTS, CONSTANTS_IN_SI } from '../quantities/constants.js';
import { planOf } from '../solving/plan.js';
import { solvedValues } from '../solving/results.js';
import { withUnit } from './readings.js';

export const UNIT_SYSTEM_NAMES = { US: 'US customary', SI: 'SI' };

export const fullNameOf = ({ name, qualifier }) => (qualifier ? `${name}, ${qualifier.toLowerCase()}` : name);

/** Every formula of a structure, each as { when, lines }. */
export function describeFormulas({ formulas, standIns }) {
  const relations = new Map(standIns.map(({ label, relation }) => [label, relation]));
  return [
    ...formulas.map((formula) => (formula.lines ? formula : { lines: [formula] })),
    ...[...relations].map(([label, relation]) => ({ when: `${label} given`, lines: [relation] })),
  ];
}

/** Just the lines that gave this result. A failure could have met any condition, so it has them all. */
export function formulasUsed(calculation) {
  const { solveFor, result } = calculation;
  const { structure, standIns } = planOf(calculation);
  const solved = { values: solvedValues(result), constants: CONSTANTS_IN_SI[result.unitSystem], solveFor };

  function linesOf(formula) {
    if (!formula.lines) return [formula];
    if (result.status !== 'solved') return [`${formula.when}: ${formula.lines.join(';  ')}`];
    return formula.applies(solved) ? formula.lines : [];
  }

  const relations = standIns.filter(({ key }) => key in result.inputs).map(({ relation }) => relation);
  return [...structure.formulas.flatMap(linesOf), ...new Set(relations)];
}

/** A structure's constants in one system, each as { name, text }: "k = 1.486". */
export const describeConstants = (structure, unitSystem) =>
  structure.constants.map((key) => {
    const { name, symbol, unitLabel, [unitSystem]: value } = CONSTANTS[key];
    return { name, text: withUnit(`${symbol} = ${value}`, unitLabel?.[unitSystem]) };
  });
