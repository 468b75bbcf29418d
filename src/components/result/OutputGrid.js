import { memo } from 'react';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { Tiles } from '../base/layout';
import { View } from '../device/primitives';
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
  stackedCell: { paddingVertical: 1 },
  about: { width: '100%', paddingTop: space.xs },
  aboutColumn: { paddingTop: space.xs },
}));

const Cell = memo(function Cell({ name, label, text, unit, style }) {
  return (
    <Text variant="small" ink="soft" style={style}>
      {`${label}\n`}
      <Text variant="title" testID={`value-${name}`}>
        {text}
      </Text>
      {withUnit('', unit)}
    </Text>
  );
});

const cellsOf = (outputs, style) =>
  outputs.map(({ key, label, text, unit }) => (
    <Cell key={key} name={key} label={label} text={text} unit={unit} style={style} />
  ));

const aboutLine = (about, style) =>
  about ? <Text variant="smallStrong" style={style}>{`At ${about}`}</Text> : null;

/** `about` names the pipe that the outputs are of. */
export function OutputGrid({ outputs, about }) {
  const styles = useStyles();
  if (outputs.length === 0) return null;
  return (
    <Tiles style={styles.grid}>
      {aboutLine(about, styles.about)}
      {cellsOf(outputs, styles.cell)}
    </Tiles>
  );
}

export function OutputColumn({ outputs, about }) {
  const styles = useStyles();
  return (
    <View>
      {aboutLine(about, styles.aboutColumn)}
      {cellsOf(outputs, styles.stackedCell)}
    </View>
  );
}
