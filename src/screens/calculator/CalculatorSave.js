import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SaveDialog } from '../../components/records/SaveDialog';
import { structureOf } from '../../hydraulics';
import { formatDate } from '../../services/dates';
import { NAME_LENGTH, NOTES_LENGTH, outcomeOf } from '../../services/records/record';
import { selectCalculation } from '../../store/calculator/selectors';
import { calculatorEvents as events } from '../../store/calculator/slice';
import { loadSaved, saveCalculation, selectRecord } from '../../store/savedSlice';
import { selectDecimals } from '../../store/settingsSlice';

const LIMITS = { name: NAME_LENGTH, notes: NOTES_LENGTH };

/** A result is worth more than a draft or a failure, and so is whatever another tab has saved since. */
const isWorthKeeping = (stored, { result, record }) =>
  (stored.status === 'solved' && result?.status !== 'solved') || stored.updatedAt !== record.updatedAt;

export function CalculatorSave({ onClose }) {
  const dispatch = useDispatch();
  const calculation = useSelector(selectCalculation);
  const decimals = useSelector(selectDecimals);
  const { structureType, record, unsentLabel } = calculation;
  const stored = useSelector((state) => selectRecord(state, record?.id));
  const [openedAt] = useState(Date.now);
  const usual = record ?? { name: `${structureOf(structureType).name} ${formatDate(openedAt)}`, notes: '' };
  const [label, setLabel] = useState(unsentLabel ?? usual);

  // Another browser tab may have changed the record.
  useEffect(() => {
    dispatch(loadSaved());
  }, [dispatch]);

  function close(unsent) {
    dispatch(events.saveDismissed(unsent));
    onClose();
  }

  // Text that was typed and then dismissed, not cancelled, is offered again. A browser's Back dismisses too.
  const dismiss = () => close(label.name === usual.name && label.notes === usual.notes ? undefined : label);
  usePreventRemove(true, dismiss);

  const save = (details) =>
    dispatch(saveCalculation({ calculation, shown: stored, ...details }))
      .unwrap()
      .then(onClose);

  const storedSummary = stored && {
    name: stored.name,
    outcome: outcomeOf(stored, decimals),
    isWorthKeeping: isWorthKeeping(stored, calculation),
  };

  return (
    <SaveDialog
      name={label.name}
      notes={label.notes}
      stored={storedSummary}
      limits={LIMITS}
      onSave={save}
      onChange={setLabel}
      onDismiss={dismiss}
      onCancel={() => close()}
    />
  );
}
