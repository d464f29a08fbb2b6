import { hasSameVesselContent } from '@quartermean/core';

/** Extends the `vessels` collection, which holds one vessel per IMO number, local or fetched. */
export function createVesselStore({ vessels, createId }) {
  /** Ignores a damaged record, so that the vessel can be fetched or entered again beside it. */
  function findId(predicate) {
    const { summaries, damagedIds } = vessels.getState();
    return (
      summaries.find((summary) => predicate(summary) && !damagedIds.includes(summary.id))?.id ??
      null
    );
  }

  function findIdByImo(imo) {
    return imo ? findId((summary) => summary.imo === imo) : null;
  }

  /** An imported survey has another device's `vesselId`, so the IMO number is the fallback. */
  function findIdForSurvey({ vesselId, vesselSnapshot }) {
    return findId(({ id }) => id === vesselId) ?? findIdByImo(vesselSnapshot.imo);
  }

  /** Returns the id of the survey's vessel, first creating her from the snapshot if she is absent. */
  function ensureVesselForSurvey(survey) {
    const existingId = findIdForSurvey(survey);
    if (existingId) return existingId;
    const id = vessels.isIdTaken(survey.vesselId) ? createId() : survey.vesselId;
    vessels.saveRecord({ ...survey.vesselSnapshot, id });
    return id;
  }

  /** Stores a fetched record in place of the device's copy. Ids are local to the device. */
  async function replaceWithShared(sharedVessel) {
    await vessels.saveRecord({ ...sharedVessel, id: findIdByImo(sharedVessel.imo) ?? createId() });
  }

  /** Stores a fetched record, unless the device's copy has different content. */
  async function cacheShared(sharedVessel) {
    const deviceVessel = await vessels.loadRecord(findIdByImo(sharedVessel.imo));
    if (!deviceVessel || hasSameVesselContent(deviceVessel, sharedVessel))
      await replaceWithShared(sharedVessel);
  }

  return {
    ...vessels,
    findIdByImo,
    findIdForSurvey,
    ensureVesselForSurvey,
    replaceWithShared,
    cacheShared,
  };
}
