import { memo } from 'react';
import styled from 'styled-components/native';
import { size, space } from '../styles/tokens';
import { Button } from './Button';

const KeyRow = styled.View`
  flex-direction: row;
  gap: ${space.xs}px;
`;

const keyStyle = { flex: 1, minHeight: size.key, paddingLeft: 0, paddingRight: 0 };

const Gap = styled.View`
  flex: 1;
`;

const Key = memo(function Key({ name, onKey, heldName, tone = 'function', ...props }) {
  return (
    <Button
      testID={`key-${name}`}
      tone={tone}
      style={keyStyle}
      onPress={() => onKey(name)}
      onLongPress={heldName ? () => onKey(heldName) : undefined}
      {...props}
    />
  );
});

/**
 * Stateless. It reports each key by name: a digit, 'point', 'sign', 'backspace', 'clear', 'unit', 'alias', 'next'
 * or 'calc'.
 */
export const NumberPad = memo(function NumberPad({ onKey, isReady, ...pad }) {
  const { unitLabel, isUnitOn, aliasName, aliasUnitLabel, isAliasOn, isSigned } = pad;
  const digits = (...names) =>
    names.map((name) => <Key key={name} name={name} label={name} tone="key" variant="key" onKey={onKey} />);

  function spareKey() {
    if (isSigned) return <Key name="sign" label="±" aria-label="Change sign" variant="key" onKey={onKey} />;
    if (!aliasName) return <Gap />;
    const label = `${aliasUnitLabel} of ${aliasName}`;
    return <Key name="alias" label={label} variant="control" disabled={!isAliasOn} onKey={onKey} />;
  }

  return (
    <>
      <KeyRow>
        {digits('7', '8', '9')}
        <Key
          name="backspace"
          icon="backspace"
          aria-label="Backspace. Hold to clear"
          heldName="clear"
          onKey={onKey}
        />
      </KeyRow>
      <KeyRow>
        {digits('4', '5', '6')}
        <Key
          name="unit"
          label={unitLabel}
          aria-label={unitLabel ? `Read as ${unitLabel}` : 'No other unit'}
          variant="title"
          disabled={!isUnitOn}
          onKey={onKey}
        />
      </KeyRow>
      <KeyRow>
        {digits('1', '2', '3')}
        <Key name="next" label="Next" variant="title" onKey={onKey} />
      </KeyRow>
      <KeyRow>
        {digits('0')}
        {spareKey()}
        <Key name="point" label="." aria-label="Decimal point" tone="key" variant="key" onKey={onKey} />
        <Key name="calc" label="Calc" tone="main" variant="title" disabled={!isReady} onKey={onKey} />
      </KeyRow>
    </>
  );
});

export { KeyRow, keyStyle };
