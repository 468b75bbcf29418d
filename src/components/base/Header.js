import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_TEXT_SCALE, shape, space } from '../../styles/tokens';
import { Button } from './Button';
import { View } from '../device/primitives';
import { Text } from './Text';
import { fillsOrWraps, themedStyles } from './themedStyles';

const useStyles = themedStyles((theme) => ({
  cover: { backgroundColor: theme.cover },
  bar: {
    width: '100%',
    maxWidth: shape.column,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: theme.size.touch + space.xs,
    paddingRight: space.s,
  },
  wide: { maxWidth: 2 * shape.column },
  words: fillsOrWraps(130),
  first: { paddingLeft: space.l },
}));

export function Header({ title, subtitle, isWide, onBack, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const line = { ink: 'onCover', maxFontSizeMultiplier: CONTROL_TEXT_SCALE };
  return (
    <View style={[styles.cover, { paddingTop: top }]}>
      <View style={[styles.bar, isWide && styles.wide]}>
        {onBack ? <Button tone="onCover" icon="back" aria-label="Go back" onPress={onBack} /> : null}
        <View style={[styles.words, !onBack && styles.first]}>
          <Text variant="title" role="heading" aria-level={1} {...line}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" numberOfLines={1} {...line}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}
