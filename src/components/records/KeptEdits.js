import { Button } from '../base/Button';
import { Notice } from '../base/Notice';

/** A record opens as it was saved, with the way back to edits that were not. */
export const KeptEdits = ({ onRestore, onDiscard }) => (
  <Notice detail="This record has unsaved edits from before. Calculating new edits replaces them.">
    <Button testID="restore-entries" label="Restore them" variant="control" isWide onPress={onRestore} />
    <Button testID="discard-edits" label="Discard them" variant="control" isWide onPress={onDiscard} />
  </Notice>
);
