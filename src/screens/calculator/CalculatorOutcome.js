import { memo, useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CrossSection } from '../../components/result/CrossSection';
import { Notices } from '../../components/result/Notices';
import { GRID_COLUMNS, OutputGrid } from '../../components/result/OutputGrid';
import { SizeList } from '../../components/result/SizeList';
import { drawResult, drawSketch } from '../../hydraulics';
import { selectOutcome, selectPlan, selectResultToReveal } from '../../store/calculator/selectors';
import { CalculatorRating } from './rating';
import { useCalculatorEvents } from './useCalculatorEvents';

// The sizes of a sized pipe take the room of the grid's second line, so that the drawing stays in view.
const outputsAboveDrawing = ({ sizes }) => (sizes?.isTheAnswer ? 1 : 2) * GRID_COLUMNS;

const Drawing = memo(function Drawing({ structure, solved }) {
  const drawing = useMemo(
    () => (solved ? drawResult(solved.calculation) : drawSketch(structure)),
    [solved, structure],
  );
  return <CrossSection drawing={drawing} risesFor={solved?.calculation.result} />;
});

export const CalculatorOutcome = memo(function CalculatorOutcome() {
  const events = useCalculatorEvents();
  const structure = useSelector((state) => selectPlan(state).structure);
  const { solved, failure } = useSelector(selectOutcome);
  const resultToReveal = useSelector(selectResultToReveal);

  // The drawing and the rating follow the numbers. Those of an old result go at once.
  const lagging = useDeferredValue(solved);
  const settled = lagging?.calculation.result === solved?.calculation.result ? solved : undefined;

  const sizeList = solved?.sizes ? (
    <SizeList key="sizes" sizes={solved.sizes} onChoose={events.sizeChosen} />
  ) : null;

  return (
    <>
      <Notices failure={failure} notes={solved?.notes} cause={resultToReveal} onFix={events.fixChosen} />
      {solved?.sizes?.isTheAnswer ? sizeList : null}
      {solved ? <OutputGrid outputs={solved.outputs.slice(0, outputsAboveDrawing(solved))} /> : null}
      <Drawing structure={structure} solved={settled} />
      {solved?.sizes?.isTheAnswer ? null : sizeList}
      {solved ? <OutputGrid outputs={solved.outputs.slice(outputsAboveDrawing(solved))} /> : null}
      {settled ? <CalculatorRating calculation={settled.calculation} decimals={settled.decimals} /> : null}
    </>
  );
});
