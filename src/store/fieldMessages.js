// What a field says under its number.
import { formatNumber, fromSI, isAliasOpen, problemText, structureOf, toSI } from '../hydraulics';
import { followsAlias, problemsOf, unitsIn, valuesOf, variableIn } from './calculation';
import { furthestReach, isAmbiguous, numberIn, spelledUnit } from './numberEntry';

/** The problems that turn a field red. One that more keys could mend waits until the field is left. */
export function problemsToShow(calculation, focusKey, entry) {
  const problems = Object.entries(problemsOf(calculation)).filter(([, { code }]) => code !== 'missing');
  const only = (isShown) => Object.fromEntries(problems.filter(isShown));
  if (!entry) return only(() => true);

  const variable = variableIn(calculation, focusKey);
  const [unit, keyUnit] = unitsIn(calculation, variable);
  if (numberIn(entry.text) === undefined)
    return only(([key]) => key !== focusKey || ![unit, keyUnit].some((named) => spelledUnit(entry, named)));

  const reach = toSI(furthestReach(entry.text), unit);
  const furthest = Math.max(calculation.inputs[focusKey], Math.min(reach, variable.max));
  const lasting = problemsOf(calculation, { [focusKey]: furthest });
  return only(([key, { code }]) => lasting[key]?.code === code && !followsAlias(calculation, key, focusKey));
}

const unreadableText = (text) =>
  isAmbiguous(text)
    ? `This could mean ${text.replace(',', '').trim()} or ${text.replace(',', '.').trim()}. Type the one you mean.`
    : 'This is not a plain number. Use only digits and one decimal mark.';

/** Points to each key that would make the typed digits valid. */
function keyHints(calculation, variable, isTyping) {
  const { key, alias } = variable;
  const [unit, keyUnit] = unitsIn(calculation, variable);
  const number = fromSI(calculation.inputs[key], unit);
  const digits = formatNumber(number, 0, { significant: 12 });
  const steps = isTyping ? 'press' : `type ${digits} and press`;
  const hint = (label, value, keyName = label) =>
    !problemsOf(calculation, { [key]: value })[key] && `For ${digits} ${label}, ${steps} the ${keyName} key.`;

  function aliasHint() {
    const values = valuesOf(calculation);
    const [, aliasUnit] = unitsIn(calculation, alias);
    if (isAliasOpen(alias, values))
      return hint(
        `${aliasUnit.label} of ${alias.name}`,
        alias.to(toSI(number, aliasUnit), values),
        alias.name,
      );
    const needs = alias.needs.map((needed) => variableIn(calculation, needed).symbol).join(' and ');
    return `The ${alias.name} key needs ${needs} as inputs.`;
  }

  return [alias && number > 0 && aliasHint(), keyUnit && hint(keyUnit.label, toSI(number, keyUnit))];
}

/** Why a red field is red, and what would mend it. */
export function problemMessage(calculation, variable, problem, reader, isTyping) {
  const unreadable = calculation.unreadable[variable.key];
  if (unreadable) return unreadableText(unreadable);
  const structure = structureOf(calculation.structureType);
  const { key } = variable;
  // A value a little over another field's is no slip of unit, and one that the toggle converted was never typed.
  const isFarOver = key in problemsOf(calculation, { [key]: calculation.inputs[key] / 2 });
  const maySlip = reader.digitsTyped(variable) && (isTyping || isFarOver || problem.code === 'too-large');
  const hints = maySlip ? keyHints(calculation, variable, isTyping) : [];
  return [problemText(structure, variable, problem, valuesOf(calculation), reader), ...hints]
    .filter(Boolean)
    .join(' ');
}

/** An entry comes back when its variable stops being the unknown, and must not be taken for the answer. */
export function passedOverMessage({ passedOver, solveFor, inputs }, variable, reader) {
  const { key } = variable;
  if (passedOver?.key !== key || key === solveFor) return undefined;
  const [entry, answer] = [inputs[key], passedOver.value].map((value) => reader.inWords(variable, value));
  return entry === answer ? undefined : `This is your earlier entry. The last result was ${answer}.`;
}
