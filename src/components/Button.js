import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { CONTROL_TEXT_SCALE, size, space } from '../styles/tokens';
import { Icon } from './icons';
import { themedStyles } from './themedStyles';
import { Touchable } from './Touchable';
import { Type } from './Type';

const usePlates = themedStyles((theme) => ({
  main: { backgroundColor: theme.cover },
  plain: { backgroundColor: theme.raised, borderColor: theme.outline, borderWidth: 1 },
  key: { backgroundColor: theme.raised },
  function: { backgroundColor: theme.rule },
  danger: { backgroundColor: theme.roles.invalid.ink },
}));

// The theme colour of the label, where it is not the usual ink.
const INKS = { main: 'onCover', onCover: 'onCover', danger: 'page' };

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: size.radius,
  },
  label: { textAlign: 'center', flexShrink: 1 },
  evenShare: { flex: 1 },
});

/** For buttons in a row that share its width equally. */
export const { evenShare } = styles;

/** `tone` is one of the plates, or 'quiet' or 'onCover' for a button with none. */
export const Button = memo(function Button({
  label,
  icon,
  tone = 'plain',
  variant = 'strong',
  style,
  as: Surface = Touchable,
  ...props
}) {
  const ink = useTheme()[INKS[tone]];
  return (
    <Surface aria-label={label} {...props} style={[styles.plate, usePlates()[tone], style]}>
      {icon ? <Icon name={icon} colour={ink} size={label ? 20 : 24} /> : null}
      {label ? (
        <Type variant={variant} colour={ink} maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.label}>
          {label}
        </Type>
      ) : null}
    </Surface>
  );
});
