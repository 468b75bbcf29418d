import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SaveDialog } from '../components/SaveDialog';
import { structureOf } from '../hydraulics';
import { formatDate } from '../services/dates';
import { NAME_LENGTH, NOTES_LENGTH } from '../services/record';
import { selectCalculation } from '../store/calculatorSelectors';
import { saveCalculation } from '../store/savedSlice';

const LIMITS = { name: NAME_LENGTH, notes: NOTES_LENGTH };

export function CalculatorSave({ onClose }) {
  const dispatch = useDispatch();
  const calculation = useSelector(selectCalculation);
  const [openedAt] = useState(Date.now);
  const { structureType, record } = calculation;
  const initial = record ?? { name: `${structureOf(structureType).name} ${formatDate(openedAt)}`, notes: '' };

  const save = (details) =>
    dispatch(saveCalculation({ calculation, ...details }))
      .unwrap()
      .then(onClose);

  return (
    <SaveDialog
      initial={initial}
      overwrites={Boolean(record)}
      limits={LIMITS}
      onSave={save}
      onClose={onClose}
    />
  );
}
