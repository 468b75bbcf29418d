import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { calculatorEvents } from '../../store/calculator/slice';
import { chooseUnits, pressKey } from '../../store/calculator/thunks';

/** The calculator's events, as functions that dispatch themselves and never change. */
export function useCalculatorEvents() {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators({ ...calculatorEvents, chooseUnits, pressKey }, dispatch),
    [dispatch],
  );
}
