import { createSelector } from '@reduxjs/toolkit';
import {
  createReader,
  describeFailure,
  describeFixes,
  describeLimits,
  describeNotes,
  describeOutputs,
  describeSizes,
  describeSolvedPipe,
  describeVerdict,
  isSizedForDepth,
  planOf,
} from '../../hydraulics';
import { fieldOf, hasEntries, inputsOf, isLimit, notationOf } from '../entry/entries';
import { checkedInputsOf, firstUnready, problemsToShow } from '../entry/problems';
import { unitKeysFor } from '../entry/unitKeys';
import { selectDecimals } from '../settingsSlice';
import { hasRowsInUse } from './calculation';
import { isInView, shownOn, typingKeyOf } from './desk';
import { answerRow, inputRow } from './rows';
import { isRecordOpen } from './slice';
import { statusOf } from './status';
import { numberTyped } from './typing';

const selectDesk = (state) => state.calculator.desk;

export const selectCalculation = (state) => selectDesk(state).calculation;
export const selectPlan = (state) => planOf(selectCalculation(state));
export const selectResult = (state) => selectCalculation(state).result;
export const selectFocusKey = (state) => selectDesk(state).focusKey;
export const selectIsPadOpen = (state) => Boolean(selectDesk(state)?.isPadOpen);
export const selectCanUndoClear = (state) => selectDesk(state).beforeClear !== null;
export const selectCanClear = (state) => hasRowsInUse(selectCalculation(state));
export const selectHasEntries = (state) => hasEntries(selectCalculation(state));
export const selectHasKeptEdits = (state) =>
  Boolean(state.calculator.keptEdits && selectCalculation(state).record);

/** Why the work on screen would not outlive it, if so: 'storage', or 'no-slot' after Clear on a record. */
export function selectWhyNotKept(state) {
  if (['write-failed', 'read-failed'].includes(state.drafts.fault)) return 'storage';
  const isUnplaced =
    isRecordOpen(state.calculator) && !selectCalculation(state).record && selectCanClear(state);
  return isUnplaced ? 'no-slot' : undefined;
}

/** While the pad is open, the focused field has the better claim to be in view. */
export const selectResultToReveal = (state) => (selectIsPadOpen(state) ? null : selectResult(state));

const selectUnready = createSelector([selectCalculation], firstUnready);

export const selectIsReady = (state) => !selectUnready(state);

const selectShown = createSelector([selectDesk], shownOn);

const selectView = createSelector(
  [selectDesk, selectShown, selectDecimals],
  (desk, calculation, decimals) => {
    const { focusKey, openedStandIn } = desk;
    const { unitSystem, units, result } = calculation;
    const typingKey = typingKeyOf(desk);
    // Calc freezes the defaults that it used.
    const used = result?.inputs ?? checkedInputsOf(calculation).values;
    const reader = createReader({ unitSystem, units, decimals, values: used });
    return {
      reader,
      decimals,
      used,
      problems: problemsToShow(calculation, typingKey),
      focusKey,
      typingKey,
      openedStandIn,
    };
  },
);

export const selectRows = createSelector([selectDesk, selectShown, selectView], (desk, calculation, view) =>
  planOf(calculation)
    .fields.filter((field) => isInView(desk, field))
    .map((field) => (field.role === 'result' ? answerRow : inputRow)(calculation, field, view)),
);

export const selectStatus = createSelector([selectCalculation, selectView, selectUnready], statusOf);

/** The keys that depend on the focused field: { unitKeys, isSigned, takesDigits, takesBackspace }. */
export const selectPad = createSelector([selectDesk, selectShown], (desk, calculation) => {
  const { focusKey, justMoved } = desk;
  if (!focusKey)
    return {
      unitKeys: [],
      isSigned: false,
      takesDigits: false,
      takesBackspace: Boolean(justMoved?.typedKey),
    };
  const field = fieldOf(calculation, focusKey);
  const hasNumber = Boolean(numberTyped(desk));
  return {
    unitKeys: unitKeysFor(calculation, field).map(({ id, label, notation, isFull, isLit = false }) => ({
      id,
      label,
      isLit,
      isOn: isFull ?? (hasNumber && !notation.isTaken),
    })),
    isSigned: notationOf(calculation, field).quantity.min < 0,
    takesDigits: true,
    takesBackspace: true,
  };
});

const selectCalculated = (state) => (selectResult(state) ? selectCalculation(state) : null);

function describeSolved(calculation, decimals) {
  const sizes = describeSizes(calculation, decimals);
  const verdict = describeVerdict(calculation, decimals);
  return {
    calculation,
    decimals,
    sizes,
    verdict,
    fixes: verdict?.outcome === 'misses' ? describeFixes(calculation, decimals) : [],
    notes: [...describeNotes(calculation, decimals), sizes?.remark].filter(Boolean),
    solvedPipe: describeSolvedPipe(calculation, decimals),
    outputs: describeOutputs(calculation, decimals),
  };
}

/** What Calc gave beside the answer: { solved }, { failure }, or neither for a draft. */
export const selectOutcome = createSelector([selectCalculated, selectDecimals], (calculation, decimals) => {
  if (!calculation) return {};
  return calculation.result.status === 'failed'
    ? { failure: describeFailure(calculation, decimals) }
    : { solved: describeSolved(calculation, decimals) };
});

/**
 * The line under the rows: the `details` that could be added, the `limits` in words where the structure has any, and
 * the label of the way to `resize` a pipe that was sized for a depth.
 */
export const selectExtras = createSelector(
  [selectDesk, selectShown, selectView],
  (desk, calculation, { reader }) => {
    const { areLimitsOpen } = desk;
    const { structure, inputFields } = planOf(calculation);
    const inputs = inputsOf(calculation);
    const isWaiting = (field, quantity) =>
      quantity.group === 'detail' &&
      !(isInView(desk, field) && notationOf(calculation, field).quantity === quantity);
    const resize = inputs.maxDepthRatio < 1 ? 'Size at the limit' : 'Size it flowing full';
    return {
      details: inputFields.flatMap((field) =>
        field.quantities.filter((quantity) => isWaiting(field, quantity)),
      ),
      limits: inputFields.some(isLimit) ? describeLimits(structure, inputs, reader) : undefined,
      areLimitsOpen,
      resize: isSizedForDepth(calculation) ? resize : undefined,
    };
  },
);
