// How keys move the focus and edit the focused field, on a draft of the calculator's state.
import { countDigits, createReader, isAliasOpen, toSI } from '../hydraulics';
import { editableKeys, isRequired, setInput, unitsIn, valuesOf, variableIn } from './calculation';
import { isReadable, justTyped, numberIn, spelledUnit, textAfterKey, withoutPadding } from './numberEntry';

export const onScreen = (state) => state.calculations[state.place];

const focusedVariable = (state) => variableIn(onScreen(state), state.focusKey);
const focusedUnits = (state) => unitsIn(onScreen(state), focusedVariable(state));

export function focus(state, key) {
  state.focusKey = key;
  state.entry = null;
  state.hasJustMoved = false;
}

/** Moves by `step` through the fields, wrapping round, to the first that is wanted. */
export function moveFocus(state, step, isWanted) {
  const keys = editableKeys(onScreen(state));
  if (step < 0) keys.reverse();
  const after = keys.indexOf(state.focusKey) + 1;
  focus(state, [...keys.slice(after), ...keys.slice(0, after)].find(isWanted));
}

export const focusRequired = (state, step) =>
  moveFocus(state, step, (key) => isRequired(onScreen(state), key));

export function edit(state, key, typed) {
  state.beforeClear = null;
  state.hasJustMoved = false;
  setInput(onScreen(state), key, typed);
}

function enterText(state, text, unit) {
  const number = numberIn(text);
  const typed =
    number === undefined
      ? { unreadable: !isReadable(text) && text }
      : { value: toSI(number, unit), digits: countDigits(text) };
  edit(state, state.focusKey, typed);
}

/** The unit key. Gives whether it applied. */
export function readAsUnit(state) {
  const keyUnit = justTyped(state.entry) !== undefined && focusedUnits(state)[1];
  if (!keyUnit) return false;
  enterText(state, state.entry.text, keyUnit);
  focusRequired(state, 1);
  return true;
}

/** The key for a variable's alias. Gives whether it applied. */
export function readAsAlias(state) {
  const number = justTyped(state.entry);
  const alias = number !== undefined && focusedVariable(state).alias;
  const values = valuesOf(onScreen(state));
  if (!alias || !isAliasOpen(alias, values)) return false;
  const aliasValue = toSI(number, unitsIn(onScreen(state), alias)[1]);
  edit(state, state.focusKey, { value: alias.to(aliasValue, values), aliasValue });
  focusRequired(state, 1);
  return true;
}

const SHORTCUTS = { u: readAsUnit, d: readAsAlias };
const PUNCTUATION = ['point', ',', ' '];

function textToEdit(state, key, decimals) {
  if (state.entry) return state.entry.text;
  if (key !== 'backspace' && key !== 'clear') return '';
  const calculation = onScreen(state);
  if (state.focusKey in calculation.unreadable) return calculation.unreadable[state.focusKey];
  const reader = createReader({ ...calculation, decimals, values: calculation.inputs });
  return withoutPadding(reader.read(focusedVariable(state), calculation.inputs[state.focusKey]).text);
}

/** Gives whether the text now ends in the unit key's name, which presses that key. */
function addToText(state, key, decimals) {
  const before = textToEdit(state, key, decimals);
  const text = textAfterKey(before, key);
  if (text === before) return false;
  state.entry = { text, isTyped: /^(\d|point|,)$/.test(key) || Boolean(state.entry?.isTyped) };

  const [unit, keyUnit] = focusedUnits(state);
  const [inOwnUnit, inKeyUnit] = [unit, keyUnit].map((named) => spelledUnit(state.entry, named));
  if (inKeyUnit?.isComplete) {
    state.entry.text = inKeyUnit.digits;
    return readAsUnit(state);
  }
  enterText(state, inOwnUnit?.isComplete ? inOwnUnit.digits : text, unit);
  return false;
}

/** A key of `textAfterKey`, or a keyboard's shortcut. */
export function typeKey(state, key, decimals) {
  if (state.hasJustMoved && PUNCTUATION.includes(key)) {
    // The point of "24 in." starts the next number only if a digit follows.
    state.entry = key === ' ' ? null : { text: '0.', isTyped: false };
  } else if (SHORTCUTS[key.toLowerCase()]?.(state) || addToText(state, key, decimals)) {
    state.hasJustMoved = true;
  }
}
