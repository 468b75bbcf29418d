import { createSelector } from '@reduxjs/toolkit';
import { createReader, isAliasOpen, resultReader, roleOf, solvedValues, structureOf } from '../hydraulics';
import { isReady, unitsIn, valuesOf, variableIn } from './calculation';
import { passedOverMessage, problemMessage, problemsToShow } from './fieldMessages';
import { asShown, justTyped } from './numberEntry';
import { selectDecimals } from './settingsSlice';

export const selectCalculation = ({ calculator }) => calculator.calculations[calculator.place];
const selectFocusKey = (state) => state.calculator.focusKey;
export const selectCanUndoClear = (state) => state.calculator.beforeClear !== null;
const selectEntry = (state) => state.calculator.entry;

export const selectIsReady = createSelector([selectCalculation], isReady);

export const selectHasEntries = createSelector([selectCalculation], (calculation) =>
  Object.keys(valuesOf(calculation)).some((key) => key in calculation.inputs),
);

/** One row for each variable that the calculation shows: its reading, role and message. */
export const selectFields = createSelector(
  [selectCalculation, selectFocusKey, selectEntry, selectDecimals],
  (calculation, focusKey, entry, decimals) => {
    const { solveFor, inputs, unreadable, result } = calculation;
    const structure = structureOf(calculation.structureType);
    const isSolved = result?.status === 'solved';
    const used = isSolved ? result.inputs : valuesOf(calculation);
    const values = isSolved ? solvedValues(result) : used;
    const reader = isSolved
      ? resultReader(calculation, decimals)
      : createReader({ ...calculation, decimals, values });
    const problems = problemsToShow(calculation, focusKey, entry);

    function fieldFor(variable) {
      const { key } = variable;
      const isFocused = key === focusKey;
      const isTyping = isFocused && Boolean(entry?.text);
      const problem = problems[key];
      const badText = key === solveFor ? undefined : unreadable[key];
      const reading = reader.read(variable, badText ? undefined : (key === solveFor ? values : used)[key]);
      return {
        ...reading,
        text: isTyping ? asShown(entry.text) : (badText ?? reading.text),
        role: problem ? 'invalid' : roleOf(variable, solveFor),
        message: problem
          ? problemMessage(calculation, variable, problem, reader, isTyping && entry.isTyped)
          : passedOverMessage(calculation, variable, reader),
        isFocused,
        isTyping,
        isDefault: key in used && !(key in inputs) && !badText,
        hasMaterials: Boolean(variable.hasMaterials),
      };
    }

    return structure.variables.filter((variable) => roleOf(variable, solveFor)).map(fieldFor);
  },
);

/** The keys that depend on the focused field, or null while the pad is closed. */
export function selectPad(state) {
  const focusKey = selectFocusKey(state);
  if (!focusKey) return null;
  const calculation = selectCalculation(state);
  const variable = variableIn(calculation, focusKey);
  const { alias } = variable;
  const unitLabel = unitsIn(calculation, variable)[1]?.label;
  const hasDigits = justTyped(selectEntry(state)) !== undefined;
  return {
    unitLabel,
    isUnitOn: hasDigits && Boolean(unitLabel),
    aliasName: alias?.name,
    aliasUnitLabel: alias && unitsIn(calculation, alias)[1].label,
    isAliasOn: hasDigits && Boolean(alias) && isAliasOpen(alias, valuesOf(calculation)),
    isSigned: variable.min < 0,
  };
}
