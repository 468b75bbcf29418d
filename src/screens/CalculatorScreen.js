import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ActionBar } from '../components/ActionBar';
import { Dock } from '../components/Dock';
import { Header } from '../components/Header';
import { Page } from '../components/layout';
import { NumberPad } from '../components/NumberPad';
import { RevealingScroll } from '../components/RevealingScroll';
import { Segments } from '../components/Segments';
import { SolveForSelector } from '../components/SolveForSelector';
import { useDeviceKeys } from '../components/useDeviceKeys';
import { structureOf, UNIT_SYSTEMS } from '../hydraulics';
import { isEdited } from '../services/record';
import { selectCalculation, selectHasEntries, selectIsReady, selectPad } from '../store/calculatorSelectors';
import { calculatorEvents as events } from '../store/calculatorSlice';
import { chooseUnits, pressKey } from '../store/calculatorThunks';
import { CalculatorSave } from './CalculatorSave';
import { CalculatorSheet } from './CalculatorSheet';

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({ value, label: value, spoken: `${value} units` }));

// Each part subscribes to just what it shows, so a key redraws one field and not the screen.

const CalculatorKeys = memo(function CalculatorKeys({ isActive, onOpen }) {
  const dispatch = useDispatch();
  const pad = useSelector(selectPad, shallowEqual);
  const isReady = useSelector(selectIsReady);
  const canSave = useSelector(selectHasEntries);
  const canReport = useSelector((state) => selectCalculation(state).result?.status === 'solved');
  const onKey = useCallback((key) => dispatch(pressKey(key)), [dispatch]);
  const isPadOpen = pad !== null;
  useDeviceKeys({ isActive, isPadOpen, onKey });

  return (
    <NumberPad {...pad} isOpen={isPadOpen} isReady={isReady} onKey={onKey}>
      <ActionBar {...{ canSave, canReport, onOpen }} />
    </NumberPad>
  );
});

function selectChoices(state) {
  const calculation = selectCalculation(state);
  const { structureType, solveFor, unitSystem, record } = calculation;
  const savedName = isEdited(calculation) ? `Edited from ${record.name}` : record?.name;
  return { structure: structureOf(structureType), solveFor, unitSystem, savedName };
}

export function CalculatorScreen({ navigation }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { structure, solveFor, unitSystem, savedName } = useSelector(selectChoices, shallowEqual);
  const [isSaving, setIsSaving] = useState(false);
  const [unsentSave, setUnsentSave] = useState();

  const chooseUnknown = useCallback((key) => dispatch(events.unknownChosen(key)), [dispatch]);
  const pickMaterial = useCallback(
    (key) => navigation.navigate('Roughness', { variableKey: key }),
    [navigation],
  );
  const open = useCallback(
    (place) => {
      if (place !== 'Save') return navigation.navigate(place);
      dispatch(events.padClosed());
      return setIsSaving(true);
    },
    [dispatch, navigation],
  );

  function closeSave(unsent) {
    setUnsentSave(unsent);
    setIsSaving(false);
  }

  const subtitle = [structure.qualifier, savedName].filter(Boolean).join(' · ');
  return (
    <Page>
      <Header title={structure.name} subtitle={subtitle} onBack={navigation.goBack}>
        <Segments
          name="units"
          label="Unit system"
          tone="onCover"
          options={UNIT_OPTIONS}
          chosen={unitSystem}
          onChoose={(system) => dispatch(chooseUnits(system))}
        />
      </Header>
      <SolveForSelector structure={structure} solveFor={solveFor} onChoose={chooseUnknown} />
      <RevealingScroll>
        <CalculatorSheet isOnTop={isFocused} onPickMaterial={pickMaterial} />
      </RevealingScroll>
      <Dock>
        <CalculatorKeys isActive={isSaving ? false : isFocused} onOpen={open} />
      </Dock>
      {isSaving ? <CalculatorSave unsent={unsentSave} onClose={closeSave} /> : null}
    </Page>
  );
}
