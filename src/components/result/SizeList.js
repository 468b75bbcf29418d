import { memo } from 'react';
import { amountOf } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { ChoiceSegments } from '../base/Segments';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { View } from '../device/primitives';
import { Touchable } from '../touch/Touchable';

const ROOMY_COLUMNS = 3;

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
    ...ruled(theme),
  },
  heading: { paddingVertical: 2 },
  withChoice: { paddingLeft: space.s },
  marked: { backgroundColor: theme.sunken },
  name: { width: 76 },
  // As wide as the series' two segments, so that the columns stay under their headings.
  nameByChoice: { width: 100 },
  choice: { width: 100 + space.s },
  cell: { flex: 1, textAlign: 'right' },
}));

/** With a further column there is no room for a velocity's unit in each cell, so it moves to the heading. */
const isTight = ({ columns }) => columns.length > ROOMY_COLUMNS;
const hasUnitInHeading = (sizes, unit) => isTight(sizes) && unit !== '%';

const flagged = (text, isMissed) => (isMissed ? `${text} !` : text);

function SizeRow({ row, sizes, onChoose }) {
  const { columns, isTheAnswer, choice } = sizes;
  const styles = useStyles();
  const { id, values, text, unit, isMarked, isMissed, cells } = row;
  const variant = isMarked ? 'control' : 'unit';
  const cellVariant = isTight(sizes) ? (isMarked ? 'smallStrong' : 'small') : variant;
  const inkOf = (misses) => (misses ? 'invalid' : 'plain');
  const spoken = [
    amountOf(row),
    isMarked && (isTheAnswer ? 'the standard size' : 'this pipe'),
    isMissed && 'under the least diameter',
    ...cells.map(
      (cell, index) => cell && `${columns[index].heading} ${amountOf(cell)}${cell.isMissed ? ' misses' : ''}`,
    ),
  ];
  return (
    <Touchable
      testID={`size-${id}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, isMarked && styles.marked]}
      onPress={() => onChoose(values)}
    >
      <Text variant={variant} ink={inkOf(isMissed)} style={choice ? styles.nameByChoice : styles.name}>
        {isMarked && isTheAnswer ? (
          <Text variant={variant} testID="value-standardDiameter">
            {text}
          </Text>
        ) : (
          text
        )}
        {flagged(` ${unit}`, isMissed)}
      </Text>
      {cells.map((cell, index) => (
        <Text key={index} variant={cellVariant} ink={inkOf(cell.isMissed)} style={styles.cell}>
          {cell
            ? flagged(hasUnitInHeading(sizes, cell.unit) ? cell.text : amountOf(cell), cell.isMissed)
            : '–'}
        </Text>
      ))}
    </Touchable>
  );
}

/** Sizes at this flow. A tap solves the depth in one. In SI the heading holds the choice of series. */
export const SizeList = memo(function SizeList({ sizes, choices, onChoose, onChoices }) {
  const styles = useStyles();
  const { choice } = sizes;
  return (
    <>
      <View style={[styles.row, choice ? styles.withChoice : styles.heading]}>
        {choice ? (
          <View style={styles.choice}>
            <ChoiceSegments choice={choice} choices={choices} onChoices={onChoices} />
          </View>
        ) : (
          <Text variant="small" ink="soft" aria-hidden style={styles.name}>
            {sizes.heading}
          </Text>
        )}
        {sizes.columns.map(({ heading, unit }) => (
          <Text key={heading} variant="small" ink="soft" aria-hidden style={styles.cell}>
            {hasUnitInHeading(sizes, unit) ? `${heading} (${unit})` : heading}
          </Text>
        ))}
      </View>
      {sizes.rows.map((row, place) => (
        <SizeRow key={place} row={row} sizes={sizes} onChoose={onChoose} />
      ))}
    </>
  );
});
