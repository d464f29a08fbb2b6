import { formatExactNumber } from '../numbers/formatting.js';

/**
 * The three stations where drafts are read. `positive` and `negative` give the direction of a
 * signed mark distance from its `reference`.
 */
export const STATIONS = [
  {
    key: 'fwd',
    label: 'Forward',
    portField: 'fwdP',
    starboardField: 'fwdS',
    distanceField: 'fwdDist',
    reference: 'FP',
    positive: 'aft',
    negative: 'forward',
  },
  {
    key: 'mid',
    label: 'Midships',
    portField: 'midP',
    starboardField: 'midS',
    distanceField: 'midDist',
    reference: 'amidships',
    positive: 'aft',
    negative: 'forward',
  },
  {
    key: 'aft',
    label: 'Aft',
    portField: 'aftP',
    starboardField: 'aftS',
    distanceField: 'aftDist',
    reference: 'AP',
    positive: 'forward',
    negative: 'aft',
  },
];

export const MARK_SET_LABELS = { 1: 'First set', 2: 'Second set' };

export const MARK_DISTANCES_ERROR = 'Mark distances exceed LBP';

/** L = LBP − fwdDist − aftDist, in metres. */
export function calculateLengthBetweenMarks(lbp, { fwdDist, aftDist }) {
  return lbp - fwdDist - aftDist;
}

/** Tests L > 0 for every combination of mark sets, since each station can use either set. */
export function hasPositiveLengthBetweenMarks({ lbp, marks, marks2 }) {
  const secondSet = marks2 ?? marks;
  const fwdDist = Math.max(marks.fwdDist, secondSet.fwdDist);
  const aftDist = Math.max(marks.aftDist, secondSet.aftDist);
  // Marks less than 1 mm apart coincide; the remainder is floating-point error.
  return calculateLengthBetweenMarks(lbp, { fwdDist, aftDist }) >= 0.001;
}

/** @example describeMarkPosition(STATIONS[0], 2.25) // '2.25 m aft of FP' */
export function describeMarkPosition({ reference, positive, negative }, distance) {
  if (distance === 0) return `at ${reference}`;
  const direction = distance > 0 ? positive : negative;
  return `${formatExactNumber(Math.abs(distance), 2)} m ${direction} of ${reference}`;
}
