import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { CONTROL_TEXT_SCALE, size, space } from '../styles/tokens';
import { Icon } from './icons';
import { Touchable } from './Touchable';
import { Type } from './Type';

const TONES = {
  main: (theme) => ({ fill: theme.cover, ink: theme.onCover }),
  plain: (theme) => ({ fill: theme.raised, ink: theme.ink, edge: theme.outline }),
  key: (theme) => ({ fill: theme.raised, ink: theme.ink }),
  function: (theme) => ({ fill: theme.rule, ink: theme.ink }),
  quiet: (theme) => ({ ink: theme.ink }),
  onCover: (theme) => ({ ink: theme.onCover }),
  danger: ({ roles, page }) => ({ fill: roles.invalid.ink, ink: page }),
};

const Plate = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.xs}px;
  padding: 0 ${space.s}px;
  border-radius: ${size.radius}px;
`;

export const Button = memo(function Button({
  label,
  icon,
  tone = 'plain',
  variant = 'strong',
  style,
  ...props
}) {
  const { fill, ink, edge } = TONES[tone](useTheme());
  const paint = { backgroundColor: fill, borderColor: edge, borderWidth: edge ? 1 : 0 };
  return (
    <Plate aria-label={label} {...props} style={[paint, style]}>
      {icon ? <Icon name={icon} colour={ink} size={label ? 20 : 24} /> : null}
      {label ? (
        <Type variant={variant} colour={ink} maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={centred}>
          {label}
        </Type>
      ) : null}
    </Plate>
  );
});

const centred = { textAlign: 'center', flexShrink: 1 };

/** Buttons in a row that share its width equally. */
export const evenShare = { flex: 1 };
