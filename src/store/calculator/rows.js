// What a field's row shows.
import { describeAnswer, titleOf } from '../../hydraulics';
import { entryIn, isFilled, notationOf, quantityIn, suppliedEntry } from '../entry/entries';
import { hintFor } from '../entry/hints';
import { asShown } from '../entry/numberText';
import { problemMessage } from '../entry/problems';

export function answerRow(calculation, { key, variable }, { reader, decimals }) {
  const row = { key, role: 'result', title: titleOf(variable), unit: reader.units(variable).base.label };
  if (calculation.result?.status !== 'solved')
    return { ...row, text: '', placeholder: calculation.result ? 'no solution' : 'result' };
  const { text, second, remarks } = describeAnswer(calculation, decimals);
  return { ...row, text, second, remark: remarks.join('\n') };
}

function filledRow(calculation, field, entry, { reader, problems, typingKey }) {
  const quantity = quantityIn(field, entry.quantity);
  const remark = entry.material ?? (field.role === 'optional' ? 'optional' : undefined);
  if (entry.readsAs) return { remark, valueKey: quantity.key, text: 'Full', unit: '' };
  if (field.key === typingKey || entry.value === undefined)
    return { remark, text: asShown(entry.text ?? '') };
  const { text, second } = reader.readEntry(quantity, entry);
  const hint = hintFor(calculation, field, problems);
  return { remark, text, second, hintLead: hint?.lead, hint: hint?.label };
}

function emptyRow(calculation, field, { reader, used, focusKey }, quantity) {
  const { key, role, variable, quantities } = field;
  if (role === 'optional') {
    const assumed = quantities.find((candidate) => candidate.default && candidate.key in used);
    if (!assumed) return { text: '', placeholder: 'optional' };
    if (assumed !== variable)
      return {
        text: '',
        placeholder: assumed.defaultInWords,
        remark: 'optional',
        ...(key !== focusKey && { unit: '' }),
      };
    const { text } = reader.readEntry(variable, suppliedEntry(calculation, key, used[key]));
    return { text, isDefault: true, remark: 'optional, at its default' };
  }
  const answer = quantity === variable ? calculation.answers[key] : undefined;
  const offered = answer !== undefined && reader.readEntry(variable, suppliedEntry(calculation, key, answer));
  return {
    text: '',
    placeholder: 'required',
    offer: offered ? `Use ${offered.text} ${offered.unit}` : undefined,
  };
}

/** `view` is what all the rows share: { reader, used, problems, focusKey, typingKey }. */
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
      : emptyRow(calculation, field, view, quantity)),
  };
}
