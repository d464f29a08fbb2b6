import { hasSameVesselContent } from '@quartermean/core';
import { useCallback } from 'react';
import { VesselDiff } from '../components/index.js';
import { useServices, useStores } from '../contexts/AppContext.js';
import { useSharedRequest } from './useSharedRequest.js';

export function useRevisionList(imo) {
  const { vesselApi } = useServices();
  return useSharedRequest(useCallback(() => vesselApi.listRevisions(imo), [vesselApi, imo]));
}

/** `revision` is null for no request. */
export function useRevision(imo, revision) {
  const { vesselApi } = useServices();
  return useSharedRequest(
    useCallback(() => revision && vesselApi.getRevision(imo, revision), [vesselApi, imo, revision]),
  );
}

/** Returns a function that makes a revision the device's copy, and resolves to whether it did. */
export function useRevisionAdoption() {
  const { vessels, vesselForms, dialogs } = useStores();

  return async function adoptRevision(sharedVessel) {
    const deviceVessel = await vessels.loadRecord(vessels.findIdByImo(sharedVessel.imo));
    const hasLocalEdits =
      deviceVessel?.source === 'local' && !hasSameVesselContent(deviceVessel, sharedVessel);
    const hasUnsavedEdits = vesselForms.hasRecord(deviceVessel?.id);
    const isConfirmed =
      !(hasLocalEdits || hasUnsavedEdits) ||
      (await dialogs.askConfirmation({
        title: 'Replace your edits?',
        message: 'The copy on this device has edits that are not published. They will be lost.',
        content: <VesselDiff before={deviceVessel} after={sharedVessel} />,
        confirmLabel: 'Replace my copy',
        isDestructive: true,
      }));
    if (!isConfirmed) return false;
    await vessels.replaceWithShared(sharedVessel);
    if (hasUnsavedEdits) await vesselForms.removeRecord(deviceVessel.id);
    return true;
  };
}
