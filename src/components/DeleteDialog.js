import { Button, evenShare } from './Button';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Notice } from './Notice';
import { WRITE_FAULTS } from './storageMessages';
import { Type } from './Type';
import { useAttempt } from './useAttempt';

export function DeleteDialog({ name, outcome, date, onDelete, onClose }) {
  const { attempt, isBusy, error } = useAttempt();
  return (
    <Dialog title="Delete this calculation?" onClose={onClose}>
      <Type>{`“${name}” will be deleted for good.`}</Type>
      <Type variant="unit" soft>{`${outcome}, saved ${date}`}</Type>
      {error ? (
        <Notice isError role="alert" headline="Could not delete" detail={WRITE_FAULTS[error.code]} />
      ) : null}
      <Row>
        <Button testID="delete-cancel" label="Cancel" style={evenShare} onPress={onClose} />
        <Button
          testID="delete-confirm"
          tone="danger"
          label="Delete"
          style={evenShare}
          disabled={isBusy}
          onPress={() => attempt(onDelete)}
        />
      </Row>
    </Dialog>
  );
}
