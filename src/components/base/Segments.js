import { memo } from 'react';
import { shape, space } from '../../styles/tokens';
import { Touchable } from '../touch/Touchable';
import { View } from '../device/primitives';
import { Text } from './Text';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: shape.radius,
    overflow: 'hidden',
  },
  trackOnCover: { borderColor: theme.onCover },
  // Yoga and CSS share out spare room differently around a minWidth, so the label holds a segment's least width.
  segment: { minWidth: 0, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
  label: { minWidth: theme.size.touch - 2 * space.xs, textAlign: 'center' },
  // On a phone, a child that grows also stretches a track that has no width of its own.
  wide: { flexGrow: 1 },
  plain: { backgroundColor: theme.softInk },
  onCover: { backgroundColor: theme.onCover },
  // The unknown wears the colour of its field.
  result: { backgroundColor: theme.roles.result.ink },
}));

/**
 * One choice among a few, which wrap when they must. `options` are { value, label, spoken }, and each test id is
 * `${name}-${value}`. One that `isWide` fills its row.
 */
export const Segments = memo(function Segments({
  name,
  label,
  options,
  chosen,
  onChoose,
  tone = 'plain',
  isWide,
}) {
  const styles = useStyles();
  const isOnCover = tone === 'onCover';
  const [ink, chosenInk] = isOnCover ? ['onCover', 'cover'] : ['plain', 'page'];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnCover && styles.trackOnCover]}>
      {options.map(({ value, label: text, spoken }) => (
        <Touchable
          key={value}
          testID={`${name}-${value}`}
          group={name}
          role="radio"
          aria-checked={value === chosen}
          aria-label={spoken}
          onPress={() => onChoose(value)}
          style={[styles.segment, isWide && styles.wide, value === chosen && styles[tone]]}
        >
          <Text variant="control" ink={value === chosen ? chosenInk : ink} style={styles.label}>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

/** One of a structure's choices. `onChoices` gets { [its key]: the option }. */
export const ChoiceSegments = ({ choice: { key, label, options }, choices, onChoices }) => (
  <Segments
    isWide
    name={`choice-${key}`}
    label={label}
    options={Object.entries(options).map(([value, option]) => ({ value, label: option.label }))}
    chosen={choices[key]}
    onChoose={(value) => onChoices({ [key]: value })}
  />
);
