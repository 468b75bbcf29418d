import { memo } from 'react';
import { themedStyles } from '../base/themedStyles';
import { KeyTray } from '../touch/KeySurface';
import { Key, KeyGap, KeyRow } from './Key';

const COLUMNS = [0, 1, 2, 3];

const useStyles = themedStyles(({ size }) => ({ rows: { gap: size.gap } }));

const digitKeys = (digits, onKey) =>
  [...digits].map((digit) => (
    <Key key={digit} name={digit} label={digit} tone="key" variant="key" onKey={onKey} />
  ));

const UpperRows = memo(function UpperRows({ onKey }) {
  return (
    <>
      <KeyRow>
        {digitKeys('789', onKey)}
        <Key
          name="backspace"
          heldName="clear"
          icon="backspace"
          aria-label="Backspace. Hold to clear"
          onKey={onKey}
        />
      </KeyRow>
      <KeyRow>
        {digitKeys('456', onKey)}
        <Key name="hide" tone="quiet" icon="down" aria-label="Hide the pad" onKey={onKey} />
      </KeyRow>
      <KeyRow>
        {digitKeys('123', onKey)}
        <Key name="next" label="Next" onKey={onKey} />
      </KeyRow>
    </>
  );
});

const LastRow = memo(function LastRow({ isSigned, isReady, onKey }) {
  return (
    <KeyRow>
      {digitKeys('0', onKey)}
      {isSigned ? <Key name="sign" label="±" aria-label="Change sign" onKey={onKey} /> : <KeyGap />}
      <Key name="point" label="." aria-label="Decimal point" tone="key" variant="key" onKey={onKey} />
      <Key name="calc" label="Calc" tone="main" tabIndex={0} disabled={!isReady} onKey={onKey} />
    </KeyRow>
  );
});

/**
 * Stateless. `onKey` gets a digit, 'point', 'sign', 'backspace', 'clear', 'next', 'hide' or 'calc', and `onUnitKey`
 * the id of one of the `unitKeys`.
 */
export function NumberPad({ unitKeys, isSigned, isReady, onKey, onUnitKey }) {
  return (
    <KeyTray style={useStyles().rows}>
      <KeyRow>
        {unitKeys.map(({ id, label, isOn }) => (
          <Key key={id} name={id} label={label} variant="control" disabled={!isOn} onKey={onUnitKey} />
        ))}
        {/* Gaps keep each unit key in its column, so that "in" is never where "ft" just was. */}
        {COLUMNS.slice(unitKeys.length).map((column) => (
          <KeyGap key={column} />
        ))}
      </KeyRow>
      <UpperRows onKey={onKey} />
      <LastRow isSigned={isSigned} isReady={isReady} onKey={onKey} />
    </KeyTray>
  );
}
