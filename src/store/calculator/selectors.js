import { createSelector } from '@reduxjs/toolkit';
import {
  checkInputs,
  createReader,
  describeAnswer,
  describeFailure,
  describeNotes,
  describeOutputs,
  describeSizes,
  nameOf,
  planOf,
  solve,
  titleOf,
  withUnit,
} from '../../hydraulics';
import { fieldOf, hasEntries, inputsOf, notationOf } from '../entry/entries';
import { numberIn } from '../entry/numberText';
import { firstUnready, problemMessage, problemsOf, problemsToShow } from '../entry/problems';
import { unitKeysFor } from '../entry/unitKeys';
import { selectDecimals } from '../settingsSlice';
import { answerRow, inputRow } from './rows';

export const selectCalculation = ({ calculator }) => calculator.calculations[calculator.slot];
export const selectPlan = (state) => planOf(selectCalculation(state));
export const selectResult = (state) => selectCalculation(state).result;
export const selectFocusKey = (state) => state.calculator.focusKey;
export const selectIsPadOpen = (state) => state.calculator.isPadOpen;
export const selectCanUndoClear = (state) => state.calculator.beforeClear !== null;
export const selectHasEntries = (state) => hasEntries(selectCalculation(state));

/** While the pad is open, the focused field has the better claim to be in view. */
export const selectResultToReveal = (state) => (selectIsPadOpen(state) ? null : selectResult(state));

const selectTypingKey = ({ calculator }) => (calculator.isTyping ? calculator.focusKey : null);

const selectUnready = createSelector([selectCalculation], firstUnready);

export const selectIsReady = (state) => !selectUnready(state);

const selectView = createSelector(
  [selectCalculation, selectFocusKey, selectTypingKey, selectDecimals],
  (calculation, focusKey, typingKey, decimals) => {
    const { unitSystem, result } = calculation;
    // Calc freezes the defaults that it used.
    const used = result?.inputs ?? checkInputs(planOf(calculation), unitSystem, inputsOf(calculation)).values;
    const reader = createReader({ unitSystem, decimals, values: used });
    return { reader, decimals, used, problems: problemsToShow(calculation, typingKey), focusKey, typingKey };
  },
);

export const selectRows = createSelector([selectCalculation, selectView], (calculation, view) =>
  planOf(calculation).fields.map((field) =>
    (field.role === 'result' ? answerRow : inputRow)(calculation, field, view),
  ),
);

function preview(calculation, decimals) {
  const result = solve({ ...calculation, inputs: inputsOf(calculation) });
  if (result.status !== 'solved') return { tone: 'invalid', text: `Preview: ${result.message}` };
  const { text, unit, second } = describeAnswer({ ...calculation, result }, decimals);
  const amounts = [withUnit(text, unit), second].filter(Boolean).join(', ');
  return { tone: 'result', text: `Preview: ${planOf(calculation).unknown.symbol} = ${amounts}` };
}

/** A result must not look clean while a hinted row is scrolled out of view. */
function doubtAbout(rows) {
  const hinted = rows.find(({ hint }) => hint);
  return { fieldKey: hinted?.key, tone: 'caution', text: hinted ? `${hinted.title} may be a slip` : '' };
}

/** The pad's status line: { text, tone }, with the `fieldKey` that it is about, if any. */
export const selectStatus = createSelector(
  [selectCalculation, selectView, selectUnready, selectRows],
  (calculation, { reader, decimals, problems }, unready, rows) => {
    if (calculation.result) return doubtAbout(rows);
    if (!unready) return preview(calculation, decimals);

    const field = planOf(calculation).inputFields.find(({ key }) => problems[key]) ?? unready;
    const { quantity } = notationOf(calculation, field);
    const problem = problemsOf(calculation)[field.key];
    return {
      fieldKey: field.key,
      tone: problems[field.key] ? 'invalid' : 'soft',
      text: problem
        ? `${titleOf(quantity)}: ${problemMessage(calculation, field, problem, reader)}`
        : `Calc needs ${nameOf(quantity)}`,
    };
  },
);

/** The keys that depend on the focused field: { unitKeys, isSigned }. */
export const selectPad = createSelector(
  [selectCalculation, selectFocusKey, selectTypingKey],
  (calculation, focusKey, typingKey) => {
    if (!focusKey) return { unitKeys: [], isSigned: false };
    const field = fieldOf(calculation, focusKey);
    const hasNumber = typingKey !== null && numberIn(calculation.entries[typingKey].text) !== undefined;
    return {
      unitKeys: unitKeysFor(calculation, field).map(({ id, label, notation, isFull }) => ({
        id,
        label,
        isOn: isFull ?? (hasNumber && !notation.isTaken),
      })),
      isSigned: notationOf(calculation, field).quantity.min < 0,
    };
  },
);

const selectCalculated = (state) => (selectResult(state) ? selectCalculation(state) : null);

/** What Calc gave beside the answer: { solved }, { failure }, or neither for a draft. */
export const selectOutcome = createSelector([selectCalculated, selectDecimals], (calculation, decimals) => {
  if (!calculation) return {};
  if (calculation.result.status === 'failed') return { failure: describeFailure(calculation, decimals) };
  const sizes = describeSizes(calculation, decimals);
  const notes = [...describeNotes(calculation, decimals), sizes?.remark].filter(Boolean);
  return { solved: { calculation, decimals, sizes, notes, outputs: describeOutputs(calculation, decimals) } };
});
