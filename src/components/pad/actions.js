import { memo } from 'react';
import { Button } from '../base/Button';
import { KeyRow, useKeyStyles } from './Key';

/** Opens 'Info', 'Save' or 'Report'. */
export const OpenButton = memo(function OpenButton({ name, onOpen, ...props }) {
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
  const shared = { tone: 'key', style, onOpen };
  return (
    <KeyRow>
      <OpenButton name="Info" {...shared} />
      <OpenButton name="Save" disabled={!canSave} {...shared} />
      <OpenButton name="Report" disabled={!canReport} {...shared} />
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
