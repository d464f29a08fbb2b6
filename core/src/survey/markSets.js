import { LENGTH_TOLERANCE } from '../numbers/interpolation.js';
import { STATIONS } from '../vessel/marks.js';

function getMarkSetForDraft(vessel, draft) {
  return draft > vessel.marks2FromDraft + LENGTH_TOLERANCE ? 2 : 1;
}

function getDefaultMarkSet(vessel, { fwdP, fwdS, midP, midS, aftP, aftS }) {
  return getMarkSetForDraft(vessel, (fwdP + fwdS + midP + midS + aftP + aftS) / 6);
}

/** @param {1|2} markSet */
export function getMarkDistances(vessel, markSet) {
  return markSet === 2 ? vessel.marks2 : vessel.marks;
}

/**
 * Returns the mark set (1 or 2) of each station: the choice in `reading.markSets`, otherwise set 2
 * when the mean of the six drafts is strictly above `marks2FromDraft`.
 */
export function selectMarkSets(vessel, reading) {
  if (!vessel.marks2) return { fwd: 1, mid: 1, aft: 1 };
  const defaultSet = getDefaultMarkSet(vessel, reading);
  return {
    fwd: reading.markSets?.fwd ?? defaultSet,
    mid: reading.markSets?.mid ?? defaultSet,
    aft: reading.markSets?.aft ?? defaultSet,
  };
}

/**
 * Returns the stations whose own draft indicates the other mark set than the mean draft does, and
 * whose two distances differ. `reading` must have all six drafts.
 */
export function findAmbiguousStations(vessel, reading) {
  if (!vessel.marks2) return [];
  const defaultSet = getDefaultMarkSet(vessel, reading);
  return STATIONS.filter(({ portField, starboardField, distanceField }) => {
    const stationDraft = (reading[portField] + reading[starboardField]) / 2;
    const hasTwoDistances = vessel.marks[distanceField] !== vessel.marks2[distanceField];
    return hasTwoDistances && getMarkSetForDraft(vessel, stationDraft) !== defaultSet;
  });
}
