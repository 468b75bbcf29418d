// The ways in which one calculation changes. Each gives a new one.
import { planOf, solve, structureOf } from '../../hydraulics';
import { inputsOf, suppliedEntry, withEntry } from '../entry/entries';

export function newCalculation(structureType) {
  const { unknowns, choices } = structureOf(structureType);
  return {
    structureType,
    choices,
    solveFor: Object.keys(unknowns)[0],
    entries: {},
    result: null,
    // By variable, the last value that Calc gave it.
    answers: {},
    // The record that it was saved as, and the { name, notes } of a Save dialog that was dismissed.
    record: null,
    unsentLabel: null,
    // Whether the user has been Home since then, so that an edit starts the next job.
    isRevisited: false,
  };
}

/** What every edit does: the result goes, and so does a name left from an earlier visit. */
export const edited = (calculation) => ({
  ...calculation,
  result: null,
  ...(calculation.isRevisited && { record: null, unsentLabel: null, isRevisited: false }),
});

/** Enters SI values that the app supplies, by field. */
export const withValues = (calculation, values) =>
  Object.entries(values).reduce(
    (changed, [key, value]) => withEntry(changed, key, suppliedEntry(changed, key, value)),
    calculation,
  );

/** The variables that a result gave a value to. */
export const answersOf = (calculation) =>
  Object.fromEntries(
    planOf(calculation)
      .structure.variables.map(({ key }) => [key, calculation.result?.outputs?.[key]])
      .filter(([key, value]) => value !== undefined && !(key in calculation.result.inputs)),
  );

/** Solves. An unused entry for a variable that now has an answer is dropped, unless it `isKept`. */
export function calculated(calculation, isKept = () => false) {
  const result = solve({ ...calculation, inputs: inputsOf(calculation) });
  const answers = answersOf({ ...calculation, result });
  const entries = Object.entries(calculation.entries).filter(
    ([key, entry]) => !(key in answers) || entry.quantity in result.inputs || isKept(entry),
  );
  return {
    ...calculation,
    result,
    entries: Object.fromEntries(entries),
    answers: { ...calculation.answers, ...answers },
  };
}
