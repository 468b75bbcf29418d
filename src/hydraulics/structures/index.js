import { choiceTreeOf } from './definition.js';
import { gutterComposite, gutterUniform } from './gutters/gutters.js';
import { orificeCircular, orificeGeneric, orificeRect } from './orifices/orifices.js';
import { rectChannel, trapChannel, vChannel } from './uniformFlow/channels.js';
import { circularPipe, ellipticalPipe } from './uniformFlow/pipes.js';
import { weirRect } from './weirs/rectangular.js';
import { weirCipolletti, weirGeneric, weirVNotch } from './weirs/weirs.js';

const DEFINITIONS = [
  ...[circularPipe, ellipticalPipe, rectChannel, trapChannel, vChannel].map((only) => [only.name, [only]]),
  ['Gutter', [gutterUniform, gutterComposite]],
  ['Weir', [weirRect, weirVNotch, weirCipolletti, weirGeneric]],
  ['Orifice', [orificeRect, orificeCircular, orificeGeneric]],
];

const TREES = new Map(
  DEFINITIONS.flatMap(([, members]) => members).map((definition) => [
    definition.type,
    choiceTreeOf(definition),
  ]),
);

/** Where `choices` lead: to a { structure }, or to the { key } of one that names no option. */
export function followChoices(structureType, choices) {
  let node = TREES.get(structureType) ?? { key: 'structureType' };
  while (node.branches) {
    const value = choices?.[node.key];
    node = value ? (node.branches.get(value) ?? { key: node.key }) : node.first;
  }
  return node;
}

/** A structure under its `choices`. A choice that is left out takes its first option. */
export const structureOf = (structureType, choices) => followChoices(structureType, choices).structure;

export const FAMILIES = DEFINITIONS.map(([name, members]) => ({
  name,
  structures: members.map(({ type }) => structureOf(type)),
}));

export const STRUCTURES = FAMILIES.flatMap((family) => family.structures);
