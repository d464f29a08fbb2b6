import { useEffect, useState } from 'react';

const LOADING = { status: 'loading', value: null, error: null };

/**
 * Runs the memoised `load(signal)` whenever it changes, and ignores superseded runs.
 *
 * @returns {{ status: 'loading'|'ready'|'failed', value, error, reload: () => void }}
 */
export function useAsyncResult(load) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    function settleRun(result) {
      if (!controller.signal.aborted)
        setOutcome({ load, attempt, result: { ...LOADING, ...result } });
    }
    load(controller.signal).then(
      (value) => settleRun({ status: 'ready', value }),
      (error) => settleRun({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const isCurrent = outcome?.load === load && outcome.attempt === attempt;
  return {
    ...(isCurrent ? outcome.result : LOADING),
    reload: () => setAttempt((count) => count + 1),
  };
}
