// How keys edit the focused field, on a draft of the calculator's state.
import { createReader } from '../../hydraulics';
import {
  entryIn,
  fieldOf,
  fullEntry,
  inputsOf,
  isFilled,
  notationOf,
  typedEntry,
  withEntry,
} from '../entry/entries';
import { numberIn, spelledUnit, textAfterKey, withoutPadding } from '../entry/numberText';
import { notationsFor, unitKeysFor } from '../entry/unitKeys';
import { advance, edit, focus, onScreen } from './focus';

const focusedField = (state) => fieldOf(onScreen(state), state.focusKey);

const focusedEntry = (state) => (state.focusKey ? entryIn(onScreen(state), focusedField(state)) : undefined);

const enter = (state, entry) => edit(state, withEntry(onScreen(state), state.focusKey, entry));

const namedEntry = (notation, text) => ({ ...typedEntry(notation, text), isUnitNamed: true });

/** Presses the first unit key that `isWanted`, and gives whether it applied. It never converts an old value. */
export function pressUnitKey(state, isWanted) {
  if (!state.focusKey) return false;
  const calculation = onScreen(state);
  const field = focusedField(state);
  const { notation, isFull } = unitKeysFor(calculation, field).find(isWanted) ?? {};
  const text = state.isTyping ? focusedEntry(state).text : '';

  if (isFull) {
    focus(state, field.key);
    enter(state, fullEntry(calculation, field, notation));
  } else if (notation && !notation.isTaken && numberIn(text) !== undefined) {
    enter(state, namedEntry(notation, text));
  } else {
    return false;
  }
  advance(state, { byUnitKey: true });
  return true;
}

/** What backspace works on in a field that was filled earlier: the digits typed, or else those that it shows. */
function oldText(calculation, field, decimals) {
  const entry = entryIn(calculation, field);
  if (!entry) return '';
  const notation = notationOf(calculation, field);
  if (entry.value === undefined || (entry.text && entry.unit === notation.unit.name)) return entry.text;
  const reader = createReader({ ...calculation, decimals, values: inputsOf(calculation) });
  return withoutPadding(reader.readEntry(notation.quantity, entry).text);
}

/** A keyboard names a unit by spelling it. The quantity that the row holds comes first. */
function spelledNotation(calculation, field, text) {
  const spelled = notationsFor(calculation, field).filter(({ unit }) => spelledUnit(text, unit)?.isComplete);
  return spelled.find(({ quantity }) => quantity === notationOf(calculation, field).quantity) ?? spelled[0];
}

function enterText(state, text) {
  const calculation = onScreen(state);
  const field = focusedField(state);
  const spelled = spelledNotation(calculation, field, text);
  enter(state, spelled ? namedEntry(spelled, text) : typedEntry(notationOf(calculation, field), text));
  state.isTyping = true;
  // A base unit stays in its field, since m may go on to be mm, and 2 ft 6 must not spill into the next.
  const movesOn =
    spelled && (spelled.job !== 'base' || spelled.quantity.dimension !== field.variable.dimension);
  if (movesOn) advance(state, { byUnitKey: true });
}

function shortcutFor(key, text) {
  if (key === 'u') return ({ notation }) => notation.job === 'small';
  if (key === 'd') return ({ notation }) => notation.quantity.keyUnit === notation.job;
  return key === 'f' && !text ? ({ isFull }) => isFull : undefined;
}

/** A key of `textAfterKey`, or a keyboard's shortcut. */
export function typeKey(state, key, decimals) {
  const typedKey = state.justLeft?.typedKey;
  if (key === 'backspace' && typedKey && !isFilled(focusedEntry(state))) {
    focus(state, typedKey);
    state.isTyping = isFilled(focusedEntry(state));
    return;
  }
  if (!state.focusKey) return;

  const typed = state.isTyping ? focusedEntry(state).text : undefined;
  const shortcut = shortcutFor(key.toLowerCase(), typed);
  if (shortcut && pressUnitKey(state, shortcut)) return;

  const isErasing = key === 'backspace' || key === 'clear';
  // Full is one key, so one backspace removes it.
  if (isErasing && focusedEntry(state)?.readsAs) return enterText(state, '');
  const before = typed ?? (isErasing ? oldText(onScreen(state), focusedField(state), decimals) : '');
  const text = textAfterKey(before, key);
  if (text !== before) enterText(state, text);
}
