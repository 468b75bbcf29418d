import { memo } from 'react';
import { Button } from '../base/Button';
import { KeyRow, useKeyStyles } from './Key';

/** The way from the Calculator to 'Info', 'Save' or 'Report'. */
export const WayTo = memo(function WayTo({ name, onOpen, ...props }) {
  return (
    <Button
      testID={`open-${name.toLowerCase()}`}
      label={name}
      tone="quiet"
      variant="control"
      onPress={() => onOpen(name)}
      {...props}
    />
  );
});

/** What stays when the pad is closed. */
export const ActionBar = memo(function ActionBar({ canSave, canReport, isReady, onOpen, onKey }) {
  const style = useKeyStyles().key;
  const way = { tone: 'key', style, onOpen };
  return (
    <KeyRow>
      <WayTo name="Info" {...way} />
      <WayTo name="Save" disabled={!canSave} {...way} />
      <WayTo name="Report" disabled={!canReport} {...way} />
      <Button
        testID="key-calc"
        label="Calc"
        tone="main"
        variant="title"
        style={style}
        disabled={!isReady}
        onPress={() => onKey('calc')}
      />
    </KeyRow>
  );
});
