import styled, { useTheme } from 'styled-components/native';
import { size, space } from '../styles/tokens';
import { Type } from './Type';

const Panel = styled.View`
  padding: ${space.s}px ${space.m}px;
  background-color: ${({ theme }) => theme.roles.result.fill};
  border-left-width: ${size.roleBar}px;
  border-left-color: ${({ theme }) => theme.roles.result.ink};
`;

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: ${space.s}px;
`;

const grow = { flexGrow: 1 };
const shrink = { flexShrink: 1 };

export function Answer({ title, text, unit, second, regime, testID }) {
  const { ink } = useTheme().roles.result;
  return (
    <Panel accessible>
      <Type variant="strong" colour={ink}>
        {title}
      </Type>
      <Line>
        <Type variant="answer" testID={testID} style={shrink} selectable>
          {text}
        </Type>
        <Type variant="key" style={grow}>
          {unit}
        </Type>
        <Type soft>{second}</Type>
      </Line>
      {regime ? <Type>{regime}</Type> : null}
    </Panel>
  );
}
