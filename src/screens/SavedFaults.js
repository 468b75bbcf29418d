import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../components/base/Notice';
import { RecoveryOffer } from '../components/records/RecoveryOffer';
import { SAVED_FAULTS } from '../components/records/storageMessages';
import { recoverSaved } from '../store/savedSlice';

/** What is wrong with the saved list, on Home and on Saved. */
export function SavedFaults() {
  const dispatch = useDispatch();
  const fault = useSelector((state) => state.saved.fault);
  const count = useSelector((state) => state.saved.recoverableCount);
  if (count > 0) return <RecoveryOffer count={count} onRecover={() => dispatch(recoverSaved()).unwrap()} />;
  return fault ? <Notice role="alert" {...SAVED_FAULTS[fault]} /> : null;
}
