// A plan is one calculation's fixed facts, worked out once: the structure under its choice, the unknown, and a
// field for each row. A field is { key, variable, role, quantities }: the variable first, then its stand-ins.
import { variableOf } from '../quantities/variables.js';
import { structureOf } from '../structures/index.js';

/** 'result', 'required' or 'optional', or undefined when the calculation does not ask for the variable. */
function roleOf(variable, solveFor) {
  if (variable.key === solveFor) return 'result';
  if (variable.notFor === solveFor || (variable.onlyFor && variable.onlyFor !== solveFor)) return undefined;
  return variable.optional === true || variable.optional === solveFor ? 'optional' : 'required';
}

function createPlan(structure, solveFor) {
  const usable = structure.standIns.filter(
    (standIn) => standIn.standsFor !== solveFor && roleOf(standIn, solveFor),
  );
  const fields = structure.variables
    .filter((variable) => roleOf(variable, solveFor))
    .map((variable) => ({
      key: variable.key,
      variable,
      role: roleOf(variable, solveFor),
      quantities: [variable, ...usable.filter(({ standsFor }) => standsFor === variable.key)],
    }));
  return {
    structure,
    solveFor,
    unknown: variableOf(structure, solveFor),
    fields,
    inputFields: fields.filter(({ role }) => role !== 'result'),
    standIns: usable,
  };
}

const PLANS = new Map();

/** The plan for { structureType, choices, solveFor }, or undefined if there is no such calculation. */
export function planOf({ structureType, choices, solveFor }) {
  const structure = structureOf(structureType, choices);
  if (structure && !PLANS.has(structure)) {
    const unknowns = Object.keys(structure.unknowns);
    PLANS.set(structure, new Map(unknowns.map((key) => [key, createPlan(structure, key)])));
  }
  return PLANS.get(structure)?.get(solveFor);
}

/** The quantities that have a value in `inputs`, in the order of their rows. */
export function quantitiesGiven({ inputFields }, inputs) {
  return inputFields.flatMap(({ quantities }) => quantities.find(({ key }) => key in inputs) ?? []);
}
