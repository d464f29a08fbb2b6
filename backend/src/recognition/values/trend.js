import { calculateMedian, calculateSum } from '@quartermean/core';
import { findMaxBy } from '../arrays.js';
import { solveLeastSquares } from '../leastSquares.js';

/** @typedef {{ expected: number, deviation: number }} Prediction a value and its standard error */

const NEIGHBOUR_COUNT = 10;
const MIN_NEIGHBOUR_COUNT = 4;
/** A parabola misses the end rows of a coarse table, but a cubic needs more points. */
const MIN_CUBIC_NEIGHBOUR_COUNT = 8;
/** Keeps the fit solvable when drafts repeat. */
const PENALTY = 1e-12;
/** The standard deviation of rounding error, in units of the last digit. */
const ROUNDING_DEVIATION = Math.sqrt(1 / 12);
/** Converts a median absolute deviation to a standard deviation. */
const MEDIAN_TO_DEVIATION = 1.48;
/** A value this many standard deviations off is left out of its neighbours' predictions. */
const OUTLIER_SCORE = 4;
const MAX_OUTLIER_SHARE = 0.3;

/** Fits a polynomial to the nearest of `points` other than `target`, and evaluates it there. */
function fitNeighbours(target, points) {
  const measureDistance = ({ position }) => Math.abs(position - target.position);
  const neighbours = points
    .filter((point) => point !== target)
    .sort((first, second) => measureDistance(first) - measureDistance(second))
    .slice(0, NEIGHBOUR_COUNT);
  if (neighbours.length < MIN_NEIGHBOUR_COUNT) return null;

  const scale = measureDistance(neighbours.at(-1)) || 1;
  const origin = neighbours[0].value;
  const powers = neighbours.length >= MIN_CUBIC_NEIGHBOUR_COUNT ? [0, 1, 2, 3] : [0, 1, 2];
  const penalties = powers.map(() => PENALTY);
  const calculateTerms = (position) =>
    powers.map((power) => ((position - target.position) / scale) ** power);
  const equations = neighbours.map(({ position, value }) => ({
    terms: calculateTerms(position),
    target: value - origin,
  }));
  const coefficients = solveLeastSquares(equations, penalties);
  const squaredErrors = equations.map(
    (equation) =>
      (calculateSum(equation.terms.map((term, index) => term * coefficients[index])) -
        equation.target) **
      2,
  );
  // The pull that a value at `target` would have on the fit; near 1 where the fit extrapolates.
  const [leverage] = solveLeastSquares(
    [
      ...equations.map(({ terms }) => ({ terms, target: 0 })),
      { terms: calculateTerms(target.position), target: 1 },
    ],
    penalties,
  );
  return {
    expected: origin + coefficients[0],
    scatter: Math.sqrt(calculateSum(squaredErrors) / (neighbours.length - coefficients.length)),
    errorGain: 1 / Math.sqrt(Math.max(1 - leverage, Number.EPSILON)),
  };
}

function measureError(point, points) {
  const fit = fitNeighbours(point, points);
  return fit ? Math.abs(point.value - fit.expected) / fit.errorGain : 0;
}

/** Removes outliers one at a time, worst first, because each also distorts its neighbours' fits. */
function removeOutliers(points, resolution) {
  let inliers = points;
  for (;;) {
    const errors = inliers.map((point) => measureError(point, inliers));
    const noise = Math.max(
      ROUNDING_DEVIATION * resolution,
      MEDIAN_TO_DEVIATION * calculateMedian(errors),
    );
    const canRemove =
      inliers.length > Math.max((1 - MAX_OUTLIER_SHARE) * points.length, MIN_NEIGHBOUR_COUNT + 1);
    if (!canRemove || Math.max(...errors) <= OUTLIER_SCORE * noise) return { inliers, noise };
    const worst = findMaxBy(inliers, (_, index) => errors[index]);
    inliers = inliers.filter((point) => point !== worst);
  }
}

/**
 * Predicts each value of a column from its neighbours. Hydrostatic curves are smooth, so this is
 * usually good to the last printed digit: far finer than the physical tolerances of core's audit.
 *
 * @param {{ position: number, value: number|null }[]} points
 * @param {number} resolution the unit of the last printed digit
 * @returns {(Prediction|null)[]} null where there are too few neighbours
 */
export function predictFromNeighbours(points, resolution) {
  const { inliers, noise } = removeOutliers(
    points.filter(({ value }) => value !== null),
    resolution,
  );
  return points.map((point) => {
    const fit = fitNeighbours(point, inliers);
    return (
      fit && { expected: fit.expected, deviation: Math.max(noise, fit.scatter) * fit.errorGain }
    );
  });
}
