import { memo, useRef } from 'react';
import { withUnit } from '../../hydraulics';
import { space } from '../../styles/tokens';
import { Button } from '../base/Button';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { themedStyles } from '../base/themedStyles';
import { useAnnouncement } from '../device/announcements';
import { useReveal } from '../device/RevealingScroll';
import { useDeviceFocus } from '../device/useDeviceKeys';
import { Amount, InputSurface, RowName, UNIT_WIDTH, useRowStyles } from './rowParts';
import { Suggestion } from './Suggestion';

// Gives an empty field's caret the height of a digit.
const ZERO_WIDTH_SPACE = '\u200b';

const useStyles = themedStyles((theme) => ({
  ring: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  caret: { borderRightWidth: 2, borderRightColor: theme.ink, paddingRight: 1 },
  // An old value shows as selected, because the first key replaces it.
  selected: { backgroundColor: theme.selection },
  aside: { paddingRight: space.s },
  message: { width: '100%', paddingBottom: space.xs },
  underPick: { position: 'relative' },
  // It takes the place of the unit, and lies over the row because a button cannot hold another.
  pick: {
    position: 'absolute',
    top: 0,
    right: space.s,
    width: UNIT_WIDTH - space.xs,
    paddingLeft: 0,
    paddingRight: 0,
  },
}));

function Value({ valueKey, text, isFocused, isTyping, isDefault }) {
  const styles = useStyles();
  const focusStyle = text && !isTyping ? styles.selected : styles.caret;
  return (
    <Text
      variant="value"
      ink={isDefault && !isFocused ? 'soft' : 'plain'}
      testID={text ? `value-${valueKey}` : undefined}
      style={[useRowStyles().number, isFocused && focusStyle]}
    >
      {text || ZERO_WIDTH_SPACE}
    </Text>
  );
}

/**
 * One input's row. Its role is told by colour, by a word unless it is required and filled, and at the end of its
 * accessibility label. It keeps itself in view while it `isFocused` on a screen that `isOnTop`.
 */
export const Field = memo(function Field({ name, isOnTop, onFocus, onPick, onHint, onOffer, ...row }) {
  const { title, remark, was, text, unit, second, placeholder, role, message, isFocused } = row;
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const wholeRef = useRef(null);
  const surfaceRef = useRef(null);

  // Nobody types blind: a key brings the field back, as does a return to this screen.
  const attention = isFocused && isOnTop && `${text} ${message}`;
  useReveal(wholeRef, attention);
  useDeviceFocus(surfaceRef, attention);
  useAnnouncement(message ? `${title}: ${message}` : isFocused && title);

  const aside = second || placeholder;
  const spoken = [title, remark, was, aside, withUnit(text, unit).trim(), message].filter(Boolean);

  return (
    <View ref={wholeRef} collapsable={false} style={row.hasMaterials ? styles.underPick : undefined}>
      <InputSurface
        ref={surfaceRef}
        $role={role}
        testID={`field-${name}`}
        aria-label={[...spoken, role].join(', ')}
        aria-current={isFocused}
        style={[rowStyles.row, isFocused && styles.ring]}
        onPress={() => onFocus(name)}
      >
        <RowName name={name} title={title} remark={remark} was={was} />
        <Amount
          unit={unit}
          aside={
            aside ? (
              <Text variant="unit" ink={second ? 'soft' : role} style={styles.aside}>
                {aside}
              </Text>
            ) : null
          }
        >
          <Value {...row} />
        </Amount>
        {message ? (
          <Text variant="unit" ink="invalid" role="alert" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </InputSurface>
      {row.hasMaterials ? (
        <Button
          testID="open-roughness"
          label="Pick"
          aria-label="Pick a material"
          variant="control"
          style={styles.pick}
          onPress={onPick}
        />
      ) : null}
      {row.hint ? (
        <Suggestion
          isCaution
          testID={`hint-${name}`}
          lead={row.hintLead}
          label={row.hint}
          onPress={() => onHint(name)}
        />
      ) : null}
      {row.offer ? (
        <Suggestion
          testID={`offer-${name}`}
          lead="Last result."
          label={row.offer}
          onPress={() => onOffer(name)}
        />
      ) : null}
    </View>
  );
});
