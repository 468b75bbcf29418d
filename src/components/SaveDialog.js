import { useState } from 'react';
import { Button, evenShare } from './Button';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Notice } from './Notice';
import { WRITE_FAULTS } from './storageMessages';
import { TextField } from './TextField';
import { useAttempt } from './useAttempt';

/**
 * `onSave({ name, notes, asNew })` gives a promise. If that fails, the dialog stays with all that was typed.
 * `overwrites` is the { name, outcome } of the record that Save would replace.
 */
export function SaveDialog({ initial, overwrites, limits, onSave, onClose }) {
  const [name, setName] = useState(initial.name);
  const [notes, setNotes] = useState(initial.notes);
  const { attempt, isBusy, error } = useAttempt();
  const isNamed = name.trim() !== '';
  // A new name most often means a new calculation, so replacing the old one must not be the obvious button.
  const isRenamed = Boolean(overwrites) && name.trim() !== overwrites.name;
  const isBlocked = !isNamed || isBusy;

  const save = (asNew) => attempt(() => onSave({ name: name.trim(), notes: notes.trim(), asNew }));

  return (
    <Dialog title="Save calculation" onClose={() => onClose({ name, notes })}>
      <TextField
        testID="save-name"
        label="Name"
        value={name}
        onChangeText={setName}
        maxLength={limits.name}
        problem={isNamed ? undefined : `Enter a name of 1 to ${limits.name} characters.`}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => isBlocked || overwrites || save(false)}
      />
      <TextField
        testID="save-notes"
        label={`Notes (optional, up to ${limits.notes} characters)`}
        value={notes}
        onChangeText={setNotes}
        maxLength={limits.notes}
        multiline
      />
      {overwrites ? (
        <Notice
          detail={`Save overwrites “${overwrites.name}” (${overwrites.outcome}). Save as new keeps it.`}
        />
      ) : null}
      {error ? (
        <Notice isError role="alert" headline="Could not save" detail={WRITE_FAULTS[error.code]} />
      ) : null}
      <Row>
        <Button testID="save-cancel" label="Cancel" style={evenShare} onPress={() => onClose()} />
        {overwrites ? (
          <Button
            testID="save-as-new"
            label="Save as new"
            tone={isRenamed ? 'main' : 'plain'}
            disabled={isBlocked}
            onPress={() => save(true)}
          />
        ) : null}
        <Button
          testID="save-confirm"
          tone={isRenamed ? 'plain' : 'main'}
          label="Save"
          style={evenShare}
          disabled={isBlocked}
          onPress={() => save(false)}
        />
      </Row>
    </Dialog>
  );
}
