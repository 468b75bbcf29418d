// The pad's status line: { text, tone }, with the `fieldKey` that it is about, if any.
import { amountOf, describeAnswer, nameOf, planOf, solve, titleOf } from '../../hydraulics';
import { inputsOf, notationOf } from '../entry/entries';
import { hintFor } from '../entry/hints';
import { problemMessage, problemsOf } from '../entry/problems';

function preview(calculation, { decimals }) {
  const result = solve({ ...calculation, inputs: inputsOf(calculation) });
  if (result.status !== 'solved') return { tone: 'invalid', text: `Preview: ${result.message}` };
  const answer = describeAnswer({ ...calculation, result }, decimals);
  const amounts = [amountOf(answer), answer.second].filter(Boolean).join(', ');
  return { tone: 'result', text: `Preview: ${planOf(calculation).unknown.symbol} = ${amounts}` };
}

function whyCalcIsOff(calculation, { reader, problems }, unready) {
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
}

/** Neither a preview nor a result may look sure while a hint stands, whose row may be out of view. */
export function statusOf(calculation, view, unready) {
  if (view.openedStandIn) return { tone: 'soft', text: `Type ${nameOf(view.openedStandIn)}` };
  let status = { text: '' };
  if (unready) status = whyCalcIsOff(calculation, view, unready);
  else if (!calculation.result) status = preview(calculation, view);
  if (unready && status.tone === 'invalid') return status;

  const hinted = planOf(calculation).inputFields.find(
    (field) => field.key !== view.typingKey && hintFor(calculation, field, view.problems),
  );
  if (!hinted) return status;
  const check = `Check ${nameOf(notationOf(calculation, hinted).quantity)}`;
  return {
    fieldKey: hinted.key,
    tone: 'caution',
    text: status.text ? `${check}. ${status.text}` : `${check}: it may be a slip`,
  };
}
