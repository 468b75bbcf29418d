// Questions about one calculation, and the ways to change it.
import {
  findProblems,
  fromSI,
  inputsOf,
  isAliasOpen,
  roleOf,
  structureOf,
  toSI,
  unitsOf,
  usedValues,
  variableOf,
} from '../hydraulics';

export const newCalculation = (structureType) => ({
  structureType,
  solveFor: Object.keys(structureOf(structureType).unknowns)[0],
  inputs: {},
  typedDigits: {},
  // By key, the value that was typed for an input's alias, which the input then follows.
  aliasValues: {},
  // By key, keyboard text that is no number. It keeps its field red until it is mended.
  unreadable: {},
  // { key, value } for the last answer, while its field shows an older entry in its place.
  passedOver: null,
  result: null,
  record: null,
});

export const variableIn = ({ structureType }, key) => variableOf(structureOf(structureType), key);

export const valuesOf = ({ structureType, solveFor, unitSystem, inputs }) =>
  usedValues(structureOf(structureType), solveFor, unitSystem, inputs);

/** `changes` tries other values without storing them. */
export const problemsOf = (calculation, changes) =>
  findProblems(structureOf(calculation.structureType), calculation.solveFor, {
    ...valuesOf(calculation),
    ...Object.fromEntries(Object.keys(calculation.unreadable).map((key) => [key, NaN])),
    ...changes,
  });

export const isReady = (calculation) => Object.keys(problemsOf(calculation)).length === 0;

export const editableKeys = ({ structureType, solveFor }) =>
  inputsOf(structureOf(structureType), solveFor).map(({ key }) => key);

export const isRequired = (calculation, key) =>
  roleOf(variableIn(calculation, key), calculation.solveFor) === 'required';

export const firstEmptyKey = (calculation) =>
  editableKeys(calculation).find(
    (key) => isRequired(calculation, key) && calculation.inputs[key] === undefined,
  ) ?? null;

export const unitsIn = (calculation, quantity) =>
  unitsOf(quantity, calculation.unitSystem, calculation.inputs);

/** Whether an input was typed as its alias, and so changes with `editedKey`. */
export const followsAlias = (calculation, key, editedKey) =>
  key in calculation.aliasValues && variableIn(calculation, key).alias?.needs.includes(editedKey);

function forget(calculation, key) {
  for (const part of ['inputs', 'typedDigits', 'aliasValues', 'unreadable']) delete calculation[part][key];
  if (calculation.passedOver?.key === key) calculation.passedOver = null;
}

export function setUnknown(calculation, solveFor) {
  const { solveFor: key, inputs, result } = calculation;
  if (solveFor === key) return;
  if (result?.status === 'solved' && key in inputs)
    calculation.passedOver = { key, value: result.outputs[key] };
  // An input cannot follow an unknown, so it keeps the number that it shows.
  for (const follower of Object.keys(calculation.aliasValues)) {
    if (followsAlias(calculation, follower, solveFor)) delete calculation.aliasValues[follower];
  }
  calculation.solveFor = solveFor;
  calculation.result = null;
}

/** Sets or, with no value, empties an input, which drops the result. The rest says how it was typed. */
export function setInput(calculation, key, { value, digits, aliasValue, unreadable }) {
  const { variables } = structureOf(calculation.structureType);
  const { inputs, typedDigits, aliasValues, unitSystem } = calculation;
  const others = variables.filter((variable) => variable.key !== key && variable.key in inputs);
  const unitsBefore = others.map((variable) => unitsIn(calculation, variable)[0]);

  calculation.result = null;
  forget(calculation, key);
  if (value !== undefined) inputs[key] = value;
  if (digits) typedDigits[key] = { unitSystem, digits };
  if (aliasValue !== undefined) aliasValues[key] = aliasValue;
  if (unreadable) calculation.unreadable[key] = unreadable;

  others.forEach((other, index) => {
    const [unit] = unitsIn(calculation, other);
    const isAlternative = other.replaces === key || variableIn(calculation, key).replaces === other.key;
    if (isAlternative && value !== undefined) forget(calculation, other.key);
    // An exponent changes its coefficient's unit, and the number on screen must stay as it was.
    else if (unit.size !== unitsBefore[index].size) {
      inputs[other.key] = toSI(fromSI(inputs[other.key], unitsBefore[index]), unit);
    } else if (followsAlias(calculation, other.key, key) && isAliasOpen(other.alias, inputs)) {
      inputs[other.key] = other.alias.to(aliasValues[other.key], inputs);
    }
  });
}
