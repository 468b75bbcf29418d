import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageStyle } from '../../styles/page';
import { shape, space } from '../../styles/tokens';
import { View } from '../device/primitives';
import { Text } from './Text';
import { themedStyles } from './themedStyles';

export const useLayoutStyles = themedStyles((theme) => ({
  page: { ...pageStyle, backgroundColor: theme.page },
  // Keeps content to a readable width on a tablet or desktop.
  column: { width: '100%', maxWidth: shape.column, alignSelf: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  fill: { flex: 1 },
  padded: { paddingVertical: space.m, paddingHorizontal: space.l, gap: space.s },
  heading: { paddingTop: space.l, paddingBottom: space.xs, paddingHorizontal: space.l },
}));

export const Column = (props) => <View {...props} style={useLayoutStyles().column} />;
export const Row = (props) => <View {...props} style={useLayoutStyles().row} />;
export const Fill = (props) => <View {...props} style={useLayoutStyles().fill} />;
export const Padded = (props) => <View {...props} style={useLayoutStyles().padded} />;

/** Wraps children whose `minWidth` is a percentage. A phone counts a row's own padding in that, so `style` goes outside. */
export function Tiles({ style, children }) {
  return (
    <View style={style}>
      <View style={useLayoutStyles().tiles}>{children}</View>
    </View>
  );
}

/** A whole screen, clear of a notch at either side. */
export function Page(props) {
  const { left, right } = useSafeAreaInsets();
  return <View {...props} style={[useLayoutStyles().page, { paddingLeft: left, paddingRight: right }]} />;
}

export const Heading = (props) => (
  <Text variant="title" role="heading" aria-level={2} style={useLayoutStyles().heading} {...props} />
);

/** The content style of a list that runs to the bottom of the screen, clear of the home bar. */
export function useListStyle() {
  const { bottom } = useSafeAreaInsets();
  return [useLayoutStyles().column, { paddingBottom: bottom + space.l }];
}

/** It takes the focus, so that a keyboard can scroll a page that holds only text. */
export const ScrollPage = (props) => (
  <ScrollView tabIndex={0} contentContainerStyle={useListStyle()} {...props} />
);
