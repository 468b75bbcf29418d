import { memo } from 'react';
import styled from 'styled-components/native';
import { formatNumber } from '../hydraulics';
import { size, space } from '../styles/tokens';
import { Fill, ruled } from './layout';
import { Touchable } from './Touchable';
import { Type } from './Type';

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.m}px;
  min-height: ${size.row}px;
  padding: ${space.xs}px ${space.l}px;
  ${ruled};
`;

const asText = (n) => formatNumber(n, 3);

export const MaterialRow = memo(function MaterialRow({ material, onPick }) {
  const { id, name, nMin, nTypical, nMax } = material;
  const range = nMin === nMax ? 'One published value' : `${asText(nMin)} to ${asText(nMax)}`;
  return (
    <Line
      testID={`material-${id}`}
      aria-label={`${name}, ${range}, ${asText(nTypical)} typical`}
      onPress={() => onPick(nTypical)}
    >
      <Fill>
        <Type>{name}</Type>
        <Type variant="small" soft>
          {range}
        </Type>
      </Fill>
      <Type variant="title">{asText(nTypical)}</Type>
    </Line>
  );
});
