import { memo } from 'react';
import { View } from 'react-native';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';

export const GRID_COLUMNS = 3;

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: space.l, ...ruled(theme) },
  // A cell that needs more room, as with large text, takes it and pushes the next one down.
  cell: {
    minWidth: `${Math.floor(100 / GRID_COLUMNS)}%`,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingRight: space.xs,
  },
}));

export const OutputGrid = memo(function OutputGrid({ outputs }) {
  const styles = useStyles();
  if (outputs.length === 0) return null;
  return (
    <View style={styles.grid}>
      {outputs.map(({ key, label, text, unit }) => (
        <View key={key} accessible style={styles.cell}>
          <Text variant="small" ink="soft">
            {label}
          </Text>
          <Text variant="unit" ink="soft">
            <Text variant="title" testID={`value-${key}`}>
              {text}
            </Text>
            {withUnit('', unit)}
          </Text>
        </View>
      ))}
    </View>
  );
});
