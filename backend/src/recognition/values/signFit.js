import { calculateMedian } from '@quartermean/core';
import { findMaxBy } from '../arrays.js';

// Costs are negative log odds. The model often drops a minus sign, and rarely invents one.
const DROPPED_MINUS_COST = 0.5;
const MISREAD_SIGN_COST = 5;
const MIN_CROSSING_COST = 0.25;
const MAX_CROSSING_COST = 30;

/** A curve can change sign only where it is within about one `typicalStep` of zero. */
function calculateCrossingCost(from, to, typicalStep) {
  const excess = Math.max(0, (from.magnitude + to.magnitude) / typicalStep - 1);
  return Math.min(MIN_CROSSING_COST + excess ** 2, MAX_CROSSING_COST);
}

function calculateSignCost(seenSign, sign) {
  if (seenSign === 0) return sign < 0 ? DROPPED_MINUS_COST : 0;
  return seenSign === sign ? 0 : MISREAD_SIGN_COST;
}

/**
 * Finds the most probable signs of a whole LCF column (the Viterbi algorithm), which restores even
 * a long run of dropped minus signs.
 *
 * @param {{ magnitude: number, sign: -1|0|1 }[]} cells in order of draft; `sign` is 0 if none was seen
 * @param {number} resolution the unit of the last printed digit
 * @returns {(-1|1)[]}
 */
export function fitSigns(cells, resolution) {
  const steps = cells
    .slice(1)
    .map((cell, index) => Math.abs(cell.magnitude - cells[index].magnitude));
  const typicalStep = calculateMedian(steps) + resolution;
  const findCheapest = (options) => findMaxBy(options, ({ cost }) => -cost);

  let paths = [{ signs: [], cost: 0 }];
  cells.forEach((cell, index) => {
    const extendPath = ({ signs, cost }, sign) => {
      const crossingCost =
        signs.at(-1) === -sign ? calculateCrossingCost(cells[index - 1], cell, typicalStep) : 0;
      return {
        signs: [...signs, sign],
        cost: cost + crossingCost + calculateSignCost(cell.sign, sign),
      };
    };
    paths = [1, -1].map((sign) => findCheapest(paths.map((path) => extendPath(path, sign))));
  });
  return findCheapest(paths).signs;
}
