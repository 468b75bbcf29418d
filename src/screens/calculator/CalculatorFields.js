import { memo, useCallback, useRef } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/base/Notice';
import { useReveal } from '../../components/device/RevealingScroll';
import { AnswerRow } from '../../components/entry/AnswerRow';
import { Field } from '../../components/entry/Field';
import { SelectorRows } from '../../components/entry/SelectorRows';
import { KeptEdits } from '../../components/records/KeptEdits';
import { WORK_NOT_KEPT } from '../../components/records/storageMessages';
import {
  selectHasKeptEdits,
  selectPlan,
  selectResult,
  selectResultToReveal,
  selectRows,
  selectWhyNotKept,
} from '../../store/calculator/selectors';
import { CalculatorExtras } from './CalculatorExtras';
import { useCalculatorEvents } from './useCalculatorEvents';

function KeptWork() {
  const events = useCalculatorEvents();
  const hasKeptEdits = useSelector(selectHasKeptEdits);
  const whyNotKept = useSelector(selectWhyNotKept);
  return (
    <>
      {hasKeptEdits ? (
        <KeptEdits onRestore={() => events.editsRestored()} onDiscard={() => events.editsDiscarded()} />
      ) : null}
      {whyNotKept ? <Notice role="alert" {...WORK_NOT_KEPT[whyNotKept]} /> : null}
    </>
  );
}

export const CalculatorFields = memo(function CalculatorFields({ isOnTop, onOpen }) {
  const events = useCalculatorEvents();
  const { structure, solveFor } = useSelector(selectPlan);
  const rows = useSelector(selectRows);
  const hasResult = useSelector((state) => selectResult(state) !== null);
  const pickMaterial = useCallback(() => onOpen('Roughness'), [onOpen]);

  // Calc shows the inputs from the top, as far as that leaves the answer in view.
  const result = useSelector(selectResultToReveal);
  const topRef = useRef(null);
  const answerRef = useRef(null);
  useReveal(topRef, result);
  useReveal(answerRef, result);

  const answerRow = ({ key, ...row }) => <AnswerRow key="answer" ref={answerRef} name={key} {...row} />;

  const inputRow = ({ key, ...row }) => (
    <Field
      key={key}
      name={key}
      {...row}
      isOnTop={isOnTop}
      onFocus={events.fieldFocused}
      onHint={events.hintTaken}
      onOffer={events.offerTaken}
      onPick={pickMaterial}
    />
  );

  return (
    <>
      <SelectorRows
        ref={topRef}
        structure={structure}
        solveFor={solveFor}
        onUnknown={events.unknownChosen}
        onChoices={events.optionChosen}
      />
      <KeptWork />
      {rows.map((row) => (row.role === 'result' ? answerRow(row) : inputRow(row)))}
      {/* After Calc this line heads the outcome, which in landscape is the other column. */}
      {hasResult ? null : <CalculatorExtras />}
    </>
  );
});
