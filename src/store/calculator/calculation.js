// The ways in which one calculation changes. Each gives a new one.
import { isLimitKey, solve } from '../../hydraulics';
import { newCalculation } from '../../services/records/calculation';
import { inputsOf, suppliedEntry, withEntry } from '../entry/entries';
import { memoryOf } from '../entry/memory';

/** The result goes, and the rows remember it. */
export const withoutResult = (calculation) =>
  calculation.result ? { ...calculation, result: null, previous: memoryOf(calculation) } : calculation;

export const withoutName = (calculation) => ({ ...calculation, record: null, unsentLabel: null });

/** Enters SI values that the app supplies, by field. */
export const withValues = (calculation, values) =>
  Object.entries(values).reduce(
    (changed, [key, value]) => withEntry(changed, key, suppliedEntry(changed, key, value)),
    calculation,
  );

/** Solves. An unused entry for a variable that now has a value is dropped, unless it still judges the pipe. */
export function calculated(calculation) {
  const inputs = inputsOf(calculation);
  const result = solve({ ...calculation, inputs });
  const isJudging = (entry) => entry.quantity === 'depthRatio' && 'sizedDepthRatio' in result.inputs;
  const isOutdone = (key, entry) => key in (result.outputs ?? {}) && !(entry.quantity in result.inputs);
  const entries = Object.entries(calculation.entries).flatMap(([key, entry]) => {
    if (isJudging(entry)) return [[key, { ...entry, hasSized: true }]];
    return isOutdone(key, entry) ? [] : [[key, entry]];
  });
  return { ...calculation, result, entries: Object.fromEntries(entries) };
}

const only = (byKey, isKept) => Object.fromEntries(Object.entries(byKey).filter(([key]) => isKept(key)));

/** Keeps the unknown, the choices and the limits. */
export function cleared(calculation) {
  const { structureType, solveFor, unitSystem, choices, entries, units } = calculation;
  const limits = { entries: only(entries, isLimitKey), units: only(units, isLimitKey) };
  return newCalculation({ structureType, solveFor, unitSystem, choices, ...limits });
}

/** Whether Clear would change what the rows show. */
export const hasRowsInUse = ({ entries, units }) =>
  Object.keys({ ...entries, ...units }).some((key) => !isLimitKey(key));

export const withoutLimits = (calculation) => ({
  ...calculation,
  entries: only(calculation.entries, (key) => !isLimitKey(key)),
});
