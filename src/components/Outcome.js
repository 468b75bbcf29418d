import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { describeFailure, describeResult, drawResult, drawSketch, withUnit } from '../hydraulics';
import { LiveRegion } from './announcements';
import { Answer } from './Answer';
import { CrossSection } from './CrossSection';
import { Givens } from './Givens';
import { Notice } from './Notice';
import { ReadingRow } from './ReadingRow';
import { useReveal } from './RevealingScroll';

const Readings = ({ readings }) =>
  readings.map(({ key, ...reading }) => <ReadingRow key={key} {...reading} testID={`value-${key}`} />);

const remarksOf = ({ basis, regime }) => [basis, regime].filter(Boolean);

function inSpeech(solved, failure) {
  if (!solved) return failure && `${failure.headline}. ${failure.detail}`;
  const { title, text, unit } = solved.answer;
  return [`${title}: ${withUnit(text, unit)}`, ...remarksOf(solved), ...solved.notes].join('. ');
}

/**
 * What Calc gave, over the drawing. `calculation` is null for a draft, which shows only the sketch.
 * While `isWanted`, each new result is brought into view.
 */
export const Outcome = memo(function Outcome({ structureType, calculation, decimals, isWanted }) {
  const result = calculation?.result;
  const solved = useMemo(
    () => (result?.status === 'solved' ? describeResult(calculation, decimals) : undefined),
    [result, calculation, decimals],
  );
  const failure = result?.status === 'failed' ? describeFailure(calculation, decimals) : undefined;

  // A new result arrives over three frames, so that its answer waits for nothing. An old one goes at once.
  const second = useDeferredValue(result);
  const third = useDeferredValue(second);
  const drawn = solved && second === result ? calculation : null;
  const drawing = useMemo(
    () => (drawn ? drawResult(drawn, decimals) : drawSketch(structureType)),
    [drawn, decimals, structureType],
  );

  const answerRef = useRef(null);
  const withDrawingRef = useRef(null);
  const targetRef = drawn ? withDrawingRef : answerRef;
  useReveal({ targetRef: isWanted && result ? targetRef : undefined, cause: result });

  const { key, ...answer } = solved?.answer ?? {};
  return (
    <>
      <View ref={withDrawingRef} collapsable={false}>
        <LiveRegion ref={answerRef} announcement={inSpeech(solved, failure)}>
          {failure ? <Notice isError {...failure} /> : null}
          {solved ? (
            <Answer {...answer} remark={remarksOf(solved).join('\n')} testID={`value-${key}`} />
          ) : null}
          {drawn ? <Readings readings={solved.highlights} /> : null}
          {drawn ? solved.notes.map((note) => <Notice key={note} detail={note} />) : null}
        </LiveRegion>
        {drawn ? <Givens givens={solved.givens} /> : null}
        <CrossSection drawing={drawing} risesFor={drawn?.result} />
        {/* The first detail comes into view too, to show that the list goes on. */}
        {drawn ? <Readings readings={solved.details.slice(0, 1)} /> : null}
      </View>
      {solved && third === result ? <Readings readings={solved.details.slice(1)} /> : null}
    </>
  );
});
