import { useRef, useState } from 'react';

/** Runs one slow action at a time and keeps its error, so a double tap does it once. */
export function useAttempt() {
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: null });

  async function attempt(action) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    const error = await action().then(
      () => null,
      (reason) => reason,
    );
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { attempt, ...state };
}
