import { Fragment, memo, useCallback, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useReveal } from '../../components/device/RevealingScroll';
import { AnswerRow } from '../../components/entry/AnswerRow';
import { Field } from '../../components/entry/Field';
import { SelectorRows } from '../../components/entry/SelectorRows';
import { Suggestion } from '../../components/entry/Suggestion';
import { isSizedForDepth } from '../../hydraulics';
import {
  selectCalculation,
  selectPlan,
  selectResultToReveal,
  selectRows,
} from '../../store/calculator/selectors';
import { selectRestorable } from '../../store/draftsSlice';
import { useCalculatorEvents } from './useCalculatorEvents';

function RestoreOffer() {
  const events = useCalculatorEvents();
  const draft = useSelector(selectRestorable);
  const isRecord = useSelector((state) => selectCalculation(state).record !== null);
  if (!draft) return null;
  return (
    <Suggestion
      testID="restore-entries"
      lead={isRecord ? 'This is as saved.' : undefined}
      label={isRecord ? 'Restore your unsaved edits' : 'Restore your last entries'}
      onPress={() => events.draftRestored(draft)}
    />
  );
}

export const CalculatorFields = memo(function CalculatorFields({ isOnTop, onOpen }) {
  const events = useCalculatorEvents();
  const { structure, solveFor } = useSelector(selectPlan);
  const rows = useSelector(selectRows);
  const canSizeForFull = useSelector((state) => isSizedForDepth(selectCalculation(state)));
  const pickMaterial = useCallback(() => onOpen('Roughness'), [onOpen]);

  // Calc shows the inputs from the top, as far as that leaves the answer in view.
  const result = useSelector(selectResultToReveal);
  const topRef = useRef(null);
  const answerRef = useRef(null);
  useReveal(topRef, result);
  useReveal(answerRef, result);

  const answerRow = ({ key, ...row }) => (
    <Fragment key="answer">
      <AnswerRow ref={answerRef} name={key} {...row} />
      {canSizeForFull ? (
        <Suggestion
          isCaution
          testID="size-for-full"
          label="Size it flowing full instead"
          onPress={() => events.sizeForFullChosen()}
        />
      ) : null}
    </Fragment>
  );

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
      <RestoreOffer />
      {rows.map((row) => (row.role === 'result' ? answerRow(row) : inputRow(row)))}
    </>
  );
});
