import { Button } from '../base/Button';
import { Dialog } from '../base/Dialog';
import { Row } from '../base/layout';
import { Notice } from '../base/Notice';
import { WRITE_FAULTS } from './storageMessages';
import { TextField } from '../base/TextField';
import { useAttempt } from '../base/useAttempt';

/**
 * `onSave({ name, notes, asNew })` gives a promise. If that fails, the dialog stays with all that was typed.
 * `overwrites` is the { name, outcome, isWorthKeeping } of the record that Save would replace.
 */
export function SaveDialog({ name, notes, overwrites, limits, onChange, onSave, onDismiss, onCancel }) {
  const { attempt, isBusy, error } = useAttempt();
  const isNamed = name.trim() !== '';
  // A new name most often means a new calculation, so replacing the old one must not be the obvious button.
  const prefersNew = Boolean(overwrites) && (overwrites.isWorthKeeping || name.trim() !== overwrites.name);
  const isBlocked = !isNamed || isBusy;

  const save = (asNew) => attempt(() => onSave({ name: name.trim(), notes: notes.trim(), asNew }));

  return (
    <Dialog title="Save calculation" onClose={onDismiss}>
      <TextField
        testID="save-name"
        label="Name"
        value={name}
        onChangeText={(text) => onChange({ name: text, notes })}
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
        onChangeText={(text) => onChange({ name, notes: text })}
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
        <Button testID="save-cancel" label="Cancel" isWide onPress={onCancel} />
        {overwrites ? (
          <Button
            testID="save-as-new"
            label="Save as new"
            tone={prefersNew ? 'main' : 'plain'}
            isWide
            disabled={isBlocked}
            onPress={() => save(true)}
          />
        ) : null}
        <Button
          testID="save-confirm"
          tone={prefersNew ? 'plain' : 'main'}
          label="Save"
          isWide
          disabled={isBlocked}
          onPress={() => save(false)}
        />
      </Row>
    </Dialog>
  );
}
