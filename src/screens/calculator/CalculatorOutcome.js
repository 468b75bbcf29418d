import { memo, useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CrossSection } from '../../components/result/CrossSection';
import { Notices } from '../../components/result/Notices';
import { GRID_COLUMNS, OutputGrid } from '../../components/result/OutputGrid';
import { Rating } from '../../components/result/Rating';
import { SizeList } from '../../components/result/SizeList';
import { drawResult, drawSketch } from '../../hydraulics';
import { buildRating, shareRating } from '../../services/rating';
import { selectOutcome, selectPlan, selectResultToReveal } from '../../store/calculator/selectors';
import { useCalculatorEvents } from './useCalculatorEvents';

// Sizes take the room of the grid's second line, so that the drawing stays in view.
const outputsAboveDrawing = ({ sizes }) => (sizes ? 1 : 2) * GRID_COLUMNS;

const Drawing = memo(function Drawing({ structure, solved }) {
  const drawing = useMemo(
    () => (solved ? drawResult(solved.calculation) : drawSketch(structure)),
    [solved, structure],
  );
  return <CrossSection drawing={drawing} risesFor={solved?.calculation.result} />;
});

const ResultRating = memo(function ResultRating({ solved: { calculation, decimals } }) {
  const rating = buildRating(calculation, decimals);
  return rating ? <Rating rating={rating} onShare={() => shareRating(calculation, rating)} /> : null;
});

export const CalculatorOutcome = memo(function CalculatorOutcome() {
  const events = useCalculatorEvents();
  const structure = useSelector((state) => selectPlan(state).structure);
  const { solved, failure } = useSelector(selectOutcome);
  const resultToReveal = useSelector(selectResultToReveal);

  // The drawing and what lies below it follow the answer by a frame. Those of an old result go at once.
  const lagging = useDeferredValue(solved);
  const settled = lagging?.calculation.result === solved?.calculation.result ? solved : undefined;

  return (
    <>
      <Notices failure={failure} notes={solved?.notes} cause={resultToReveal} onFix={events.fixChosen} />
      {solved?.sizes ? <SizeList sizes={solved.sizes} onChoose={events.sizeChosen} /> : null}
      {solved ? <OutputGrid outputs={solved.outputs.slice(0, outputsAboveDrawing(solved))} /> : null}
      <Drawing structure={structure} solved={settled} />
      {solved ? <OutputGrid outputs={solved.outputs.slice(outputsAboveDrawing(solved))} /> : null}
      {settled ? <ResultRating solved={settled} /> : null}
    </>
  );
});
