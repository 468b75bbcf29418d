import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { describeFailure, describeResult, drawResult, drawSketch, withUnit } from '../hydraulics';
import { LiveRegion } from './announcements';
import { Answer } from './Answer';
import { CrossSection } from './CrossSection';
import { Notice } from './Notice';
import { ReadingRow } from './ReadingRow';

const rows = (readings = []) =>
  readings.map(({ key, ...reading }) => <ReadingRow key={key} {...reading} testID={`value-${key}`} />);

const Headline = memo(function Headline({ solved, failure }) {
  if (!solved) {
    return (
      <LiveRegion announcement={failure ? `${failure.headline}. ${failure.detail}` : undefined}>
        {failure ? <Notice isError {...failure} /> : null}
      </LiveRegion>
    );
  }
  const { key, ...answer } = solved.answer;
  const spoken = [
    `${answer.title}: ${withUnit(answer.text, answer.unit)}`,
    solved.basis,
    solved.regime,
    ...solved.notes,
  ];
  return (
    <LiveRegion announcement={spoken.filter(Boolean).join('. ')}>
      <Answer
        {...answer}
        remark={[solved.basis, solved.regime].filter(Boolean).join('. ')}
        testID={`value-${key}`}
      />
      {rows(solved.highlights)}
      {solved.notes.map((note) => (
        <Notice key={note} detail={note} />
      ))}
    </LiveRegion>
  );
});

/**
 * What Calc gave, over the drawing. `calculation` is null for a draft, which shows only the sketch.
 * `ref` marks the part that belongs in view after Calc.
 */
export const Outcome = memo(function Outcome({ structureType, calculation, decimals, ref }) {
  const result = calculation?.result;
  const solved = useMemo(
    () => (result?.status === 'solved' ? describeResult(calculation, decimals) : undefined),
    [result, calculation, decimals],
  );
  const failure = result?.status === 'failed' ? describeFailure(calculation, decimals) : undefined;

  // A new result's drawing and details wait a frame, so that its answer need not. An old one's go at once.
  const isSettled = useDeferredValue(result) === result;
  const inFull = solved && isSettled ? calculation : null;
  const drawing = useMemo(
    () => (inFull ? drawResult(inFull, decimals) : drawSketch(structureType)),
    [inFull, decimals, structureType],
  );

  return (
    <>
      <View ref={ref} collapsable={false}>
        <Headline solved={solved} failure={failure} />
        <CrossSection drawing={drawing} risesFor={inFull?.result} />
      </View>
      {inFull ? rows(solved.details) : null}
    </>
  );
});
