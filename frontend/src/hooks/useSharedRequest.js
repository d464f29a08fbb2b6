import { useCallback, useEffect } from 'react';
import { useStores } from '../contexts/AppContext.js';
import { useAsyncResult } from './useAsyncResult.js';

/**
 * useAsyncResult for a VesselApi call. `sendRequest(signal)` returns null to skip the request.
 * A failed request is repeated when the connection returns.
 */
export function useSharedRequest(sendRequest) {
  const { connection } = useStores();
  const result = useAsyncResult(
    useCallback(
      async (signal) => {
        const request = sendRequest(signal);
        return request && connection.trackRequest(request);
      },
      [sendRequest, connection],
    ),
  );

  const { status, reload } = result;
  useEffect(() => {
    if (status !== 'failed') return undefined;
    return connection.subscribe(
      (state, previous) => previous.isOffline && !state.isOffline && reload(),
    );
  }, [connection, status, reload]);

  return result;
}
