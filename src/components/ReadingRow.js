import { memo } from 'react';
import { View } from 'react-native';
import { space } from '../styles/tokens';
import { ruled } from './layout';
import { themedStyles } from './themedStyles';
import { Type } from './Type';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.l,
    ...ruled({ theme }),
  },
  title: { flex: 1, minWidth: '30%' },
  second: { flexShrink: 1, paddingRight: space.xs, textAlign: 'right' },
  value: { maxWidth: '50%' },
  unit: { minWidth: 38 },
}));

/** A name, its second reading, and its value. */
export const ReadingRow = memo(function ReadingRow({ title, text, unit, second, testID }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Type style={styles.title}>{title}</Type>
      {second ? (
        <Type variant="small" soft style={styles.second}>
          {second}
        </Type>
      ) : null}
      <Type variant="strong" testID={testID} style={styles.value}>
        {text}
      </Type>
      {unit === undefined ? null : (
        <Type variant="unit" soft style={styles.unit}>
          {unit}
        </Type>
      )}
    </View>
  );
});
