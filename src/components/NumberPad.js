import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';
import { Key, KeyGap, KeyRow } from './Key';

const styles = StyleSheet.create({
  open: { gap: space.xs },
  // Building sixteen keys would make the first tap on a field slow, so a closed pad is only hidden.
  closed: { display: 'none' },
});

const Digits = memo(function Digits({ names, onKey }) {
  return [...names].map((name) => (
    <Key key={name} name={name} label={name} tone="key" variant="key" onKey={onKey} />
  ));
});

function SpareKey({ isSigned, aliasName, aliasUnitLabel, isAliasOn, onKey }) {
  if (isSigned) return <Key name="sign" label="±" aria-label="Change sign" onKey={onKey} />;
  if (!aliasName) return <KeyGap />;
  const label = `${aliasUnitLabel} of ${aliasName}`;
  return <Key name="alias" label={label} variant="control" disabled={!isAliasOn} onKey={onKey} />;
}

/**
 * Stateless. It reports each key by name: a digit, 'point', 'sign', 'backspace', 'clear', 'unit', 'alias', 'next'
 * or 'calc'.
 */
export const NumberPad = memo(function NumberPad({ isOpen, isReady, unitLabel, isUnitOn, onKey, ...spare }) {
  return (
    <View style={isOpen ? styles.open : styles.closed}>
      <KeyRow>
        <Digits names="789" onKey={onKey} />
        <Key
          name="backspace"
          heldName="clear"
          icon="backspace"
          aria-label="Backspace. Hold to clear"
          onKey={onKey}
        />
      </KeyRow>
      <KeyRow>
        <Digits names="456" onKey={onKey} />
        <Key
          name="unit"
          label={unitLabel}
          aria-label={unitLabel ? `Read as ${unitLabel}` : 'No other unit'}
          disabled={!isUnitOn}
          onKey={onKey}
        />
      </KeyRow>
      <KeyRow>
        <Digits names="123" onKey={onKey} />
        <Key name="next" label="Next" onKey={onKey} />
      </KeyRow>
      <KeyRow>
        <Digits names="0" onKey={onKey} />
        <SpareKey {...spare} onKey={onKey} />
        <Key name="point" label="." aria-label="Decimal point" tone="key" variant="key" onKey={onKey} />
        <Key
          name="calc"
          testID={isOpen ? 'key-calc' : undefined}
          label="Calc"
          tone="main"
          disabled={!isReady}
          onKey={onKey}
        />
      </KeyRow>
    </View>
  );
});
