import { Button } from '../base/Button';
import { Dialog } from '../base/Dialog';
import { Fill, Row } from '../base/layout';
import { Notice } from '../base/Notice';
import { TextField } from '../base/TextField';
import { useAttempt } from '../base/useAttempt';
import { WRITE_FAULTS } from './storageMessages';

/**
 * `onSave({ name, notes, asNew })` gives a promise. If that fails, the dialog stays with all that was typed.
 * `stored` is the { name, outcome, isWorthKeeping } of the record that the calculation was saved as.
 *
 * The main button never moves and is always the safe one. The other way to save is below it, where no habit will hit it.
 */
export function SaveDialog({ name, notes, stored, limits, onChange, onSave, onDismiss, onCancel }) {
  const { attempt, isBusy, error } = useAttempt();
  const isNamed = name.trim() !== '';
  // A new name most often means a new calculation.
  const savesAsNew = Boolean(stored) && (stored.isWorthKeeping || name.trim() !== stored.name);
  const isBlocked = !isNamed || isBusy;

  const save = (asNew) => attempt(() => onSave({ name: name.trim(), notes: notes.trim(), asNew }));
  const storedText = stored && `“${stored.name}” (${stored.outcome})`;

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
        onSubmitEditing={() => isBlocked || (stored && !savesAsNew) || save(savesAsNew)}
      />
      <TextField
        testID="save-notes"
        label={`Notes (optional, up to ${limits.notes} characters)`}
        value={notes}
        onChangeText={(text) => onChange({ name, notes: text })}
        maxLength={limits.notes}
        multiline
      />
      {error ? (
        <Notice isError role="alert" headline="Could not save" detail={WRITE_FAULTS[error.code]} />
      ) : null}
      <Row>
        <Fill>
          <Button testID="save-cancel" label="Cancel" onPress={onCancel} />
        </Fill>
        <Fill>
          <Button
            testID="save-confirm"
            tone="main"
            label={savesAsNew ? 'Save as new' : 'Save'}
            disabled={isBlocked}
            onPress={() => save(savesAsNew)}
          />
        </Fill>
      </Row>
      {stored && !savesAsNew ? (
        <>
          <Button testID="save-as-new" label="Save as new" disabled={isBlocked} onPress={() => save(true)} />
          <Notice detail={`Save overwrites ${storedText}.`} />
        </>
      ) : null}
      {savesAsNew ? (
        <>
          {/* It keeps Replace out of the place that Save as new has just left. */}
          <Notice headline="The saved one is kept" detail={`It is ${storedText}.`} />
          <Button
            testID="save-replace"
            label={`Replace “${stored.name}”`}
            disabled={isBlocked}
            onPress={() => save(false)}
          />
        </>
      ) : null}
    </Dialog>
  );
}
