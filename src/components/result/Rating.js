import { space } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Heading, Padded } from '../base/layout';
import { TableNotShared } from '../base/TableNotShared';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { useAttempt } from '../base/useAttempt';
import { RatingCurve } from './RatingCurve';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: 3,
    paddingRight: space.l,
    ...ruled(theme),
  },
  cell: { flex: 1, textAlign: 'right' },
}));

function TableRow({ cells, ...look }) {
  const styles = useStyles();
  return (
    <View role="row" accessible style={styles.row}>
      {cells.map((cell, column) => (
        <Text key={column} role="cell" variant="unit" {...look} style={styles.cell}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** `onShare` gives a promise. */
export function Rating({ rating, about, onShare }) {
  const { attempt, error } = useAttempt();
  return (
    <View testID="rating">
      <Heading>{about ? `Rating at ${about}` : 'Rating'}</Heading>
      <RatingCurve {...rating} />
      <View testID="rating-table" role="table" aria-label="Rating">
        <TableRow cells={rating.headings} role="columnheader" variant="small" ink="soft" />
        {rating.rows.map((cells, index) => (
          <TableRow key={index} cells={cells} />
        ))}
      </View>
      {error ? <TableNotShared /> : null}
      <Padded>
        <Button testID="rating-share" label="Share the table as CSV" onPress={() => attempt(onShare)} />
      </Padded>
    </View>
  );
}
