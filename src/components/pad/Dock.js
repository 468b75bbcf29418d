import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutStyles } from '../base/layout';
import { View } from '../device/primitives';
import { themedStyles } from '../base/themedStyles';

const useStyles = themedStyles((theme) => ({
  tray: {
    padding: theme.size.gap,
    backgroundColor: theme.sunken,
    borderTopWidth: 1,
    borderTopColor: theme.rule,
  },
}));

/** Holds a screen's actions under the thumb, clear of the home bar. */
export function Dock({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={useStyles().tray}>
      <View style={[useLayoutStyles().column, { paddingBottom: bottom }]}>{children}</View>
    </View>
  );
}
