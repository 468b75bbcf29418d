import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shape } from '../../styles/tokens';
import { View } from '../device/primitives';
import { themedStyles } from '../base/themedStyles';
import { RevealingScroll } from '../device/RevealingScroll';

const useStyles = themedStyles((theme) => ({
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 2 * shape.column, alignSelf: 'center' },
  left: { flex: 1, borderRightWidth: 1, borderRightColor: theme.rule },
  right: { flex: 1 },
}));

/** Lays out the Calculator: the `fields` above the `outcome` and the `pad`, or beside them. */
export function Workspace({ hasTwoColumns, fields, outcome, pad }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!hasTwoColumns) {
    return (
      <>
        <RevealingScroll>
          {fields}
          {outcome}
        </RevealingScroll>
        {pad}
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.left, { paddingBottom: bottom }]}>
        <RevealingScroll>{fields}</RevealingScroll>
      </View>
      <View style={styles.right}>
        <RevealingScroll tabIndex={0}>{outcome}</RevealingScroll>
        {pad}
      </View>
    </View>
  );
}
