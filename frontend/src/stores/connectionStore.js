import { createStore } from 'zustand';

/** Tracks whether the shared vessel database can be reached. */
export function createConnectionStore(vesselApi) {
  const store = createStore(() => ({ isOffline: false }));
  let pendingProbe = null;

  function setOffline(isOffline) {
    store.setState({ isOffline });
  }

  /** Awaits a VesselApi `request` and records what its outcome says about the connection. */
  async function trackRequest(request) {
    try {
      const result = await request;
      setOffline(false);
      return result;
    } catch (error) {
      if (error.kind === 'unavailable') setOffline(true);
      throw error;
    }
  }

  /** Updates `isOffline` with a health check. Concurrent calls share one request. */
  async function probeServer() {
    pendingProbe ??= Promise.allSettled([trackRequest(vesselApi.checkHealth())]);
    await pendingProbe;
    pendingProbe = null;
  }

  return { ...store, setOffline, trackRequest, probeServer };
}
