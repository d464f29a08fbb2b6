import { OFFLINE_MESSAGE, VesselDiff, showToast } from '../components/index.js';
import { useServices, useStores } from '../contexts/AppContext.js';
import { formatTimestamp } from '../lib/dates.js';

/** Returns `publishVessel(vessel)`, which resolves to the shared record, or to null if none was published. */
export function usePublishing() {
  const { vesselApi } = useServices();
  const { vessels, dialogs, connection } = useStores();

  function sendVessel(vessel, expectedRevision) {
    return connection.trackRequest(vesselApi.publishVessel(vessel, { expectedRevision }));
  }

  function confirmReplacement(shared, vessel, isRepeated) {
    const cause = isRepeated
      ? 'Someone else has just published this vessel.'
      : `This vessel was published on ${formatTimestamp(shared.publishedAt)}.`;
    return dialogs.askConfirmation({
      title: 'Replace shared data?',
      message: `${cause} Publishing makes these changes for everyone. The present data stays available as an earlier revision.`,
      content: <VesselDiff before={shared} after={vessel} />,
      confirmLabel: 'Replace shared data',
      dismissLabel: 'Keep the shared record',
    });
  }

  async function sendUntilResolved(vessel) {
    let result = await sendVessel(vessel);
    for (let conflictCount = 0; result.status === 'conflict'; conflictCount += 1) {
      if (!(await confirmReplacement(result.vessel, vessel, conflictCount > 0))) return null;
      result = await sendVessel(vessel, result.vessel.revision);
    }
    return result.vessel;
  }

  return async function publishVessel(vessel) {
    try {
      const shared = await sendUntilResolved(vessel);
      if (shared) await vessels.cacheShared(shared);
      showToast(shared ? 'Vessel published' : 'The shared record was kept');
      return shared;
    } catch (error) {
      const cause = error.kind === 'unavailable' ? OFFLINE_MESSAGE : error.message;
      await dialogs.showMessage(
        'Not published',
        `${cause}. The vessel on this device can be used as it is.`,
      );
      return null;
    }
  };
}
