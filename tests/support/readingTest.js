// Reads every number as the user does, and compares it with the hand formulas.
import assert from 'node:assert/strict';
import { PHONE, SMALL_PHONE } from './browser.js';
import { assertInView, userTest } from './browserTest.js';
import { example, STRUCTURE_TYPES, unknownsOf } from './examples.js';
import { byHand, criticalByHand } from './handFormulas.js';

const LENGTH = ['ft', 'm'];
const FLOW = ['cfs', 'm³/s'];
const SLOPE = ['ft/ft', 'm/m'];
const STRESS = ['lb/ft²', 'Pa'];

// By key: the start of its title in the report, then its US unit and, if that differs, its SI one.
const QUANTITIES = {
  flow: ['Flow Q', ...FLOW],
  depth: ['Normal depth|Depth at curb|Depth above invert', ...LENGTH],
  diameter: ['Diameter', ...LENGTH],
  span: ['Span', ...LENGTH],
  rise: ['Rise D', ...LENGTH],
  height: ['Wall height|Height', ...LENGTH],
  freeboard: ['Freeboard', ...LENGTH],
  width: ['Width|Bottom width', ...LENGTH],
  leftSlope: ['Left side', 'H : 1V'],
  rightSlope: ['Right side', 'H : 1V'],
  slope: ['Slope', ...SLOPE],
  n: ['Manning', ''],
  crossSlope: ['Cross slope', ...SLOPE],
  roadSlope: ['Road slope', ...SLOPE],
  spread: ['Spread', ...LENGTH],
  gutterWidth: ['Gutter width', ...LENGTH],
  gutterSlope: ['Gutter slope', ...SLOPE],
  length: ['Crest length', ...LENGTH],
  head: ['Head', ...LENGTH],
  angle: ['Notch angle', 'deg'],
  coefficient: ['Coefficient', ''],
  exponent: ['Exponent', ''],
  area: ['Flow area|Area', 'ft²', 'm²'],
  velocity: ['Velocity V', 'ft/s', 'm/s'],
  wettedPerimeter: ['Wetted perimeter', ...LENGTH],
  hydraulicRadius: ['Hydraulic radius', ...LENGTH],
  topWidth: ['Top width', ...LENGTH],
  froude: ['Froude', ''],
  criticalDepth: ['Critical depth', ...LENGTH],
  criticalSlope: ['Critical slope', ...SLOPE],
  velocityHead: ['Velocity head', ...LENGTH],
  specificEnergy: ['Specific energy', ...LENGTH],
  shear: ['Mean shear', ...STRESS],
  maxShear: ['Greatest shear', ...STRESS],
  depthRatio: ['Percent full', '%'],
  flowRatio: ['Share of full flow', '%'],
  fullFlow: ['Full-flow capacity', ...FLOW],
  fullVelocity: ['Velocity flowing full', 'ft/s', 'm/s'],
  pavementFlow: ['Flow beyond the pan', ...FLOW],
  precastFullFlow: ['Full flow as precast', ...FLOW],
  frontalRatio: ['Frontal', ''],
};

const WEIR_COEFFICIENT_POWERS = { weirRect: '0.5', weirGeneric: '0.4' };

function unitOf(key, structureType, unitSystem) {
  const [, us, si = us] = QUANTITIES[key];
  const power = key === 'coefficient' && WEIR_COEFFICIENT_POWERS[structureType];
  if (power) return `${unitOf('head', structureType, unitSystem)}^${power}/s`;
  return unitSystem === 'US' ? us : si;
}

function expectedFor({ structureType, solveFor, known, inputs, answer }, unitSystem) {
  const isUS = unitSystem === 'US';
  const coefficient = structureType.startsWith('orifice')
    ? 0.6
    : { weirRect: isUS ? 3.33 : 1.84, weirVNotch: 0.58 }[structureType];
  return {
    ...(coefficient && { coefficient }),
    ...(structureType === 'rectChannel' && solveFor === 'height' && { freeboard: 0 }),
    // 2 by 3.2 ft is the 24 by 38 in size, of 5.1 ft² and a hydraulic radius of 0.613 ft.
    ...(known.span && isUS && { precastFullFlow: (1.486 / 0.013) * 5.1 * 0.613 ** (2 / 3) * 0.005 ** 0.5 }),
    ...(known.slope && criticalByHand(structureType, unitSystem, known)),
    ...byHand(structureType, unitSystem, known),
    ...known,
    ...inputs,
    [solveFor]: answer,
  };
}

