import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../styles/tokens';
import { columnStyle } from './layout';

/** The content style of a list that runs to the bottom of the screen, clear of the home bar. */
export function useListStyle() {
  const { bottom } = useSafeAreaInsets();
  return [columnStyle, { paddingBottom: bottom + space.l }];
}

/** It takes the focus, so that a keyboard can scroll a page that holds only text. */
export function ScrollPage(props) {
  return <ScrollView tabIndex={0} contentContainerStyle={useListStyle()} {...props} />;
}
