// Ways on from an overflow or a missed check, each found by asking the solver.
import { fromSI, toSI } from '../quantities/units.js';
import { rangeProblem, variableOf } from '../quantities/variables.js';
import { limitOf, passesCapacity } from '../solving/judge.js';
import { planOf } from '../solving/plan.js';
import { solveWith } from '../solving/results.js';
import { nearestThat } from './nearestThat.js';

/** Whether the flow passes a crown, a bank or what a part-full opening can take. */
const overflows = ({ limitSide, bound }) => limitSide === 'most' && Boolean(bound?.limitKey);

const OVERFLOW = 'overflow';

/** The keys of the checks that a result misses and that changing `key` must mend. */
function missesOf(result, structure, key) {
  if (overflows(result)) return [OVERFLOW];
  const isSize = key === structure.rating.topKey;
  function counts(check) {
    const { isCapacity, bounds } = limitOf(structure, check.key);
    const isBetweenInputs = check.key in result.inputs && bounds in result.inputs;
    return isSize ? isCapacity : !isBetweenInputs;
  }
  return (result.checks ?? []).filter((check) => !check.passes && counts(check)).map((check) => check.key);
}

const PER_DECADE = 900;
const MOST_STEPS = 12 * PER_DECADE;

/** The numbers of three digits in order, with 1.00 as the 0th. */
function threeDigitNumber(index) {
  const decade = Math.floor(index / PER_DECADE);
  return Number(`${100 + index - decade * PER_DECADE}e${decade - 2}`);
}

/** Where a number falls among them. */
function placeOf(number) {
  const [digits, decade] = number.toExponential(9).split('e').map(Number);
  return decade * PER_DECADE + digits * 100 - 100;
}

/**
 * Goes one way from the given value until nothing is missed. Each check moves one way with the input, but not all the
 * same way, so it mends what is missed now and then looks again.
 */
function firstThatWorks(missesAt, given) {
  let step = 0;
  let missed = given;
  while (missed.length > 0) {
    const wanted = missed;
    step = nearestThat((trial) => !missesAt(trial).some((key) => wanted.includes(key)), step, MOST_STEPS);
    if (step === undefined) return undefined;
    missed = missesAt(step);
  }
  return step;
}

function nearestValue(request, result, variable, unit) {
  const { key } = variable;
  const { structure } = planOf(request);
  const given = request.inputs[key];
  const place = placeOf(fromSI(given, unit));
  const missed = missesOf(result, structure, key);
  if (missed.length === 0) return [];

  const found = [1, -1].flatMap((way) => {
    const start = way > 0 ? Math.floor(place + 1e-6) : Math.ceil(place - 1e-6);
    const valueAt = (step) => toSI(threeDigitNumber(start + way * step), unit);
    const resultAt = (step) => solveWith(request, { [key]: valueAt(step) });
    const missesAt = (step) =>
      rangeProblem(variable, valueAt(step)) ? [] : missesOf(resultAt(step), structure, key);
    const step = firstThatWorks(missesAt, missed);
    return step && resultAt(step).status === 'solved' ? valueAt(step) : [];
  });
  const change = (value) => Math.abs(Math.log(value / given));
  return found
    .filter((value) => !(value > given && value > request.inputs[variable.fixedUpTo]))
    .sort((a, b) => change(a) - change(b))
    .slice(0, 1)
    .map((value) => ({ key, values: { [key]: value } }));
}

function leastSize(request, result) {
  const { structure } = planOf(request);
  const { key, listFor } = structure.sizes;
  if (missesOf(result, structure, key).length === 0) return [];
  const size = listFor(request.inputs, request.unitSystem).find(({ values }) => {
    const { status, checks } = solveWith(request, values);
    return status === 'solved' && passesCapacity(structure, checks);
  });
  return size ? [{ key, values: size.values, isStandardSize: true }] : [];
}

/**
 * The least change to each input that works alone, as { key, values, isStandardSize }. `unitOf(variable)` is the unit
 * in which a value has three digits.
 */
export function fixesFor(request, unitOf) {
  const { structure, solveFor } = planOf(request);
  const result = solveWith(request);
  if (!overflows(result) && solveFor !== structure.rating.levelKey) return [];
  return [
    ...(structure.sizes ? leastSize(request, result) : []),
    ...structure.remedies
      .filter((key) => key in request.inputs)
      .map((key) => variableOf(structure, key))
      .flatMap((variable) => nearestValue(request, result, variable, unitOf(variable))),
  ];
}
