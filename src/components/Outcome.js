import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { describeFailure, describeResult, drawResult, drawSketch, withUnit } from '../hydraulics';
import { Answer } from './Answer';
import { CrossSection } from './CrossSection';
import { LiveRegion } from './LiveRegion';
import { Notice } from './Notice';
import { ReadingRow } from './ReadingRow';

const rows = (readings = []) =>
  readings.map(({ key, ...reading }) => <ReadingRow key={key} {...reading} testID={`value-${key}`} />);

function announcementOf(solved, failure) {
  if (!solved) return failure && `${failure.headline}. ${failure.detail}`;
  const { answer, regime, notes } = solved;
  return [`${answer.title}: ${withUnit(answer.text, answer.unit)}`, regime, ...notes]
    .filter(Boolean)
    .join('. ');
}

/**
 * What Calc gave, over the drawing. `calculation` is null for a draft, which shows only the sketch.
 * `ref` marks the part that belongs in view after Calc.
 */
export const Outcome = memo(function Outcome({ structureType, calculation, decimals, ref }) {
  const status = calculation?.result.status;
  const solved = status === 'solved' ? describeResult(calculation, decimals) : undefined;
  const failure = status === 'failed' ? describeFailure(calculation, decimals) : undefined;
  const drawing = useMemo(
    () => (status === 'solved' ? drawResult(calculation, decimals) : drawSketch(structureType)),
    [status, calculation, decimals, structureType],
  );
  const { key: answerKey, ...answer } = solved?.answer ?? {};

  return (
    <>
      <View ref={ref} collapsable={false}>
        <LiveRegion announcement={announcementOf(solved, failure)}>
          {solved ? <Answer {...answer} regime={solved.regime} testID={`value-${answerKey}`} /> : null}
          {rows(solved?.highlights)}
          {solved?.notes.map((note) => (
            <Notice key={note} detail={note} />
          ))}
          {failure ? <Notice isError {...failure} /> : null}
        </LiveRegion>
        <CrossSection drawing={drawing} risesFor={calculation?.result} />
      </View>
      {rows(solved?.details)}
    </>
  );
});
