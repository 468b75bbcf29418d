import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useDeviceKeys } from '../../components/device/useDeviceKeys';
import { ActionBar, OpenButton } from '../../components/pad/actions';
import { Dock } from '../../components/pad/Dock';
import { KeyRow } from '../../components/pad/Key';
import { NumberPad } from '../../components/pad/NumberPad';
import { StatusLine } from '../../components/pad/StatusLine';
import {
  selectFocusKey,
  selectHasEntries,
  selectIsPadOpen,
  selectIsReady,
  selectPad,
  selectResult,
  selectStatus,
} from '../../store/calculator/selectors';
import { useCalculatorEvents } from './useCalculatorEvents';

const Status = (props) => <StatusLine {...useSelector(selectStatus)} {...props} />;

const Keys = (props) => <NumberPad {...useSelector(selectPad)} {...props} />;

export const CalculatorPad = memo(function CalculatorPad({ isOnTop, onOpen }) {
  const { pressKey: onKey, fieldFocused, unitKeyPressed, textPasted } = useCalculatorEvents();
  const isPadOpen = useSelector(selectIsPadOpen);
  const hasFocusedField = useSelector((state) => selectFocusKey(state) !== null);
  const isReady = useSelector(selectIsReady);
  const canSave = useSelector(selectHasEntries);
  const hasResult = useSelector((state) => selectResult(state) !== null);
  const hasStatus = useSelector((state) => selectStatus(state).text !== '');
  useDeviceKeys({ isActive: isOnTop, isPadOpen, hasFocusedField, onKey, onPaste: textPasted });

  return (
    <Dock>
      {isPadOpen || hasStatus ? (
        <KeyRow>
          <Status onFocus={fieldFocused} />
          {isPadOpen ? (
            <>
              <OpenButton name="Info" onOpen={onOpen} />
              <OpenButton name="Save" disabled={!canSave} onOpen={onOpen} />
              {hasResult ? <OpenButton name="Report" onOpen={onOpen} /> : null}
            </>
          ) : null}
        </KeyRow>
      ) : null}
      {isPadOpen ? (
        <Keys isReady={isReady} onKey={onKey} onUnitKey={unitKeyPressed} />
      ) : (
        <ActionBar canSave={canSave} canReport={hasResult} isReady={isReady} onOpen={onOpen} onKey={onKey} />
      )}
    </Dock>
  );
});
