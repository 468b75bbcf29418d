import { memo } from 'react';
import { CONTROL_TEXT_SCALE, shape, space } from '../../styles/tokens';
import { Touchable } from '../touch/Touchable';
import { Icon } from './icons';
import { Text } from './Text';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles((theme) => ({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderRadius: shape.radius,
  },
  wide: { flexGrow: 1 },
  label: { textAlign: 'center', flexShrink: 1 },

  main: { backgroundColor: theme.cover },
  plain: { backgroundColor: theme.raised, borderColor: theme.outline, borderWidth: 1 },
  key: { backgroundColor: theme.raised },
  function: { backgroundColor: theme.rule },
  lit: { backgroundColor: theme.ink },
  danger: { backgroundColor: theme.roles.invalid.ink },
}));

const INKS = { main: 'onCover', onCover: 'onCover', danger: 'page', lit: 'page' };

/** `tone` is one of the plates, or 'quiet' or 'onCover' for a button with none. One that `isWide` fills its row. */
export const Button = memo(function Button({
  label,
  icon,
  tone = 'plain',
  variant = 'strong',
  isWide,
  style,
  as: Surface = Touchable,
  ...props
}) {
  const styles = useStyles();
  return (
    <Surface aria-label={label} {...props} style={[styles.plate, styles[tone], isWide && styles.wide, style]}>
      {icon ? <Icon name={icon} ink={INKS[tone]} size={label ? 20 : 24} /> : null}
      {label ? (
        <Text
          variant={variant}
          ink={INKS[tone]}
          maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      ) : null}
    </Surface>
  );
});
