import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';
import { CalcKey } from './CalcKey';
import { Key, KeyGap, KeyRow } from './Key';

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', gap: space.xs },
  left: { flexGrow: 3, flexBasis: 2 * space.xs },
  right: { flexGrow: 1, flexBasis: 0 },
  digits: { gap: space.xs, paddingTop: space.xs },
  commands: { gap: space.xs, paddingBottom: space.xs },
  // Building sixteen keys would make the first tap on a field slow, so a closed pad is only hidden.
  closed: { display: 'none' },
});

// Hidden keys need not follow the focus.
const isUnseenOrSame = (before, after) =>
  !after.isOpen || Object.keys(after).every((key) => after[key] === before[key]);

function SpareKey({ isSigned, aliasName, aliasUnitLabel, isAliasOn, onKey }) {
  if (isSigned) return <Key name="sign" label="±" aria-label="Change sign" onKey={onKey} />;
  if (!aliasName) return <KeyGap />;
  const label = `${aliasUnitLabel} of ${aliasName}`;
  return <Key name="alias" label={label} variant="control" disabled={!isAliasOn} onKey={onKey} />;
}

const DigitKeys = memo(function DigitKeys({ onKey, ...spare }) {
  const look = { tone: 'key', variant: 'key', onKey };
  const digit = (name) => <Key key={name} name={name} label={name} {...look} />;
  return (
    <View style={styles.digits}>
      {['789', '456', '123'].map((row) => (
        <KeyRow key={row}>{[...row].map(digit)}</KeyRow>
      ))}
      <KeyRow>
        {digit('0')}
        <SpareKey {...spare} onKey={onKey} />
        <Key name="point" label="." aria-label="Decimal point" {...look} />
      </KeyRow>
    </View>
  );
}, isUnseenOrSame);

const CommandKeys = memo(function CommandKeys({ unitLabel, isUnitOn, onKey }) {
  return (
    <View style={styles.commands}>
      <Key name="hide" isStacked tone="quiet" icon="down" aria-label="Hide the pad" onKey={onKey} />
      <Key
        name="backspace"
        isStacked
        heldName="clear"
        icon="backspace"
        aria-label="Backspace. Hold to clear"
        onKey={onKey}
      />
      <Key
        name="unit"
        isStacked
        label={unitLabel}
        aria-label={unitLabel ? `Read as ${unitLabel}` : 'No other unit'}
        disabled={!isUnitOn}
        onKey={onKey}
      />
      <Key name="next" isStacked label="Next" onKey={onKey} />
    </View>
  );
}, isUnseenOrSame);

/**
 * Stateless. It reports each key by name: a digit, 'point', 'sign', 'backspace', 'clear', 'unit', 'alias', 'next',
 * 'hide' or 'calc'. `children` sit above the digits, and stay beside Calc when the pad is closed.
 */
export function NumberPad({ isOpen, isReady, unitLabel, isUnitOn, onKey, children, ...spare }) {
  const whileOpen = isOpen ? undefined : styles.closed;
  return (
    <View style={styles.pad}>
      <View style={styles.left}>
        {children}
        <View style={whileOpen}>
          <DigitKeys {...spare} isOpen={isOpen} onKey={onKey} />
        </View>
      </View>
      <View style={styles.right}>
        <View style={whileOpen}>
          <CommandKeys {...{ isOpen, unitLabel, isUnitOn, onKey }} />
        </View>
        <CalcKey isReady={isReady} onKey={onKey} />
      </View>
    </View>
  );
}
