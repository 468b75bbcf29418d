import { memo, useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CrossSection, DrawingSpace } from '../../components/result/CrossSection';
import { Notices } from '../../components/result/Notices';
import { GRID_COLUMNS, OutputGrid } from '../../components/result/OutputGrid';
import { SizeList } from '../../components/result/SizeList';
import { Summary } from '../../components/result/Summary';
import { CANVASES, drawResult, drawSketch } from '../../hydraulics';
import { selectOutcome, selectPlan, selectResultToReveal } from '../../store/calculator/selectors';
import { CalculatorExtras } from './CalculatorExtras';
import { CalculatorRating } from './rating';
import { useCalculatorEvents } from './useCalculatorEvents';

const Drawing = memo(function Drawing({ structure, solved, canvas }) {
  const drawing = useMemo(
    () => (solved ? drawResult(solved.calculation, solved.decimals, canvas) : drawSketch(structure, canvas)),
    [solved, structure, canvas],
  );
  return <CrossSection drawing={drawing} risesFor={solved?.calculation.result} />;
});

export const CalculatorOutcome = memo(function CalculatorOutcome() {
  const events = useCalculatorEvents();
  const structure = useSelector((state) => selectPlan(state).structure);
  const { solved, failure } = useSelector(selectOutcome);
  const resultToReveal = useSelector(selectResultToReveal);
  const { sizes, verdict, fixes, notes, solvedPipe, outputs = [] } = solved ?? {};

  const canvas = solved ? CANVASES[sizes ? 'narrow' : 'whole'] : CANVASES.low;

  // The drawing and the rating follow the numbers. Those of an old result go at once.
  const lagging = useDeferredValue(solved);
  const settled = lagging?.calculation.result === solved?.calculation.result ? solved : undefined;

  return (
    <>
      <Notices
        failure={failure}
        verdict={verdict}
        fixes={fixes}
        notes={notes}
        cause={resultToReveal}
        onFix={events.fixChosen}
      >
        {solved || failure ? <CalculatorExtras verdict={verdict} /> : null}
      </Notices>
      {sizes ? (
        <SizeList
          sizes={sizes}
          choices={structure.choices}
          onChoose={events.sizeChosen}
          onChoices={events.seriesChosen}
        />
      ) : null}
      {/* The sizes take room, so the drawing then stands beside the outputs and stays in view. */}
      <Summary outputs={outputs.slice(0, GRID_COLUMNS)} about={solvedPipe} isSideBySide={Boolean(sizes)}>
        {solved && !settled ? (
          <DrawingSpace {...canvas} />
        ) : (
          <Drawing structure={structure} solved={settled} canvas={canvas} />
        )}
      </Summary>
      <OutputGrid outputs={outputs.slice(GRID_COLUMNS)} about={solvedPipe} />
      {settled ? (
        <CalculatorRating calculation={settled.calculation} decimals={settled.decimals} about={solvedPipe} />
      ) : null}
    </>
  );
});
