// The calculation on screen and the focus within it, on a draft of the calculator's state.
import { current, isDraft } from '@reduxjs/toolkit';
import { planOf } from '../../hydraulics';
import { fieldOf, finishedText, isFilled, notationOf, withEntry } from '../entry/entries';
import { firstUnready } from '../entry/problems';
import { edited } from './calculation';

/** As a plain value: a calculation is replaced whole, and never changed in place. */
export function onScreen(state) {
  const calculation = state.calculations[state.slot];
  return isDraft(calculation) ? current(calculation) : calculation;
}

export function update(state, changes) {
  state.calculations[state.slot] = { ...onScreen(state), ...changes };
}

export function edit(state, calculation) {
  update(state, edited(calculation));
  state.beforeClear = null;
  state.justLeft = null;
}

function finishTyping(state) {
  const calculation = onScreen(state);
  const { focusKey: key } = state;
  const entry = calculation.entries[key];
  const { unit } = notationOf(calculation, fieldOf(calculation, key));
  const finished = entry.value === undefined ? entry : { ...entry, text: finishedText(entry.text, unit) };
  update(state, withEntry(calculation, key, isFilled(entry) ? finished : undefined));
}

/** Leaves the focused field, for the one with `key` or for none. */
export function focus(state, key = null) {
  if (state.isTyping) finishTyping(state);
  state.isTyping = false;
  state.justLeft = null;
  state.focusKey = key;
  if (key) state.isPadOpen = true;
}

export function closePad(state) {
  focus(state);
  state.isPadOpen = false;
}

export const focusFirstUnready = (state) => focus(state, firstUnready(onScreen(state))?.key);

/** The fields beyond the focused one, nearest first, going down for a `step` of 1 and up for −1. */
export function fieldsBeyond(state, step) {
  const fields = [...planOf(onScreen(state)).inputFields];
  if (step < 0) fields.reverse();
  return fields.slice(fields.findIndex(({ key }) => key === state.focusKey) + 1);
}

export const nextRequired = (state, step) =>
  fieldsBeyond(state, step).find(({ role }) => role === 'required');

/** Next, or the move that a unit key makes. */
export function advance(state, { byUnitKey }) {
  const justLeft = { typedKey: state.isTyping ? state.focusKey : null, byUnitKey };
  const below = state.focusKey ? nextRequired(state, 1) : undefined;
  focus(state, (below ?? firstUnready(onScreen(state)))?.key);
  state.justLeft = justLeft;
}

/** A unit key has already moved on, so a Next that follows it by habit stays put. Gives whether this one does. */
export function absorbsNext(state) {
  if (!state.justLeft?.byUnitKey) return false;
  state.justLeft.byUnitKey = false;
  return true;
}
