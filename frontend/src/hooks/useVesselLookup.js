import { useCallback } from 'react';
import { useServices, useStores } from '../contexts/AppContext.js';
import { useSharedRequest } from './useSharedRequest.js';

/** Queries the shared database for `imo` (null for no query), and caches a vessel that is found. */
export function useVesselLookup(imo) {
  const { vesselApi } = useServices();
  const { vessels } = useStores();

  return useSharedRequest(
    useCallback(
      (signal) =>
        imo &&
        vesselApi.findVessel(imo, { signal }).then(async (sharedVessel) => {
          if (sharedVessel) await vessels.cacheShared(sharedVessel);
          return sharedVessel;
        }),
      [vesselApi, vessels, imo],
    ),
  );
}
