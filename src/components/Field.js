import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { withUnit } from '../hydraulics';
import { size, space } from '../styles/tokens';
import { useAnnouncement } from './announcements';
import { Button } from './Button';
import { ruled } from './layout';
import { themedStyles } from './themedStyles';
import { Touchable } from './Touchable';
import { Type } from './Type';

const UNIT_WIDTH = 48;
// Gives an empty field the height and baseline of a filled one.
const ZERO_WIDTH_SPACE = '\u200b';

const useSurfaces = themedStyles((theme) =>
  Object.fromEntries(
    Object.entries(theme.roles).map(([role, { ink, fill }]) => [
      role,
      {
        minHeight: size.row,
        justifyContent: 'center',
        paddingVertical: space.xs,
        paddingHorizontal: space.m,
        backgroundColor: fill,
        borderLeftColor: ink,
        borderLeftWidth: size.roleBar,
        ...ruled({ theme }),
      },
    ]),
  ),
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'flex-end' },
  leading: { flexGrow: 1, paddingRight: space.s },
  amount: { flexDirection: 'row', alignItems: 'baseline', flexShrink: 1 },
  value: { flexShrink: 1 },
  caret: { borderRightWidth: 2, paddingRight: 1 },
  unit: { minWidth: UNIT_WIDTH, paddingLeft: space.xs },
  second: { paddingRight: UNIT_WIDTH, flexShrink: 1, textAlign: 'right' },
  upward: { flexDirection: 'column-reverse' },
  leftward: { flexDirection: 'row-reverse' },
  ring: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderWidth: 2, pointerEvents: 'none' },
  // It takes the place of the unit, and lies over the row because a button cannot hold another.
  pick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: UNIT_WIDTH,
    paddingLeft: 0,
    paddingRight: 0,
  },
});

function Value({ testID, text, isFocused, isTyping, isDefault, ink }) {
  const theme = useTheme();
  // An old value shows as selected, because the first key replaces it.
  const focusStyle =
    text && !isTyping ? { backgroundColor: theme.selection } : [styles.caret, { borderRightColor: ink }];
  return (
    <Type
      variant="value"
      soft={isDefault ? !isFocused : false}
      testID={text ? testID : undefined}
      style={[styles.value, isFocused && focusStyle]}
    >
      {text || ZERO_WIDTH_SPACE}
    </Type>
  );
}

/** One variable's row. Its role is told by colour and by a word, and ends its accessibility label. */
export const Field = memo(function Field({
  name,
  role,
  message,
  hasMaterials,
  onFocus,
  onPick,
  ref,
  ...reading
}) {
  const { title, text, unit, second, isFocused, isDefault } = reading;
  const { ink } = useTheme().roles[role];
  const surface = useSurfaces()[role];
  const isResult = role === 'result';
  const aside = [second, isDefault && 'default'].filter(Boolean).join(', ');
  // Next moves the focus while a screen reader stays on the key.
  useAnnouncement(message ? `${title}: ${message}` : isFocused && title);
  const spoken = [title, withUnit(text, unit).trim(), message, aside, role];
  const Surface = isResult ? View : Touchable;
  const behaviour = isResult ? { role: 'group', accessible: true } : { onPress: () => onFocus(name) };

  return (
    <View ref={ref} collapsable={false}>
      <Surface
        testID={`field-${name}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-current={isFocused || undefined}
        style={surface}
        {...behaviour}
      >
        <View style={styles.line}>
          <Type style={styles.leading}>{title}</Type>
          <View style={styles.amount}>
            {/* The answer's test id is on its large copy, in the result. */}
            <Value {...reading} ink={ink} testID={isResult ? undefined : `value-${name}`} />
            <Type variant="unit" soft style={styles.unit}>
              {unit}
            </Type>
          </View>
        </View>
        {/* Written in the order of the label and laid out in reverse, so that speech and sight agree. */}
        <View style={styles.upward}>
          {message ? (
            <Type variant="unit" colour={ink} role="alert">
              {message}
            </Type>
          ) : null}
          <View style={styles.leftward}>
            <Type variant="small" soft style={styles.second}>
              {aside}
            </Type>
            <Type variant="small" colour={ink} style={styles.leading}>
              {role}
            </Type>
          </View>
        </View>
      </Surface>
      {isFocused ? <View style={[styles.ring, { borderColor: ink }]} /> : null}
      {hasMaterials ? (
        <Button
          testID="open-roughness"
          label="Pick"
          aria-label="Pick a material"
          variant="control"
          style={styles.pick}
          onPress={() => onPick(name)}
        />
      ) : null}
    </View>
  );
});
