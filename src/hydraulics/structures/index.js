import { rectChannel, trapChannel, vChannel } from './channels.js';
import { gutterComposite, gutterUniform } from './gutters.js';
import { orificeCircular, orificeGeneric, orificeRect } from './orifices.js';
import { circularPipe, ellipticalPipe } from './pipes.js';
import { weirCipolletti, weirGeneric, weirRect, weirVNotch } from './weirs.js';

const alone = (structure) => ({ name: structure.name, structures: [structure] });

export const FAMILIES = [
  ...[circularPipe, ellipticalPipe, rectChannel, trapChannel, vChannel].map(alone),
  { name: 'Gutter', structures: [gutterUniform, gutterComposite] },
  { name: 'Weir', structures: [weirRect, weirVNotch, weirCipolletti, weirGeneric] },
  { name: 'Orifice', structures: [orificeRect, orificeCircular, orificeGeneric] },
];

export const STRUCTURES = FAMILIES.flatMap((family) => family.structures);

const BY_TYPE = new Map(STRUCTURES.map((structure) => [structure.type, structure]));

export const structureOf = (structureType) => BY_TYPE.get(structureType);
