import { memo } from 'react';
import { variableOf } from '../../hydraulics';
import { shape, space } from '../../styles/tokens';
import { StructureIcon } from '../base/icons';
import { Fill, Heading, Tiles } from '../base/layout';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

const LAST_USED = 'Last used';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    paddingVertical: space.xs,
    paddingHorizontal: space.l,
    ...ruled(theme),
  },
  heading: { paddingTop: space.s, paddingHorizontal: space.l },
  tiles: { paddingHorizontal: space.xs, paddingBottom: space.xs, ...ruled(theme) },
  tile: {
    minWidth: '25%',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: shape.radius,
  },
  lastUsed: { backgroundColor: theme.sunken },
}));

const unknownsOf = (structure) =>
  Object.keys(structure.unknowns)
    .map((key) => variableOf(structure, key).shortLabel)
    .join(' · ');

/** A family of one is a row. A larger one is a heading over its members, so all 14 fit on one screen. */
export const FamilyGroup = memo(function FamilyGroup({ family, lastStructure, onOpen }) {
  const styles = useStyles();
  const buttonFor = ({ type }, style, words) => ({
    testID: `structure-${type}`,
    'aria-label': [family.name, words, type === lastStructure && LAST_USED].filter(Boolean).join(', '),
    style: [style, type === lastStructure && styles.lastUsed],
    onPress: () => onOpen(type),
  });
  const markFor = ({ type }) => (type === lastStructure ? <Text variant="small">{LAST_USED}</Text> : null);

  if (family.structures.length === 1) {
    const [structure] = family.structures;
    return (
      <Touchable {...buttonFor(structure, styles.row, unknownsOf(structure))}>
        <StructureIcon icon={structure.icon} />
        <Fill>
          <Text variant="strong">{family.name}</Text>
          <Text variant="small" ink="soft">
            {unknownsOf(structure)}
          </Text>
        </Fill>
        {markFor(structure)}
      </Touchable>
    );
  }

  return (
    <>
      <Heading variant="strong" style={styles.heading}>
        {family.name}
      </Heading>
      <Tiles style={styles.tiles}>
        {family.structures.map((structure) => (
          <Touchable key={structure.type} {...buttonFor(structure, styles.tile, structure.subtype)}>
            <StructureIcon icon={structure.icon} />
            <Text variant="unit">{structure.subtype}</Text>
            {markFor(structure)}
          </Touchable>
        ))}
      </Tiles>
    </>
  );
});
