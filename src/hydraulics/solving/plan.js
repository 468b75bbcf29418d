// A plan is one calculation's fixed facts: the structure under its choices, the unknown, and a field for each input and
// for the answer. A field is { key, variable, role, quantities }: the variable first, then its stand-ins.
//
// Each plan is made once and keeps its identity, as do its structure, fields and quantities. Selectors and components
// rely on that: they compare them with ===.
import { variableOf } from '../quantities/variables.js';
import { structureOf } from '../structures/index.js';
import { criteriaFor } from './judge.js';
import { checklistFor } from './validation.js';

/** 'result', 'required' or 'optional', or undefined when the calculation does not ask for the variable. */
function roleOf(variable, solveFor) {
  if (variable.key === solveFor) return 'result';
  if (variable.notFor === solveFor || variable.onlyFor?.includes(solveFor) === false) return undefined;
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
  const inputFields = fields.filter(({ role }) => role !== 'result');
  const isAlwaysGiven = ({ key }) =>
    fields.some((field) => field.key === key && field.role !== 'result' && field.quantities.length === 1);
  return {
    structure,
    solveFor,
    unknown: variableOf(structure, solveFor),
    isSizing: structure.sizes?.key === solveFor,
    fields,
    inputFields,
    checklist: checklistFor(inputFields),
    criteria: criteriaFor(structure.limits),
    standIns: usable,
    // The variables that solving may give a value to.
    derivedKeys: structure.variables.filter((variable) => !isAlwaysGiven(variable)).map(({ key }) => key),
  };
}

const PLANS = new Map();

export function planFor(structure, solveFor) {
  if (!PLANS.has(structure)) {
    const unknowns = Object.keys(structure.unknowns);
    PLANS.set(structure, new Map(unknowns.map((key) => [key, createPlan(structure, key)])));
  }
  return PLANS.get(structure).get(solveFor);
}

/** The plan for { structureType, choices, solveFor }, or undefined if there is no such calculation. */
export function planOf({ structureType, choices, solveFor }) {
  const structure = structureOf(structureType, choices);
  return structure && planFor(structure, solveFor);
}

/** The quantities that have a value in `inputs`, in the order of their rows. */
export function quantitiesGiven({ inputFields }, inputs) {
  const given = new Map();
  for (const { quantities } of inputFields) {
    const quantity = quantities.find(({ key }) => key in inputs && !given.has(key));
    if (quantity) given.set(quantity.key, quantity);
  }
  return [...given.values()];
}
