import { memo } from 'react';
import styled from 'styled-components/native';
import { variableOf } from '../hydraulics';
import { size, space } from '../styles/tokens';
import { StructureIcon } from './icons';
import { Fill, Heading, ruled } from './layout';
import { Touchable } from './Touchable';
import { Type } from './Type';

const LAST_USED = 'Last used';

const marked = ({ theme, $isLast }) => $isLast && { backgroundColor: theme.sunken };

const WideButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.m}px;
  min-height: ${size.row + space.xs}px;
  padding: ${space.xs}px ${space.l}px;
  ${ruled};
  ${marked};
`;

const Tiles = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 0 ${space.xs}px ${space.xs}px;
  ${ruled};
`;

const Tile = styled(Touchable)`
  min-width: 25%;
  align-items: center;
  padding: ${space.xs}px 2px;
  border-radius: ${size.radius}px;
  ${marked};
`;

const unknownsOf = (structure) =>
  Object.keys(structure.unknowns)
    .map((key) => variableOf(structure, key).shortLabel)
    .join(' · ');

/** A family of one is a row. A larger one is a heading over its members, so all 14 fit on one screen. */
export const FamilyGroup = memo(function FamilyGroup({ family, lastStructure, onOpen }) {
  const buttonFor = ({ type }, ...words) => ({
    testID: `structure-${type}`,
    'aria-label': [...words, type === lastStructure && LAST_USED].filter(Boolean).join(', '),
    $isLast: type === lastStructure,
    onPress: () => onOpen(type),
  });
  const markFor = ({ type }) => (type === lastStructure ? <Type variant="small">{LAST_USED}</Type> : null);

  if (family.structures.length === 1) {
    const [structure] = family.structures;
    return (
      <WideButton {...buttonFor(structure, family.name, unknownsOf(structure))}>
        <StructureIcon icon={structure.icon} />
        <Fill>
          <Type variant="strong">{family.name}</Type>
          <Type variant="small" soft>
            {unknownsOf(structure)}
          </Type>
        </Fill>
        {markFor(structure)}
      </WideButton>
    );
  }

  return (
    <>
      <Heading style={{ paddingTop: space.s, paddingBottom: 0 }}>{family.name}</Heading>
      <Tiles>
        {family.structures.map((structure) => (
          <Tile key={structure.type} {...buttonFor(structure, family.name, structure.subtype)}>
            <StructureIcon icon={structure.icon} />
            <Type variant="unit">{structure.subtype}</Type>
            {markFor(structure)}
          </Tile>
        ))}
      </Tiles>
    </>
  );
});
