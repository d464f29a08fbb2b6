/**
 * Hydrostatic relations that identify a column from its values. Every array is a sample from
 * sampleValues; `hull` holds the samples `draft` (m), `displacement` and `tpc`, and `length` (m).
 */
import { calculateFiniteMedian, calculatePairMedian, sampleEvenly } from '../sampling.js';

const SAMPLE_SIZE = 48;
const SEA_WATER_DENSITY = 1.025;

/** Admits a fresh-water TPC beside a salt-water displacement, which differ by 2.5%. */
export const MAX_IMMERSION_ERROR = 0.06;

/** Unreadable cells become NaN, which propagates through arithmetic and is dropped by medians. */
export function sampleValues(values) {
  return sampleEvenly(values, SAMPLE_SIZE).map((value) => value ?? NaN);
}

export function isBetween(value, min, max) {
  return value >= min && value <= max;
}

function calculateMedianRatio(numerators, denominators) {
  return calculateFiniteMedian(numerators.map((value, index) => value / denominators[index]));
}

export function calculateMedianSlope(values, drafts) {
  return calculatePairMedian(
    values.length,
    (from, to) => (values[to] - values[from]) / (drafts[to] - drafts[from]),
  );
}

/** The rise of displacement per unit of draft, over 100 × TPC: 1 in a table in metres. */
export function calculateImmersionRatio({ draft, displacement, tpc }) {
  return calculatePairMedian(draft.length, (from, to) => {
    const slope = (displacement[to] - displacement[from]) / (draft[to] - draft[from]);
    return slope / (50 * (tpc[from] + tpc[to]));
  });
}

/** A hull displaces between about half and all of its waterplane area times its draft. */
export function hasHullFullness({ draft, displacement, tpc }) {
  const prisms = draft.map((value, index) => 100 * value * tpc[index]);
  return isBetween(calculateMedianRatio(displacement, prisms), 0.4, 1.15);
}

/** The LBP of a ship with L/B = 6.2 and a waterplane coefficient of 0.87; good to about 20%. */
export function estimateLength(tpc) {
  return 26.4 * Math.sqrt(calculateFiniteMedian(tpc));
}

/** MTC / (TPC × length) is 1/12 for a box and about 0.05 for a fine hull. */
export function hasMtcMagnitude(values, { tpc, length }, divisor = 1) {
  return isBetween(calculateMedianRatio(values, tpc) / length / divisor, 0.025, 0.15);
}

/** MTC follows the waterplane, whereas KML, of similar size, falls as the waterplane grows. */
export function isMtcLike(values, hull) {
  return (
    (hasMtcMagnitude(values, hull) || hasMtcMagnitude(values, hull, 100)) &&
    calculateMedianSlope(values, hull.draft) >= 0
  );
}

export function isNearMidships(values, length) {
  return calculateFiniteMedian(values.map(Math.abs)) <= 0.15 * length;
}

export function isNearHalfLength(values, length) {
  return isBetween(calculateFiniteMedian(values) / length, 0.35, 0.65);
}

/** KB is a little over half the draft. */
export function isKbLike(values, { draft }) {
  return (
    isBetween(calculateMedianRatio(values, draft), 0.49, 0.6) &&
    isBetween(calculateMedianSlope(values, draft), 0.45, 0.7)
  );
}

/** KM = KB + I / V, where I is about A³ / (11 × length²) for a waterplane of area A. */
export function isKmLike(values, { draft, displacement, tpc, length }) {
  const estimates = draft.map((value, index) => {
    const area = (100 * tpc[index]) / SEA_WATER_DENSITY;
    const volume = displacement[index] / SEA_WATER_DENSITY;
    return 0.52 * value + area ** 3 / (11 * length ** 2 * volume);
  });
  return isBetween(calculateMedianRatio(values, estimates), 0.65, 1.5);
}

/** Matches form coefficients, and constant columns such as a trim of 0 or the density. */
export function isCoefficientLike(values, { draft }) {
  return (
    isBetween(calculateFiniteMedian(values), 0, 1.05) &&
    isBetween(calculateMedianSlope(values, draft), -0.005, 0.06)
  );
}

/** Each added layer of displacement is centred on the LCF: d(Δ × LCB) / dΔ = LCF. */
export function isLcbOf(lcb, lcf, { displacement, length }) {
  const measureError = (from, to) => {
    const moment = displacement[to] * lcb[to] - displacement[from] * lcb[from];
    return Math.abs(moment / (displacement[to] - displacement[from]) - (lcf[from] + lcf[to]) / 2);
  };
  // Over one page of 1 cm rows, only distant rows differ by more than the LCB's rounding error.
  return [0.25, 0.7].some(
    (lagShare) => calculatePairMedian(lcb.length, measureError, lagShare) < 0.003 * length,
  );
}
