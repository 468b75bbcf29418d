import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../styles/tokens';
import { columnStyle } from './layout';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles((theme) => ({
  tray: { padding: space.xs, backgroundColor: theme.sunken, borderTopWidth: 1, borderTopColor: theme.rule },
  stack: { ...columnStyle, gap: space.xs },
}));

/** Holds a screen's actions under the thumb, clear of the home bar. */
export function Dock({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.tray, { paddingBottom: bottom + space.xs }]}>
      <View style={styles.stack}>{children}</View>
    </View>
  );
}
