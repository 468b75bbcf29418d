import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { useAttempt } from '../base/useAttempt';
import { WRITE_FAULTS } from './storageMessages';

/** `onRecover` gives a promise. */
export function RecoveryOffer({ count, onRecover }) {
  const { attempt, isBusy, error } = useAttempt();
  return (
    <Notice
      role="alert"
      isError={Boolean(error)}
      headline={error ? 'Could not recover' : 'A saved list was damaged'}
      detail={
        error
          ? WRITE_FAULTS[error.code]
          : 'The calculations that the damage did not touch can be brought back.'
      }
    >
      <Button
        testID="recover-saved"
        label={`Recover ${count} ${count === 1 ? 'calculation' : 'calculations'}`}
        disabled={isBusy}
        onPress={() => attempt(onRecover)}
      />
    </Notice>
  );
}
