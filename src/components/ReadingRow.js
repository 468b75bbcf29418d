import styled from 'styled-components/native';
import { space } from '../styles/tokens';
import { ruled } from './layout';
import { Type } from './Type';

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: flex-end;
  column-gap: ${space.xs}px;
  padding: ${space.xs}px ${space.l}px;
  ${ruled};
`;

const grow = { flexGrow: 1 };
const beforeValue = { paddingRight: space.xs };
const unitColumn = { minWidth: 38 };

/** A name, its second reading, and its value. */
export function ReadingRow({ title, text, unit, second, testID }) {
  return (
    <Line accessible>
      <Type style={grow}>{title}</Type>
      {second ? (
        <Type variant="small" soft style={beforeValue}>
          {second}
        </Type>
      ) : null}
      <Type variant="strong" testID={testID}>
        {text}
      </Type>
      {unit === undefined ? null : (
        <Type variant="unit" soft style={unitColumn}>
          {unit}
        </Type>
      )}
    </Line>
  );
}
