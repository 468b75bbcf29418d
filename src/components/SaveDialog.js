import { useState } from 'react';
import { Button, evenShare } from './Button';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Notice } from './Notice';
import { WRITE_FAULTS } from './storageMessages';
import { TextField } from './TextField';
import { Type } from './Type';
import { useAttempt } from './useAttempt';

/** `onSave({ name, notes, asNew })` gives a promise. If that fails, the dialog stays with all that was typed. */
export function SaveDialog({ initial, overwrites, limits, onSave, onClose }) {
  const [name, setName] = useState(initial.name);
  const [notes, setNotes] = useState(initial.notes);
  const { attempt, isBusy, error } = useAttempt();
  const isNamed = name.trim() !== '';
  const isBlocked = !isNamed || isBusy;

  const save = (asNew) => attempt(() => onSave({ name: name.trim(), notes: notes.trim(), asNew }));

  return (
    <Dialog title="Save calculation" onClose={onClose}>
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
      {overwrites ? <Type variant="unit" soft>{`Save overwrites “${initial.name}”.`}</Type> : null}
      {error ? (
        <Notice isError role="alert" headline="Could not save" detail={WRITE_FAULTS[error.code]} />
      ) : null}
      <Row>
        <Button testID="save-cancel" label="Cancel" style={evenShare} onPress={onClose} />
        {overwrites ? (
          <Button testID="save-as-new" label="Save as new" disabled={isBlocked} onPress={() => save(true)} />
        ) : null}
        <Button
          testID="save-confirm"
          tone="main"
          label="Save"
          style={evenShare}
          disabled={isBlocked}
          onPress={() => save(false)}
        />
      </Row>
    </Dialog>
  );
}
