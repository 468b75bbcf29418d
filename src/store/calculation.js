// Questions about one calculation, and the one way to change its inputs.
import {
  findProblems,
  fromSI,
  inputsOf,
  roleOf,
  structureOf,
  toSI,
  unitsOf,
  usedValues,
  variableOf,
} from '../hydraulics';

export function newCalculation(structureType) {
  const [solveFor] = Object.keys(structureOf(structureType).unknowns);
  return { structureType, solveFor, inputs: {}, typedDigits: {}, result: null, record: null };
}

export const variableIn = ({ structureType }, key) => variableOf(structureOf(structureType), key);

export const valuesOf = ({ structureType, solveFor, unitSystem, inputs }) =>
  usedValues(structureOf(structureType), solveFor, unitSystem, inputs);

/** `changes` tries other values without storing them. */
export const problemsOf = (calculation, changes) =>
  findProblems(structureOf(calculation.structureType), calculation.solveFor, {
    ...valuesOf(calculation),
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

function forget(calculation, key) {
  delete calculation.inputs[key];
  delete calculation.typedDigits[key];
}

/** Sets or, with no value, empties an input of a draft, which drops its result. */
export function setInput(calculation, key, value, digits) {
  const { variables } = structureOf(calculation.structureType);
  const { inputs, typedDigits, unitSystem } = calculation;
  const others = variables.filter((variable) => variable.key !== key && variable.key in inputs);
  const unitsBefore = others.map((variable) => unitsIn(calculation, variable)[0]);

  calculation.result = null;
  forget(calculation, key);
  if (value !== undefined) inputs[key] = value;
  if (digits) typedDigits[key] = { unitSystem, digits };

  others.forEach((other, index) => {
    const [unit] = unitsIn(calculation, other);
    const isAlternative = other.replaces === key || variableIn(calculation, key).replaces === other.key;
    if (isAlternative && value !== undefined) forget(calculation, other.key);
    // An exponent changes its coefficient's unit, and the number on screen must stay as it was.
    else if (unit.size !== unitsBefore[index].size) {
      inputs[other.key] = toSI(fromSI(inputs[other.key], unitsBefore[index]), unit);
    }
  });
}
