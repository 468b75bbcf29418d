// What each event does to the desk: (desk, payload) => desk.
import { planOf, structureOf } from '../../hydraulics';
import { fieldOf, isLimit, suppliedEntry, withEntry } from '../entry/entries';
import { hintFor } from '../entry/hints';
import { offeredEntry } from '../entry/memory';
import { isMissing, problemsOf } from '../entry/problems';
import { cleared, withoutLimits, withoutResult, withValues } from './calculation';
import {
  advance,
  calculate,
  closePad,
  edit,
  fieldsBeyond,
  finishTyping,
  focus,
  focusFirstUnready,
  moveOn,
  nextStop,
  unlessJustMoved,
} from './desk';
import { paste, pressUnitKey, typeKey } from './typing';

const withParts = (desk, parts) => ({ ...desk, calculation: { ...desk.calculation, ...parts } });

/** For an edit that may rearrange the rows: it is made with no field focused, and the focus then finds its place. */
const editAndRefocus = (desk, change) => focusFirstUnready(edit(focus(desk), change));

const editAndCalculate = (desk, change) => calculate(editAndRefocus(desk, change));

const withChoices = (choices) => (calculation) => {
  const merged = { ...calculation.choices, ...choices };
  return {
    ...calculation,
    choices: { ...merged, ...structureOf(calculation.structureType, merged).choices },
  };
};

const isChosen = ({ calculation }, choices) =>
  Object.entries(choices).every(([key, value]) => calculation.choices[key] === value);

/** Enters what a row's strip suggests. The focus stays where it is, unless that was the row. */
function take(desk, key, entry) {
  if (!entry) return desk;
  const change = (calculation) => withEntry(calculation, key, entry);
  return desk.focusKey === key ? editAndRefocus(desk, change) : edit(desk, change);
}

function undoably(desk, change) {
  const left = focus(desk);
  const { calculation, isRevisited } = left;
  return {
    ...editAndRefocus({ ...left, areLimitsOpen: false }, change),
    beforeClear: { calculation, isRevisited },
  };
}

const next = (desk) => unlessJustMoved(desk, advance);

export const DESK_EVENTS = {
  unknownChosen(desk, solveFor) {
    if (solveFor === desk.calculation.solveFor) return desk;
    const left = focus(desk);
    return focusFirstUnready({ ...left, calculation: { ...withoutResult(left.calculation), solveFor } });
  },

  optionChosen: (desk, choices) =>
    isChosen(desk, choices) ? desk : editAndRefocus(desk, withChoices(choices)),

  seriesChosen: (desk, choices) =>
    isChosen(desk, choices) ? desk : editAndCalculate(desk, withChoices(choices)),

  unitsChosen: (desk, unitSystem) =>
    unitSystem === desk.calculation.unitSystem
      ? desk
      : withParts({ ...finishTyping(desk), justMoved: null }, { unitSystem }),

  fieldFocused: (desk, key) =>
    planOf(desk.calculation).inputFields.some((field) => field.key === key) ? focus(desk, key) : desk,

  detailOpened(desk, key) {
    const standIn = planOf(desk.calculation).standIns.find((candidate) => candidate.key === key);
    return standIn ? { ...focus(desk, standIn.standsFor), openedStandIn: standIn } : focus(desk, key);
  },

  limitsOpened: (desk) => focus(desk, planOf(desk.calculation).inputFields.find(isLimit).key),

  limitsFolded: (desk) => focusFirstUnready({ ...focus(desk), areLimitsOpen: false }),

  limitsCleared: (desk) => undoably(desk, withoutLimits),

  padClosed: closePad,

  nextPressed: next,

  // The second half of a double tap must not skip a row that still needs its number.
  nextRepeated: (desk) =>
    desk.focusKey && isMissing(desk.calculation, fieldOf(desk.calculation, desk.focusKey))
      ? desk
      : next(desk),

  // Unlike Next, Tab runs off either end of the fields, so that a keyboard can reach the rest of the screen.
  tabPressed(desk, step) {
    const move = (from) => moveOn(from, nextStop(from, step));
    return step < 0 ? move(desk) : unlessJustMoved(desk, move);
  },

  arrowPressed: (desk, step) => focus(desk, fieldsBeyond(desk, step)[0]?.key ?? desk.focusKey),

  keyPressed: (desk, { key, decimals }) => typeKey(desk, key, decimals),

  unitKeyPressed: (desk, id) => pressUnitKey(desk, (key) => key.id === id) ?? desk,

  textPasted: paste,

  hintTaken(desk, key) {
    const { calculation } = desk;
    return take(desk, key, hintFor(calculation, fieldOf(calculation, key), problemsOf(calculation))?.entry);
  },

  offerTaken: (desk, key) => take(desk, key, offeredEntry(desk.calculation, fieldOf(desk.calculation, key))),

  materialPicked: (desk, { name, nTypical }) =>
    editAndRefocus(desk, (calculation) => {
      const { key } = planOf(calculation).fields.find(({ variable }) => variable.hasMaterials);
      return withEntry(calculation, key, { ...suppliedEntry(calculation, key, nTypical), material: name });
    }),

  calcPressed: calculate,

  sizeChosen: (desk, values) =>
    editAndCalculate(desk, (calculation) => withValues({ ...calculation, solveFor: 'depth' }, values)),

  fixChosen: (desk, values) => editAndCalculate(desk, (calculation) => withValues(calculation, values)),

  sizeForFullChosen: (desk) => editAndCalculate(desk, (calculation) => withEntry(calculation, 'depth')),

  clearPressed: (desk) => undoably(desk, cleared),

  clearUndone(desk) {
    const undone = { ...focus(desk), ...desk.beforeClear, beforeClear: null };
    return focusFirstUnready(withParts(undone, { unitSystem: desk.calculation.unitSystem }));
  },

  saveDismissed: (desk, unsentLabel = null) => withParts(desk, { unsentLabel }),

  calculatorLeft: finishTyping,
};
