import { memo } from 'react';
import { Button, evenShare } from './Button';
import { KeyRow, keyStyle } from './NumberPad';

const action = { tone: 'quiet', variant: 'control', style: evenShare };

/** Sits on top of the pad. With the pad closed, Calc stays in the corner where the pad has it. */
export const ActionBar = memo(function ActionBar({ isPadOpen, isReady, canSave, canReport, onKey, onOpen }) {
  return (
    <KeyRow>
      <Button {...action} testID="open-info" icon="info" label="Info" onPress={() => onOpen('Info')} />
      <Button
        {...action}
        testID="open-save"
        icon="save"
        label="Save"
        disabled={!canSave}
        onPress={() => onOpen('Save')}
      />
      <Button
        {...action}
        testID="open-report"
        icon="report"
        label="Report"
        disabled={!canReport}
        onPress={() => onOpen('Report')}
      />
      {isPadOpen ? (
        <Button
          {...action}
          key="hide"
          testID="key-hide"
          icon="down"
          aria-label="Hide the pad"
          onPress={() => onKey('hide')}
        />
      ) : (
        <Button
          key="calc"
          testID="key-calc"
          tone="main"
          variant="title"
          label="Calc"
          style={keyStyle}
          disabled={!isReady}
          onPress={() => onKey('calc')}
        />
      )}
    </KeyRow>
  );
});
