import { memo } from 'react';
import styled from 'styled-components/native';
import { variableOf } from '../hydraulics';
import { CONTROL_TEXT_SCALE, space } from '../styles/tokens';
import { Column, Fill, ruled } from './layout';
import { Segments } from './Segments';
import { Type } from './Type';

const Bar = styled(Column)`
  flex-direction: row;
  align-items: center;
  gap: ${space.s}px;
  padding: ${space.xs}px ${space.s}px ${space.xs}px ${space.m}px;
  ${ruled};
`;

export const SolveForSelector = memo(function SolveForSelector({ structure, solveFor, onChoose }) {
  const options = Object.keys(structure.unknowns).map((value) => {
    const { shortLabel } = variableOf(structure, value);
    return { value, label: shortLabel, spoken: `Solve for ${shortLabel}` };
  });
  return (
    <Bar>
      <Type variant="small" soft maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
        {'Solve\nfor'}
      </Type>
      <Fill>
        <Segments
          name="solve-for"
          label="Solve for"
          tone="result"
          options={options}
          chosen={solveFor}
          onChoose={onChoose}
        />
      </Fill>
    </Bar>
  );
});
