import { memo } from 'react';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: space.l,
    paddingRight: space.m,
    ...ruled(theme),
  },
  chosen: { backgroundColor: theme.sunken },
  name: { flex: 1.15 },
  cell: { flex: 1, textAlign: 'right' },
}));

function SizeRow({ id, values, text, unit, readings, isChosen, isOverfull, columns, onChoose }) {
  const styles = useStyles();
  const look = { variant: isChosen ? 'control' : 'unit', ink: isOverfull ? 'invalid' : 'plain' };
  const [mark, verdict] =
    (isOverfull && [' !', 'above its full flow']) || (isChosen && [' ✓', 'does the job']) || [];
  const amounts = readings.map((reading) => withUnit(reading.text, reading.unit));
  const spoken = [
    withUnit(text, unit),
    verdict,
    ...amounts.map((amount, index) => `${amount} ${columns[index]}`),
  ];
  return (
    <Touchable
      testID={`size-${id}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, isChosen && styles.chosen]}
      onPress={() => onChoose(values)}
    >
      <Text {...look} style={styles.name}>
        {isChosen ? (
          <Text {...look} testID="value-standardDiameter">
            {text}
          </Text>
        ) : (
          text
        )}
        {` ${unit}${mark ?? ''}`}
      </Text>
      {columns.map((heading, index) => (
        <Text key={heading} {...look} style={styles.cell}>
          {amounts[index] ?? '–'}
        </Text>
      ))}
    </Touchable>
  );
}

/** Standard sizes at this flow. A tap solves the depth in one. */
export const SizeList = memo(function SizeList({ sizes, onChoose }) {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.row}>
        {[sizes.heading, ...sizes.columns].map((heading, index) => (
          <Text key={heading} variant="small" ink="soft" style={index ? styles.cell : styles.name}>
            {heading}
          </Text>
        ))}
      </View>
      {sizes.rows.map((row) => (
        <SizeRow key={row.id} {...row} columns={sizes.columns} onChoose={onChoose} />
      ))}
    </>
  );
});
