import { memo } from 'react';
import { Key, KeyRow } from './Key';

/** The ways from the Calculator to its other screens. */
export const ActionBar = memo(function ActionBar({ canSave, canReport, onOpen }) {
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
    </KeyRow>
  );
});
