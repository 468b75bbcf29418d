import { rectChannel, trapChannel, vChannel } from './channels.js';
import { gutterComposite, gutterUniform } from './gutters.js';
import { orificeCircular, orificeGeneric, orificeRect } from './orifices.js';
import { circularPipe, ellipticalPipe } from './pipes.js';
import { weirCipolletti, weirGeneric, weirRect, weirVNotch } from './weirs.js';

const OPTIONAL_PARTS = { standIns: [], rules: [], notes: [], remedies: [], constants: [], choices: {} };

/** A whole structure for each option of a definition's choice, with that option's parts laid over the shared ones. */
function variantsOf(definition) {
  const shared = { ...OPTIONAL_PARTS, ...definition };
  if (!definition.choice) return [shared];
  const { key, options } = definition.choice;
  return Object.entries(options).map(([value, parts]) => ({
    ...shared,
    ...parts,
    choices: { [key]: value },
  }));
}

const DEFINITIONS = [
  ...[circularPipe, ellipticalPipe, rectChannel, trapChannel, vChannel].map((only) => [only.name, [only]]),
  ['Gutter', [gutterUniform, gutterComposite]],
  ['Weir', [weirRect, weirVNotch, weirCipolletti, weirGeneric]],
  ['Orifice', [orificeRect, orificeCircular, orificeGeneric]],
];

const VARIANTS = new Map(
  DEFINITIONS.flatMap(([, members]) => members).map((definition) => [
    definition.type,
    variantsOf(definition),
  ]),
);

/** A structure under its `choices`. A choice that is left out takes its first option. */
export function structureOf(structureType, choices) {
  const variants = VARIANTS.get(structureType);
  const key = variants?.[0].choice?.key;
  const value = key && choices?.[key];
  return value ? variants.find((variant) => variant.choices[key] === value) : variants?.[0];
}

export const FAMILIES = DEFINITIONS.map(([name, members]) => ({
  name,
  structures: members.map(({ type }) => structureOf(type)),
}));

export const STRUCTURES = FAMILIES.flatMap((family) => family.structures);
