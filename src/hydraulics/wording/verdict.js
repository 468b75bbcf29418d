// A result against its limits.
import { fromSI } from '../quantities/units.js';
import { quantityOf } from '../quantities/variables.js';
import { limitOf } from '../solving/judge.js';
import { planOf } from '../solving/plan.js';
import { formatBrief, formatNumber } from './numbers.js';
import { amountOf, readSize, withUnit } from './readings.js';
import { resultReader } from './results.js';

const LIMIT_DIGITS = 5;
const MOST_DIGITS = 9;

const leadOf = ({ lead, side }) => lead ?? `at ${side}`;

const limitText = (number, digits = 0) =>
  formatNumber(number, 0, { significant: Math.max(digits, LIMIT_DIGITS) });

/** A value and its limit, to as many more `digits` as it takes for the two texts to bear the check out. */
function textsFor(value, allowed, side, passes, digits) {
  const texts = [formatBrief(value, digits), limitText(allowed, digits)];
  const [shown, shownLimit] = texts.map(Number);
  const looksToPass = side === 'most' ? shown <= shownLimit : shown >= shownLimit;
  return looksToPass === passes || digits === MOST_DIGITS
    ? texts
    : textsFor(value, allowed, side, passes, digits + 1);
}

/** The limits that `inputs` set, in one line: "at least 18 in diameter, at most 80 % full". */
export function describeLimits(structure, inputs, reader) {
  const phrases = structure.limits
    .filter(({ key, group }) => group === 'limit' && Number.isFinite(inputs[key]))
    .map((limit) => {
      const unit = reader.unitOf(limit);
      const amount = withUnit(limitText(fromSI(inputs[limit.key], unit)), unit.label);
      return withUnit(`${leadOf(limit)} ${amount}`, limit.after);
    });
  return phrases.join(', ');
}

/** Each check as { key, title, amount, after, rule, unit, passes }, in its limit's unit. */
export function describeChecks(calculation, decimals) {
  const { structure } = planOf(calculation);
  const reader = resultReader(calculation, decimals);
  return calculation.result.checks.map((check) => {
    const isFullFlow = check.key === 'fullFlow';
    const limit = limitOf(structure, check.key);
    const bounded = quantityOf(structure, isFullFlow ? 'flowRatio' : limit.bounds);
    const unit = reader.unitOf(isFullFlow ? bounded : limit);
    const [value, allowed] = (isFullFlow ? [check.value / check.limit, 1] : [check.value, check.limit]).map(
      (each) => fromSI(each, unit),
    );
    const digits = isFullFlow && value >= 100 ? 4 : 3;
    const [valueText, allowedText] = textsFor(value, allowed, limit.side, check.passes, digits);
    return {
      ...check,
      title: bounded.label,
      amount: withUnit(valueText, unit.label),
      after: limit.after,
      rule: `${leadOf(limit)} ${allowedText}`,
      unit: unit.label,
    };
  });
}

/** "3.33 ft/s full (at least 2)". Two limits on one value share its brackets. */
function listOf(checks) {
  const rules = new Map();
  for (const { amount, after, rule } of checks) {
    const value = withUnit(amount, after);
    rules.set(value, [...(rules.get(value) ?? []), rule]);
  }
  return [...rules].map(([value, some]) => `${value} (${some.join(', ')})`).join(', ');
}

/** What a limit that could not be checked asks for. */
export function describeUnchecked(calculation, decimals) {
  const { depthWithFreeboard } = calculation.result.outputs;
  if (depthWithFreeboard === undefined) return undefined;
  const height = quantityOf(planOf(calculation).structure, 'height');
  const amount = resultReader(calculation, decimals).limit(height, depthWithFreeboard, 'least');
  return `Needs a ${height.label.toLowerCase().split(' ')[0]} of ${amount}`;
}

/** After sizing, the pipe that the checks are of. */
function pipeJudged(calculation, decimals) {
  if (!planOf(calculation).isSizing) return undefined;
  const { standardDiameter: diameter } = calculation.result.outputs;
  return diameter
    ? amountOf(readSize({ diameter }, resultReader(calculation, decimals)))
    : 'The solved pipe (no standard size)';
}

/**
 * { outcome, text, shortfall }, where the outcome is 'meets', 'misses' or 'unchecked', and the shortfall is the part of
 * the text that is not met. With no limit given and nothing missed there is no verdict,
 * since nothing is called good without saying against what.
 */
export function describeVerdict(calculation, decimals = 3) {
  const checks = describeChecks(calculation, decimals);
  const given = checks.filter(({ key }) => key !== 'fullFlow');
  const overfull = checks.find(({ key, passes }) => key === 'fullFlow' && !passes);
  const [missed, met] = [false, true].map((outcome) =>
    listOf(given.filter(({ passes }) => passes === outcome)),
  );
  const unchecked = describeUnchecked(calculation, decimals);

  const pipe = pipeJudged(calculation, decimals);
  if (!overfull && !missed && !unchecked) {
    // A least diameter's check comes first, and names the standard size itself.
    const isNamed = given[0]?.key === 'minDiameter' && 'standardDiameter' in calculation.result.outputs;
    return met ? { outcome: 'meets', text: pipe && !isNamed ? `${pipe}: ${met}` : met } : undefined;
  }

  const shortfall = [
    overfull && `Over capacity: ${overfull.amount} of full flow`,
    missed && `${pipe ? `${pipe} misses` : 'Misses'}: ${missed}`,
    unchecked,
  ]
    .filter(Boolean)
    .join('. ');
  const outcome = overfull || missed ? 'misses' : 'unchecked';
  return { outcome, shortfall, text: met ? `${shortfall}. Meets: ${met}` : shortfall };
}
