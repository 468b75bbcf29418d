import { createSelector } from '@reduxjs/toolkit';
import {
  createReader,
  formatNumber,
  fromSI,
  isAliasOpen,
  problemText,
  resultReader,
  roleOf,
  solvedValues,
  structureOf,
  toSI,
} from '../hydraulics';
import { isReady, problemsOf, unitsIn, valuesOf, variableIn } from './calculation';
import { furthestReach, justTyped, numberIn } from './numberEntry';
import { selectDecimals } from './settingsSlice';

export const selectCalculation = ({ calculator }) => calculator.calculations[calculator.place];
const selectFocusKey = (state) => state.calculator.focusKey;
export const selectCanUndoClear = (state) => state.calculator.beforeClear !== null;
const selectEntry = (state) => state.calculator.entry;

export const selectIsReady = createSelector([selectCalculation], isReady);

export const selectHasEntries = createSelector([selectCalculation], (calculation) =>
  Object.keys(valuesOf(calculation)).some((key) => key in calculation.inputs),
);

/** The problems that turn a field red. One that more digits could mend waits until the field is left. */
function problemsToShow(calculation, focusKey, entry) {
  const problems = Object.entries(problemsOf(calculation)).filter(([, { code }]) => code !== 'missing');
  if (!entry || numberIn(entry.text) === undefined) return Object.fromEntries(problems);

  const variable = variableIn(calculation, focusKey);
  const reach = toSI(furthestReach(entry.text), unitsIn(calculation, variable)[0]);
  const furthest = Math.max(calculation.inputs[focusKey], Math.min(reach, variable.max));
  const lasting = problemsOf(calculation, { [focusKey]: furthest });
  return Object.fromEntries(problems.filter(([key, { code }]) => lasting[key]?.code === code));
}

/** Points to the unit key when the digits would be valid in its unit. */
function unitKeyHint(calculation, variable, problem, isTyping) {
  const [unit, keyUnit] = unitsIn(calculation, variable);
  if (!keyUnit || !(isTyping || problem.code === 'too-large')) return '';
  const number = fromSI(calculation.inputs[variable.key], unit);
  if (problemsOf(calculation, { [variable.key]: toSI(number, keyUnit) })[variable.key]) return '';
  const digits = formatNumber(number, 0, { significant: 12 });
  const steps = isTyping ? 'press' : `type ${digits} and press`;
  return ` For ${digits} ${keyUnit.label}, ${steps} the ${keyUnit.label} key.`;
}

/** One row for each variable that the calculation shows: its reading, role and message. */
export const selectFields = createSelector(
  [selectCalculation, selectFocusKey, selectEntry, selectDecimals],
  (calculation, focusKey, entry, decimals) => {
    const { solveFor, inputs, result } = calculation;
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
      const reading = reader.read(variable, key === solveFor ? values[key] : used[key]);
      return {
        ...reading,
        text: isTyping ? entry.text : reading.text,
        role: problem ? 'invalid' : roleOf(variable, solveFor),
        message:
          problem &&
          problemText(structure, variable, problem, values, reader) +
            unitKeyHint(calculation, variable, problem, isTyping && entry.isTyped),
        isFocused,
        isTyping,
        isDefault: key in used && !(key in inputs),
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
