// A desk is the calculation on screen and where the user is in it. Each function here gives a new one.
import { planOf } from '../../hydraulics';
import { isEdited } from '../../services/records/record';
import { entryIn, fieldOf, isFilled, isLimit, namesOf, notationFor, withEntry } from '../entry/entries';
import { firstUnready } from '../entry/problems';
import { finishedEntry } from '../entry/typedEntries';
import { calculated, withoutName, withoutResult } from './calculation';

const AT_REST = {
  focusKey: null,
  isPadOpen: false,
  // Whether the next digit adds to the focused field, or replaces it.
  isTyping: false,
  areLimitsOpen: false,
  // Straight after Next or a unit key: { typedKey, byUnitKey }, and `spelled` where a keyboard's letter made the move.
  justMoved: null,
  // A stand-in that the focused row shows, empty. It takes the row only once a digit is typed.
  openedStandIn: null,
  // What Undo brings back.
  beforeClear: null,
  // Whether the user has been away since it was saved, so that an edit starts the next job.
  isRevisited: false,
};

export const typingKeyOf = ({ isTyping, focusKey }) => (isTyping ? focusKey : null);

/** The calculation as the rows show it. */
export function shownOn({ calculation, openedStandIn: standIn }) {
  if (!standIn) return calculation;
  return withEntry(calculation, standIn.standsFor, {
    ...namesOf(notationFor(calculation, standIn)),
    text: '',
  });
}

/** What every edit does. `change` takes the calculation and gives the new one. */
export function edit(desk, change) {
  const calculation = change(withoutResult(desk.calculation));
  return {
    ...desk,
    calculation: desk.isRevisited ? withoutName(calculation) : calculation,
    isRevisited: false,
    justMoved: null,
    beforeClear: null,
  };
}

export function finishTyping(desk) {
  if (!desk.isTyping) return desk;
  const { calculation, focusKey } = desk;
  const entry = calculation.entries[focusKey];
  const kept = isFilled(entry)
    ? finishedEntry(calculation, fieldOf(calculation, focusKey), entry)
    : undefined;
  return { ...desk, isTyping: false, calculation: withEntry(calculation, focusKey, kept) };
}

/** Leaves the focused field, for the one with `key` or for none. */
export function focus(desk, key = null) {
  const left = finishTyping(desk);
  return {
    ...left,
    focusKey: key,
    openedStandIn: null,
    justMoved: null,
    isPadOpen: left.isPadOpen || key !== null,
    areLimitsOpen: left.areLimitsOpen || (key !== null && isLimit(fieldOf(left.calculation, key))),
  };
}

export const closePad = (desk) => ({ ...focus(desk), isPadOpen: false });

export function focusFirstUnready(desk) {
  const left = focus(desk);
  return focus(left, firstUnready(left.calculation)?.key);
}

/** A draft opens as it was left. Only a number that a restart interrupted is still being typed. */
export function deskFor({ calculation, typingKey }) {
  const desk = { ...AT_REST, calculation };
  const field = typingKey && fieldOf(calculation, typingKey);
  const isInterrupted = field && entryIn(calculation, field)?.text !== undefined;
  return isInterrupted ? { ...focus(desk, typingKey), isTyping: true } : focusFirstUnready(desk);
}

/** Whether a field has a row now. A detail has one while it holds a value or the focus. */
export function isInView({ calculation, focusKey, areLimitsOpen }, field) {
  const { group } = field.variable;
  if (group === 'detail') return field.key === focusKey || isFilled(entryIn(calculation, field));
  return group === 'limit' ? areLimitsOpen : !group;
}

/** The rows beyond the focused one, nearest first, going down for a `step` of 1 and up for −1. */
export function fieldsBeyond(desk, step) {
  const fields = planOf(desk.calculation).inputFields.filter((field) => isInView(desk, field));
  if (step < 0) fields.reverse();
  return fields.slice(fields.findIndex(({ key }) => key === desk.focusKey) + 1);
}

/** Next stops at the required rows, and at the limits while they are open. */
export const nextStop = (desk, step) =>
  fieldsBeyond(desk, step).find((field) => field.role === 'required' || isLimit(field));

/** Moves as Next, Tab or a unit key does, to `field`. */
export const moveOn = (desk, field, how) => ({
  ...focus(desk, field?.key),
  justMoved: { typedKey: typingKeyOf(desk), ...how },
});

export function advance(desk, how) {
  const below = desk.focusKey ? nextStop(desk, 1) : undefined;
  return moveOn(desk, below ?? firstUnready(finishTyping(desk).calculation), how);
}

/** A unit key has already moved on, so a Next that follows it by habit stays put. */
export const unlessJustMoved = (desk, move) =>
  desk.justMoved?.byUnitKey ? { ...desk, justMoved: { typedKey: desk.justMoved.typedKey } } : move(desk);

export function calculate(desk) {
  if (firstUnready(desk.calculation)) return desk;
  const left = closePad(desk);
  const calculation = calculated(left.calculation);
  // Solving for another unknown starts the next job, as an edit does.
  const isNextJob = left.isRevisited && isEdited(calculation);
  return { ...left, calculation: isNextJob ? withoutName(calculation) : calculation, areLimitsOpen: false };
}
