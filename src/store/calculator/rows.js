// What a field's row shows. `view` is what all the rows share: { reader, decimals, used, problems, focusKey, typingKey }.
import { describeAnswer, solvedValues, titleOf } from '../../hydraulics';
import { entryIn, isFilled, notationOf, quantityIn } from '../entry/entries';
import { hintFor } from '../entry/hints';
import { offerText, wasText } from '../entry/memory';
import { asShown, isPlain } from '../entry/numberText';
import { problemMessage } from '../entry/problems';
import { readingOf } from '../entry/typedEntries';

export function answerRow(calculation, { key, variable }, { reader, decimals }) {
  const { result } = calculation;
  const row = { key, role: 'result', title: titleOf(variable), unit: reader.unitOf(variable).label };
  if (result?.status !== 'solved')
    return { ...row, text: '', placeholder: result ? 'no solution' : 'result', isFailed: Boolean(result) };
  const { text, second, remarks } = describeAnswer(calculation, decimals);
  const was = wasText(calculation, variable, result.outputs[key], { text, unit: row.unit }, decimals);
  return { ...row, text, second, remark: remarks.join('\n'), was };
}

function remarkOn({ result }, field, entry, quantity) {
  const aboutResult = result?.status === 'solved' && quantity.remarkOn?.(solvedValues(result));
  return entry.material || aboutResult || (field.role === 'optional' ? 'optional' : undefined);
}

/** Text that carries a unit of its own is shown without the row's. */
function typedReading(calculation, field, { text = '' }) {
  const { digits, named } = isPlain(text) ? { digits: true } : readingOf(calculation, field, text);
  return { text: asShown(text), ...((!digits || named) && { unit: '' }) };
}

function filledRow(calculation, field, entry, { reader, decimals, problems, typingKey }) {
  const quantity = quantityIn(field, entry.quantity);
  const remark = remarkOn(calculation, field, entry, quantity);
  const isFinished = field.key !== typingKey && entry.value !== undefined;
  const reading = isFinished ? reader.readEntry(quantity, entry) : typedReading(calculation, field, entry);
  const was = wasText(calculation, quantity, entry.value, reading, decimals);
  if (entry.readsAs) return { remark, was, valueKey: quantity.key, text: 'Full', unit: '' };
  const hint = isFinished ? hintFor(calculation, field, problems) : undefined;
  return { remark, was, ...reading, hintLead: hint?.lead, hint: hint?.label };
}

function emptyReading({ key, role, variable, quantities }, held, { reader, used, focusKey }) {
  const assumed = quantities.find((candidate) => candidate.default && candidate.key in used);
  if (role === 'required' || !assumed || held !== variable) return { text: '', placeholder: role };
  if (assumed === variable) {
    const { text } = reader.readEntry(variable, { value: used[key] });
    return { text, isDefault: true, remark: 'optional, at its default' };
  }
  return {
    text: '',
    placeholder: assumed.defaultInWords(used),
    remark: 'optional',
    ...(key !== focusKey && { unit: '' }),
  };
}

export function inputRow(calculation, field, view) {
  const { key } = field;
  const entry = entryIn(calculation, field);
  const { quantity, unit } = notationOf(calculation, field);
  const problem = view.problems[key];
  return {
    key,
    valueKey: quantity.key,
    title: titleOf(quantity),
    unit: unit.label,
    role: problem ? 'invalid' : field.role,
    message: problem && problemMessage(calculation, field, problem, view.reader),
    isFocused: key === view.focusKey,
    isTyping: key === view.typingKey,
    hasMaterials: Boolean(field.variable.hasMaterials),
    ...(isFilled(entry)
      ? filledRow(calculation, field, entry, view)
      : { ...emptyReading(field, quantity, view), offer: offerText(calculation, field, view) }),
  };
}
