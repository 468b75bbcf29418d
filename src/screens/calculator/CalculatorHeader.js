import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/base/Button';
import { Header } from '../../components/base/Header';
import { Segments } from '../../components/base/Segments';
import { UNIT_SYSTEMS } from '../../hydraulics';
import { isEdited } from '../../services/records/record';
import {
  selectCalculation,
  selectCanClear,
  selectCanUndoClear,
  selectPlan,
} from '../../store/calculator/selectors';
import { useCalculatorEvents } from './useCalculatorEvents';

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({ value, label: value, spoken: `${value} units` }));

function selectSavedName(state) {
  const calculation = selectCalculation(state);
  return isEdited(calculation) ? `Edited from ${calculation.record.name}` : calculation.record?.name;
}

function ClearButton() {
  const events = useCalculatorEvents();
  const canUndo = useSelector(selectCanUndoClear);
  const canClear = useSelector(selectCanClear);
  return (
    <Button
      testID="clear-entries"
      tone="onCover"
      variant="control"
      label={canUndo ? 'Undo' : 'Clear'}
      aria-label={canUndo ? 'Undo' : 'Clear all entries'}
      disabled={!(canUndo || canClear)}
      onPress={() => (canUndo ? events.clearUndone() : events.clearPressed())}
    />
  );
}

export const CalculatorHeader = memo(function CalculatorHeader(props) {
  const events = useCalculatorEvents();
  const { name, qualifier } = useSelector((state) => selectPlan(state).structure);
  const savedName = useSelector(selectSavedName);
  const unitSystem = useSelector((state) => selectCalculation(state).unitSystem);
  return (
    <Header title={name} subtitle={[savedName, qualifier].filter(Boolean).join(' · ')} {...props}>
      <ClearButton />
      <Segments
        name="units"
        label="Unit system"
        tone="onCover"
        options={UNIT_OPTIONS}
        chosen={unitSystem}
        onChoose={events.chooseUnits}
      />
    </Header>
  );
});
