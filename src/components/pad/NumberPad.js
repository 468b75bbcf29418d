import { memo } from 'react';
import { themedStyles } from '../base/themedStyles';
import { KeyTray } from '../touch/KeySurface';
import { Key, KeyGap, KeyRow } from './Key';

const COLUMNS = [0, 1, 2, 3];

const useStyles = themedStyles(({ size }) => ({ rows: { gap: size.gap } }));

const digitKeys = (digits, onKey, takesDigits) =>
  [...digits].map((digit) => (
    <Key
      key={digit}
      name={digit}
      label={digit}
      tone="key"
      variant="key"
      disabled={!takesDigits}
      onKey={onKey}
    />
  ));

const UpperRows = memo(function UpperRows({ takesDigits, takesBackspace, onKey }) {
  return (
    <>
      <KeyRow>
        {digitKeys('789', onKey, takesDigits)}
        <Key
          name="backspace"
          heldName="clear"
          icon="backspace"
          aria-label="Backspace. Hold to clear"
          disabled={!takesBackspace}
          onKey={onKey}
        />
      </KeyRow>
      <KeyRow>
        {digitKeys('456', onKey, takesDigits)}
        <Key name="hide" tone="quiet" icon="down" aria-label="Hide the pad" onKey={onKey} />
      </KeyRow>
      <KeyRow>
        {digitKeys('123', onKey, takesDigits)}
        <Key name="next" repeatName="nextAgain" label="Next" onKey={onKey} />
      </KeyRow>
    </>
  );
});

const LastRow = memo(function LastRow({ takesDigits, isSigned, isReady, onKey }) {
  return (
    <KeyRow>
      {digitKeys('0', onKey, takesDigits)}
      {isSigned ? <Key name="sign" label="±" aria-label="Change sign" onKey={onKey} /> : <KeyGap />}
      <Key
        name="point"
        label="."
        aria-label="Decimal point"
        tone="key"
        variant="key"
        disabled={!takesDigits}
        onKey={onKey}
      />
      <Key name="calc" label="Calc" tone="main" tabIndex={0} disabled={!isReady} onKey={onKey} />
    </KeyRow>
  );
});

/**
 * Stateless. `onKey` gets a digit, 'point', 'sign', 'backspace', 'clear', 'next', 'nextAgain', 'hide' or 'calc', and `onUnitKey`
 * the id of one of the `unitKeys`.
 */
export function NumberPad({ unitKeys, takesDigits, takesBackspace, isSigned, isReady, onKey, onUnitKey }) {
  return (
    <KeyTray style={useStyles().rows}>
      <KeyRow>
        {unitKeys.map(({ id, label, isOn, isLit }) => (
          <Key
            key={id}
            name={id}
            label={label}
            aria-label={isLit ? `${label}, in use` : label}
            tone={isLit ? 'lit' : 'function'}
            variant="control"
            disabled={!isOn}
            onKey={onUnitKey}
          />
        ))}
        {/* Gaps keep each unit key in its column, so that "in" is never where "ft" just was. */}
        {COLUMNS.slice(unitKeys.length).map((column) => (
          <KeyGap key={column} />
        ))}
      </KeyRow>
      <UpperRows takesDigits={takesDigits} takesBackspace={takesBackspace} onKey={onKey} />
      <LastRow takesDigits={takesDigits} isSigned={isSigned} isReady={isReady} onKey={onKey} />
    </KeyTray>
  );
}
