import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { CONTROL_TEXT_SCALE, size, space } from '../styles/tokens';
import { Touchable } from './Touchable';
import { Type } from './Type';

const Track = styled.View`
  flex-direction: row;
  border: 1px solid ${({ $ink }) => $ink};
  border-radius: ${size.radius}px;
  overflow: hidden;
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 0 ${space.xs}px;
`;

const Label = styled(Type).attrs({ variant: 'control', maxFontSizeMultiplier: CONTROL_TEXT_SCALE })`
  text-align: center;
`;

const TONES = {
  plain: (theme) => ({ edge: theme.outline, ink: theme.ink, chosenFill: theme.ink, chosenInk: theme.page }),
  onCover: (theme) => ({
    edge: theme.onCover,
    ink: theme.onCover,
    chosenFill: theme.onCover,
    chosenInk: theme.cover,
  }),
  // The unknown wears the colour of its field.
  result: (theme) => ({ ...TONES.plain(theme), chosenFill: theme.roles.result.ink }),
};

/** One choice among a few. `options` are { value, label, spoken }, and each test id is `${name}-${value}`. */
export const Segments = memo(function Segments({ name, label, options, chosen, onChoose, tone = 'plain' }) {
  const { edge, ink, chosenFill, chosenInk } = TONES[tone](useTheme());
  return (
    <Track role="radiogroup" aria-label={label} $ink={edge}>
      {options.map(({ value, label: text, spoken }) => (
        <Segment
          key={value}
          testID={`${name}-${value}`}
          role="radio"
          aria-checked={value === chosen}
          aria-label={spoken}
          onPress={() => onChoose(value)}
          style={value === chosen ? { backgroundColor: chosenFill } : undefined}
        >
          <Label colour={value === chosen ? chosenInk : ink}>{text}</Label>
        </Segment>
      ))}
    </Track>
  );
});
