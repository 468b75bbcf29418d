import { memo } from 'react';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { Tiles } from '../base/layout';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';

export const GRID_COLUMNS = 3;

const useStyles = themedStyles((theme) => ({
  grid: { paddingLeft: space.l, ...ruled(theme) },
  // A cell that needs more room, as with large text, takes it and pushes the next one down.
  cell: {
    minWidth: `${Math.floor(100 / GRID_COLUMNS)}%`,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingRight: space.xs,
  },
}));

const Cell = memo(function Cell({ name, label, text, unit }) {
  return (
    <Text variant="small" ink="soft" style={useStyles().cell}>
      {`${label}\n`}
      <Text variant="title" testID={`value-${name}`}>
        {text}
      </Text>
      {withUnit('', unit)}
    </Text>
  );
});

export function OutputGrid({ outputs }) {
  const styles = useStyles();
  if (outputs.length === 0) return null;
  return (
    <Tiles style={styles.grid}>
      {outputs.map(({ key, label, text, unit }) => (
        <Cell key={key} name={key} label={label} text={text} unit={unit} />
      ))}
    </Tiles>
  );
}
