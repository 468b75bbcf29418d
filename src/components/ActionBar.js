import { memo } from 'react';
import { Key, KeyRow } from './Key';

/** Sits on top of the pad. With the pad closed, Calc stays in the corner where the pad has it. */
export const ActionBar = memo(function ActionBar({ isPadOpen, isReady, canSave, canReport, onKey, onOpen }) {
  const way = (name, isOn) => {
    const id = name.toLowerCase();
    const look = { tone: 'quiet', variant: 'control', icon: id, label: name };
    return <Key name={name} testID={`open-${id}`} {...look} disabled={!isOn} onKey={onOpen} />;
  };
  return (
    <KeyRow>
      {way('Info', true)}
      {way('Save', canSave)}
      {way('Report', canReport)}
      {isPadOpen ? (
        <Key name="hide" tone="quiet" icon="down" aria-label="Hide the pad" onKey={onKey} />
      ) : (
        <Key name="calc" tone="main" label="Calc" disabled={!isReady} onKey={onKey} />
      )}
    </KeyRow>
  );
});