/** The text must be the value to its last digit, with three significant digits or more, in the right unit. */
function assertReads(text, value, unit, name) {
  const [, digits, shownUnit] = text.match(/^([\d.]+) ?(.*)$/);
  const number = unit === '%' ? 100 * value : value;
  const lastDigit = 10 ** -digits.split('.')[1].length;
  const allowed = Math.min(lastDigit / 2, number / 200) + number * 1e-6;
  assert.ok(Math.abs(digits - number) <= allowed, `${name} reads ${text}, and is ${number}`);
  assert.equal(shownUnit, unit, name);
}

/** By key, each number with the unit that follows it. */
const readScreen = (user) =>
  user.page.evaluate(() =>
    Object.fromEntries(
      [...document.querySelectorAll('[data-testid^=value-]:not([data-testid^=size-] *)')].map((value) => [
        value.dataset.testid.slice(6),
        `${value.textContent} ${value.nextSibling?.textContent.trim() ?? ''}`,
      ]),
    ),
  );

/** Each table row as [title, value]. */
const readReport = (user) =>
  user
    .find('report-row')
    .evaluateAll((rows) => rows.map((row) => [row.firstChild.textContent, row.lastChild.textContent]));

async function assertOneScreen(user, { solveFor, inputs }, expected) {
  const outputs = (...keys) => keys.filter((key) => key in expected).map((key) => `value-${key}`);
  const rows = [solveFor, ...Object.keys(inputs)].map((key) => `field-${key}`);
  const isSmall = user.page.viewportSize().height === SMALL_PHONE.height;
  await assertInView(user, ...rows, ...(isSmall ? [] : [...outputs('velocity', 'froude'), 'cross-section']));
}

async function checkCalculation(user, calculation, unitSystem) {
  const { structureType, solveFor, inputs } = calculation;
  const expected = expectedFor(calculation, unitSystem);
  await user.tap(`solve-for-${solveFor}`);
  await user.fill(inputs);
  await user.tap('key-calc');
  await user.find('rating-table').waitFor();
  await assertOneScreen(user, calculation, expected);

  const screen = await readScreen(user);
  await user.tap('open-report');
  await user.sees('Formulas');
  const report = await readReport(user);
  assert.deepEqual(Object.keys(screen).sort(), Object.keys(expected).sort());
  for (const [key, value] of Object.entries(expected)) {
    // The standard size's table has some of the same titles, and comes before the outputs.
    const [, printed] = report.findLast(([title]) => new RegExp(`^(${QUANTITIES[key][0]})`).test(title));
    const unit = unitOf(key, structureType, unitSystem);
    assertReads(screen[key], value, unit, `${key} on the screen, solving ${solveFor},`);
    assertReads(printed, value, unit, `${key} in the report, solving ${solveFor},`);
  }
  await user.back();
  await user.tap('clear-entries');
}

/** All 62 calculations. Each system takes one of the two phone sizes. */
export function testEveryReading(unitSystem) {
  for (const structureType of STRUCTURE_TYPES) {
    userTest(
      `${structureType} in ${unitSystem} reads as by hand, on one screen and in its report`,
      async (user) => {
        await user.tap(`structure-${structureType}`);
        await user.tap(`units-${unitSystem}`);
        for (const solveFor of unknownsOf(structureType))
          await checkCalculation(user, example(structureType, solveFor, unitSystem), unitSystem);
      },
      { viewport: unitSystem === 'US' ? PHONE : SMALL_PHONE, reducedMotion: 'reduce' },
    );
  }
}
