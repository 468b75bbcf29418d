import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SaveDialog } from '../components/SaveDialog';
import { structureOf } from '../hydraulics';
import { formatDate } from '../services/dates';
import { NAME_LENGTH, NOTES_LENGTH, outcomeOf } from '../services/record';
import { selectCalculation } from '../store/calculatorSelectors';
import { saveCalculation } from '../store/savedSlice';
import { selectDecimals } from '../store/settingsSlice';

const LIMITS = { name: NAME_LENGTH, notes: NOTES_LENGTH };

/** `onClose(unsent)` hands back text that was typed and then dismissed, not cancelled, to be offered again. */
export function CalculatorSave({ unsent, onClose }) {
  const dispatch = useDispatch();
  const calculation = useSelector(selectCalculation);
  const decimals = useSelector(selectDecimals);
  const { structureType, record } = calculation;
  const stored = useSelector((state) => state.saved.records.find(({ id }) => id === record?.id));
  const [openedAt] = useState(Date.now);
  const usual = record ?? { name: `${structureOf(structureType).name} ${formatDate(openedAt)}`, notes: '' };

  const close = (left) => onClose(left?.name === usual.name && left.notes === usual.notes ? undefined : left);

  const save = (details) =>
    dispatch(saveCalculation({ calculation, ...details }))
      .unwrap()
      .then(() => onClose());

  return (
    <SaveDialog
      initial={unsent ?? usual}
      overwrites={stored ? { name: stored.name, outcome: outcomeOf(stored, decimals) } : undefined}
      limits={LIMITS}
      onSave={save}
      onClose={close}
    />
  );
}
