/**
 * A structure is data and one forward formula. `values` are a calculation's numbers by key, and `constants` those of
 * quantities/constants.js, all in SI.
 *
 * @typedef {object} Definition
 * @property {string} type Its name in stored records, which never changes.
 * @property {string} name
 * @property {string} [subtype] Its name among its family, on Home.
 * @property {string} [qualifier] What the header and the report add to its name.
 * @property {{ wall: string, water: string }} icon Two SVG paths on a 32-point square.
 * @property {Choice} [choice]
 *
 * @property {object[]} variables Its rows, in order: quantities/variables.js.
 * @property {object[]} [details] Optional variables that wait in one line under the rows.
 * @property {object[]} [limits] The design rules that may judge it: limits.js.
 * @property {object[]} [standIns] Quantities that may take a variable's row: quantities/variables.js.
 * @property {object[]} [rules] What must hold between inputs: rules.js.
 *
 * @property {(values, constants) => number} flow The forward formula.
 * @property {Object<string, (values, constants) => Method>} unknowns In the selector's order. The first is the default.
 *
 * @property {object[]} outputs What it gives beside the unknown: quantities/outputs.js.
 * @property {(values, constants) => object} measure Their values. One that is not finite is left out.
 * @property {(values, constants) => object} [capacity] Of a closed section: those that need no depth.
 * @property {Function[]} [notes] notes.js
 * @property {Sizes} [sizes]
 * @property {string[]} [remedies] The inputs that a fix may change.
 * @property {{ levelKey: string, fromKey?: string, topKey?: string }} rating The water level that it is rated by, and
 *   the inputs, if any, at which that starts and stops.
 *
 * @property {(string | { when: string, applies: Function, lines: string[] })[]} formulas For Info and the report.
 *   `applies({ values, constants, solveFor })` says whether a result used those lines.
 * @property {string[]} [constants] The keys of the constants that they use.
 * @property {string[]} assumptions
 * @property {string[]} references
 *
 * @property {(values) => object} outline What is drawn: drawing/drawing.js.
 * @property {object} sketch The values that are drawn before Calc.
 * @property {boolean} [isNominal] Its true shape is not known.
 */

/**
 * @typedef {object} Choice Which structure it really is.
 * @property {string} key
 * @property {string} label
 * @property {string} help
 * @property {Object<string, object>} options Each has a `label`, and the parts of the definition that it replaces. One
 *   of those may be a further `choice`. The first is the default.
 */

/**
 * @typedef {object} Sizes
 * @property {string} key The variable that a size is known by.
 * @property {string} heading
 * @property {(values, unitSystem) => { id: string, values: object }[]} listFor Rising in size.
 * @property {string} [choiceKey] A choice that only picks the SI list, and so stands in its heading.
 */

/**
 * @typedef {object} Method How an unknown is found from the forward formula alone. With neither `power` nor `inverse`
 *   it is searched for, so flow must rise or fall with it.
 * @property {number} [power] Flow goes as x^power, so x = (Q / Q at x = 1)^(1/power).
 * @property {(flow, flowAt) => number} [inverse] A closed form of another kind.
 * @property {number} [origin] The search is in the distance above this value.
 * @property {number} [lowest] With `highest`, narrows the variable's range.
 * @property {number} [highest]
 * @property {string} [limitKey] The input that the narrowing comes from.
 * @property {string} [limitWords] How a refusal describes the narrowed end, where no input names it.
 * @property {string} [vary] Another quantity to find, from which `finish(values, constants)` fills in the unknown.
 * @property {(values, constants) => number} [flow] Searched in place of the forward formula.
 */

export const byForwardFormula = () => ({});
export const bySearch = () => ({});
export const byPowerLaw = (power) => () => ({ power });

const OPTIONAL_PARTS = {
  details: [],
  limits: [],
  standIns: [],
  rules: [],
  notes: [],
  remedies: [],
  constants: [],
};

/**
 * A structure is a definition with its choices made. It also has `choices`, the option taken by key, and
 * `choicesAsked`, the Choices in order. Its `variables` take in its details and limits.
 */
function structureFrom(parts, choices, choicesAsked) {
  const whole = { ...OPTIONAL_PARTS, ...parts, choices, choicesAsked };
  const details = whole.details.map((detail) => ({ ...detail, optional: true, group: 'detail' }));
  const givenLimits = whole.limits.filter(({ group }) => group);
  return { ...whole, details, variables: [...whole.variables, ...details, ...givenLimits] };
}

/** Every structure that a definition can be, as a tree: { structure }, or a choice's { key, first, branches }. */
export function choiceTreeOf({ choice, ...shared }, choices = {}, choicesAsked = []) {
  if (!choice) return { structure: structureFrom(shared, choices, choicesAsked) };
  const branches = new Map(
    Object.entries(choice.options).map(([value, parts]) => [
      value,
      choiceTreeOf({ ...shared, ...parts }, { ...choices, [choice.key]: value }, [...choicesAsked, choice]),
    ]),
  );
  return { key: choice.key, first: [...branches.values()][0], branches };
}
