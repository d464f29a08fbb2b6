import { roundToDecimals } from '../numbers/rounding.js';
import { STATIONS, calculateLengthBetweenMarks } from '../vessel/marks.js';
import { getMarkDistances, selectMarkSets } from './markSets.js';

/** The six drafts of a reading, in entry order. */
export const DRAFT_INPUTS = STATIONS.flatMap(({ label, portField, starboardField }) => [
  { field: portField, label: `${label} port` },
  { field: starboardField, label: `${label} starboard` },
]);

/** Metres to subtract from a draft that was read, to enter a table that is by moulded draft. */
export function getKeelThickness(vessel) {
  return (vessel.keelThicknessMm ?? 0) / 1000;
}

/** List in degrees, + to starboard, or null if the breadth is unknown. */
function calculateListAngle({ breadth }, { midP, midS }) {
  return breadth ? (Math.atan((midS - midP) / breadth) * 180) / Math.PI : null;
}

/**
 * Corrects the six drafts to the perpendiculars and forms the quarter mean. Lengths are in metres;
 * trim is + by the stern; `sag` is negative for a hog.
 *
 * @example // LBP 180, fwdDist 2, aftDist 3, drafts 5.00, 5.50 and 6.00
 * correctDrafts(vessel, reading, {}) // { fwdPP: 4.9886, aftPP: 6.0171, … }
 */
export function correctDrafts(vessel, reading, { roundToMillimetre }) {
  const roundLength = (metres) => (roundToMillimetre ? roundToDecimals(metres, 3) : metres);

  const markSets = selectMarkSets(vessel, reading);
  const marks = {
    fwdDist: getMarkDistances(vessel, markSets.fwd).fwdDist,
    midDist: getMarkDistances(vessel, markSets.mid).midDist,
    aftDist: getMarkDistances(vessel, markSets.aft).aftDist,
  };

  const fwdMean = roundLength((reading.fwdP + reading.fwdS) / 2);
  const midMean = roundLength((reading.midP + reading.midS) / 2);
  const aftMean = roundLength((reading.aftP + reading.aftS) / 2);
  const apparentTrim = aftMean - fwdMean;
  const lengthBetweenMarks = calculateLengthBetweenMarks(vessel.lbp, marks);

  const fwdCorrection = roundLength((-marks.fwdDist * apparentTrim) / lengthBetweenMarks);
  const midCorrection = roundLength((-marks.midDist * apparentTrim) / lengthBetweenMarks);
  const aftCorrection = roundLength((marks.aftDist * apparentTrim) / lengthBetweenMarks);

  const keelThickness = getKeelThickness(vessel);
  const fwdPP = fwdMean + fwdCorrection - keelThickness;
  const midPP = midMean + midCorrection - keelThickness;
  const aftPP = aftMean + aftCorrection - keelThickness;

  return {
    markSets,
    marks,
    means: { fwd: fwdMean, mid: midMean, aft: aftMean },
    apparentTrim,
    lengthBetweenMarks,
    corrections: { fwd: fwdCorrection, mid: midCorrection, aft: aftCorrection },
    fwdPP,
    midPP,
    aftPP,
    trim: aftPP - fwdPP,
    quarterMean: roundLength((fwdPP + 6 * midPP + aftPP) / 8),
    sag: midPP - (fwdPP + aftPP) / 2,
    listAngle: calculateListAngle(vessel, reading),
  };
}
