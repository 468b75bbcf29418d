import { memo, useCallback, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { Outcome } from '../components/Outcome';
import { useReveal } from '../components/RevealingScroll';
import { selectCalculation, selectCanUndoClear, selectFields } from '../store/calculatorSelectors';
import { calculatorEvents as events } from '../store/calculatorSlice';
import { selectDecimals } from '../store/settingsSlice';
import { space } from '../styles/tokens';

const atRight = { alignSelf: 'flex-end', paddingHorizontal: space.l };

/** The part of the Calculator that scrolls: the fields, then the result and its drawing. */
export const CalculatorSheet = memo(function CalculatorSheet({ isOnTop, onPickMaterial }) {
  const dispatch = useDispatch();
  const calculation = useSelector(selectCalculation);
  const fields = useSelector(selectFields);
  const decimals = useSelector(selectDecimals);
  const canUndoClear = useSelector(selectCanUndoClear);
  const focusedRef = useRef(null);

  const focusField = useCallback((key) => dispatch(events.fieldFocused(key)), [dispatch]);
  const clear = useCallback(
    () => dispatch(canUndoClear ? events.clearUndone() : events.clearPressed()),
    [dispatch, canUndoClear],
  );

  const { structureType, inputs, unreadable, result } = calculation;
  const focused = fields.find((field) => field.isFocused);
  // Nobody types blind: a key brings the field back, as does a message that moves it or a return to this screen.
  useReveal({
    targetRef: focusedRef,
    cause: [focused?.key, focused?.text, isOnTop, ...fields.map(({ message }) => message)].join(),
  });

  return (
    <>
      {fields.map(({ key, ...field }) => (
        <Field
          key={key}
          name={key}
          {...field}
          ref={field.isFocused ? focusedRef : undefined}
          onFocus={focusField}
          onPick={onPickMaterial}
        />
      ))}
      <Button
        testID="clear-entries"
        tone="quiet"
        variant="control"
        label={canUndoClear ? 'Undo' : 'Clear'}
        aria-label={canUndoClear ? 'Undo' : 'Clear all entries'}
        style={atRight}
        disabled={!canUndoClear && Object.keys({ ...inputs, ...unreadable }).length === 0}
        onPress={clear}
      />
      <Outcome
        isWanted={!focused}
        structureType={structureType}
        calculation={result ? calculation : null}
        decimals={decimals}
      />
    </>
  );
});
