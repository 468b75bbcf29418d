import { space } from '../../styles/tokens';
import { fillsOrWraps, ruled, themedStyles } from '../base/themedStyles';
import { View } from '../device/primitives';
import { OutputColumn, OutputGrid } from './OutputGrid';

const useStyles = themedStyles((theme) => ({
  stacked: ruled(theme),
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.l,
    ...ruled(theme),
  },
  // Narrower than this, the drawing's labels would be too small to read, and it goes under the outputs.
  drawing: fillsOrWraps(210),
}));

/** The leading `outputs`, above the drawing or beside it. `about` names the pipe that they are of. */
export function Summary({ outputs, about, isSideBySide, children }) {
  const styles = useStyles();
  const Outputs = isSideBySide ? OutputColumn : OutputGrid;
  return (
    <View style={isSideBySide ? styles.beside : styles.stacked}>
      <Outputs outputs={outputs} about={about} />
      <View style={isSideBySide ? styles.drawing : undefined}>{children}</View>
    </View>
  );
}
