// How keys edit the focused field. Each function takes a desk and gives a new one.
import { createReader } from '../../hydraulics';
import {
  entryIn,
  fieldOf,
  fullEntry,
  inputsOf,
  isFilled,
  namedEntry,
  notationOf,
  withEntry,
} from '../entry/entries';
import { MOST_CHARACTERS, textAfterKey, withoutPadding } from '../entry/numberText';
import { spellingsOf } from '../entry/printedNumbers';
import { problemsOf } from '../entry/problems';
import { digitsOf, readingOf, typedEntry } from '../entry/typedEntries';
import { unitKeysFor } from '../entry/unitKeys';
import { advance, edit, focus, shownOn } from './desk';

const focusedField = ({ calculation, focusKey }) => fieldOf(calculation, focusKey);

const focusedEntry = (desk) => (desk.focusKey ? entryIn(shownOn(desk), focusedField(desk)) : undefined);

const typedText = (desk) => (desk.isTyping ? focusedEntry(desk).text : '');

const enter = (desk, entry, isTyping) => ({
  ...edit(desk, (calculation) => withEntry(calculation, desk.focusKey, entry)),
  isTyping,
  openedStandIn: null,
});

const enterText = (desk, text) => enter(desk, typedEntry(shownOn(desk), focusedField(desk), text), true);

/** The number just typed, if a unit key could name it. */
export function numberTyped(desk) {
  const reading = desk.isTyping ? readingOf(desk.calculation, focusedField(desk), typedText(desk)) : {};
  return reading.digits ? reading : undefined;
}

/** Presses the first unit key that `isWanted`, or gives nothing if it does not apply. It never converts an old value. */
export function pressUnitKey(desk, isWanted) {
  if (!desk.focusKey) return undefined;
  const field = focusedField(desk);
  const { notation, isFull } = unitKeysFor(desk.calculation, field).find(isWanted) ?? {};
  if (isFull)
    return advance(enter(desk, fullEntry(desk.calculation, field, notation), false), { byUnitKey: true });
  const typed = numberTyped(desk);
  if (!notation || notation.isTaken || !typed) return undefined;
  return advance(enter(desk, namedEntry(notation, digitsOf(typed), typed.number), true), { byUnitKey: true });
}

/** What backspace works on in a field that was filled earlier: the digits typed, or else those that it shows. */
function oldText(desk, decimals) {
  const { calculation } = desk;
  const entry = focusedEntry(desk);
  const { quantity, unit } = notationOf(calculation, focusedField(desk));
  if (entry.value === undefined || (entry.text && entry.unit === unit.name)) return entry.text;
  const reader = createReader({ ...calculation, decimals, values: inputsOf(calculation) });
  return withoutPadding(reader.readEntry(quantity, entry).text);
}

function erase(desk, key, decimals) {
  const entry = focusedEntry(desk);
  const { justMoved } = desk;
  // A row that the focus merely landed on must not be left with a shorter number that still looks right.
  const hasLanded = justMoved && isFilled(entry) && !problemsOf(desk.calculation)[desk.focusKey];
  const goesBack =
    key === 'backspace' && justMoved?.typedKey && !(hasLanded && focusedField(desk).role === 'required');
  if (goesBack) {
    const back = focus(desk, justMoved.typedKey);
    return { ...back, isTyping: Boolean(focusedEntry(back)?.text) };
  }
  if (!isFilled(entry)) return desk;
  // Full is one key, so one backspace removes it.
  if (hasLanded || entry.readsAs) return enterText(desk, '');
  return enterText(desk, textAfterKey(desk.isTyping ? entry.text : oldText(desk, decimals), key));
}

function shortcutFor(letter, desk) {
  if (letter === 'u') return ({ notation }) => notation.kind === 'small';
  if (letter === 'd') return ({ notation }) => notation.quantity.keyUnit === notation.kind;
  return letter === 'f' && !typedText(desk) ? ({ isFull }) => isFull : undefined;
}

/** Notes that letters made a move, and the `endings` that would only finish their word. */
const movedBy = (moved, before, text, endings) => ({
  ...moved,
  justMoved: { ...moved.justMoved, spelled: { before, text, endings } },
});

const endingsAfter = (start, words) =>
  words.filter((word) => word.startsWith(start)).map((word) => word.slice(start.length));

/** "in" may go on to be "inches", and F to be "full". Any other word was no unit, and goes back to its own row. */
function continueWord(desk, letter) {
  const { before, text, endings } = desk.justMoved.spelled;
  const left = endingsAfter(letter.toLowerCase(), endings);
  if (left.length > 0) return movedBy(desk, before, text + letter, left);
  return (
    (/f/i.test(letter) && pressUnitKey(desk, ({ isFull }) => isFull)) || enterText(before, text + letter)
  );
}

/** A unit that is spelled out acts as its key. A base unit stays, since m may go on to be mm, and 2 ft to be 2 ft 6. */
function typeText(desk, text) {
  const field = focusedField(desk);
  const { named, isClosed } = readingOf(desk.calculation, field, text);
  const entered = enterText(desk, text);
  const movesOn =
    isClosed || (named && (named.kind !== 'base' || named.quantity.dimension !== field.variable.dimension));
  if (!movesOn) return entered;
  const [suffix] = text.toLowerCase().match(/[^\d\s]*$/);
  const endings = endingsAfter(suffix, named ? spellingsOf(named) : ['inches']);
  return movedBy(advance(entered, { byUnitKey: true }), desk, text, endings);
}

/** A key of `textAfterKey`, or a keyboard's shortcut. */
export function typeKey(desk, key, decimals) {
  if (key === 'backspace' || key === 'clear') return erase(desk, key, decimals);
  if (desk.justMoved?.spelled && /^[a-z]$/i.test(key)) return continueWord(desk, key);
  if (!desk.focusKey) return desk;

  const before = typedText(desk);
  const shortcut = shortcutFor(key.toLowerCase(), desk);
  const moved = shortcut && pressUnitKey(desk, shortcut);
  if (moved) return movedBy(moved, desk, before + key, ['ull']);
  const text = textAfterKey(before, key);
  return text === before ? desk : typeText(desk, text);
}

/** Pasted text replaces the field's. Too much of it is cut so that it reads as no number. */
export function paste(desk, pasted) {
  const text = pasted.replace(/\s/g, ' ').trim();
  if (!desk.focusKey || !text) return desk;
  if (/^full$/i.test(text)) return pressUnitKey(desk, ({ isFull }) => isFull) ?? enterText(desk, text);
  // Two cells of a spreadsheet are not a whole number and its fraction.
  const isOneLine = !/[\t\r\n]/.test(pasted.trim());
  const whole = isOneLine && text.length <= MOST_CHARACTERS ? text : `${text.slice(0, MOST_CHARACTERS - 1)}…`;
  return focus(enterText(desk, whole), desk.focusKey);
}
