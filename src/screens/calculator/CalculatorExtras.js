import { shallowEqual, useSelector } from 'react-redux';
import { ExtrasLine } from '../../components/entry/ExtrasLine';
import { selectExtras } from '../../store/calculator/selectors';
import { useCalculatorEvents } from './useCalculatorEvents';

const isSameLine = ({ details: a, ...restOfA }, { details: b, ...restOfB }) =>
  shallowEqual(a, b) && shallowEqual(restOfA, restOfB);

export const CalculatorExtras = ({ verdict }) => (
  <ExtrasLine {...useSelector(selectExtras, isSameLine)} verdict={verdict} events={useCalculatorEvents()} />
);
