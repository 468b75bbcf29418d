import { Button } from '../base/Button';
import { Dialog } from '../base/Dialog';
import { Row } from '../base/layout';
import { Notice } from '../base/Notice';
import { WRITE_FAULTS } from './storageMessages';
import { Text } from '../base/Text';
import { useAttempt } from '../base/useAttempt';

export function DeleteDialog({ name, outcome, date, onDelete, onClose }) {
  const { attempt, isBusy, error } = useAttempt();
  return (
    <Dialog title="Delete this calculation?" onClose={onClose}>
      <Text>{`“${name}” will be deleted for good.`}</Text>
      <Text variant="unit" ink="soft">{`${outcome}\nSaved ${date}`}</Text>
      {error ? (
        <Notice isError role="alert" headline="Could not delete" detail={WRITE_FAULTS[error.code]} />
      ) : null}
      <Row>
        <Button testID="delete-cancel" label="Cancel" isWide onPress={onClose} />
        <Button
          testID="delete-confirm"
          tone="danger"
          label="Delete"
          isWide
          disabled={isBusy}
          onPress={() => attempt(onDelete)}
        />
      </Row>
    </Dialog>
  );
}
