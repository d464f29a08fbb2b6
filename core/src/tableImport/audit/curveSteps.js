import { calculateMedian } from '../../numbers/statistics.js';

const WINDOW_SIZE = 7;
/** Multiples of the local scatter of slopes that a step may deviate by. */
const SCATTER_FACTOR = { interior: 3, end: 8 };

/** The third smallest deviation from `median`: two wrong values spoil four of seven slopes. */
function measureScatter(slopes, median) {
  const deviations = slopes.map((slope) => Math.abs(slope - median)).sort();
  return deviations[Math.min(2, Math.floor((slopes.length - 1) / 2))];
}

/**
 * Compares each step of a curve with the median slope around it. A wrong value makes one slope too
 * high and the next too low, which leaves the median unchanged; the median also follows a knuckle.
 *
 * @param {number[]} drafts Ascending.
 * @param {number[]} values
 * @param {number} resolution The unit of the last printed digit of `values`.
 * @param {(step: number) => number} getTolerance Before allowances for rounding and scatter.
 * @returns {import('./outliers.js').Steps}
 */
export function measureCurveSteps(drafts, values, resolution, getTolerance) {
  const stepCount = values.length - 1;
  const widths = new Float64Array(stepCount);
  const slopes = new Float64Array(stepCount);
  for (let step = 0; step < stepCount; step += 1) {
    widths[step] = drafts[step + 1] - drafts[step];
    slopes[step] = (values[step + 1] - values[step]) / widths[step];
  }

  const residuals = new Float64Array(stepCount);
  const tolerances = new Float64Array(stepCount);
  const endTolerances = new Float64Array(stepCount);
  for (let step = 0; step < stepCount; step += 1) {
    const width = widths[step];
    tolerances[step] = Math.max(getTolerance(step), 1.5 * resolution);
    const isEnd = step === 0 || step === stepCount - 1;
    if (!isEnd) {
      // Most steps agree with both neighbours, and need no median.
      const bend =
        Math.abs(slopes[step] - slopes[step - 1]) + Math.abs(slopes[step] - slopes[step + 1]);
      if (bend * width <= tolerances[step]) continue;
    }

    const start = Math.max(0, Math.min(step - (WINDOW_SIZE - 1) / 2, stepCount - WINDOW_SIZE));
    const nearbySlopes = slopes.subarray(start, start + WINDOW_SIZE).filter(Number.isFinite);
    if (nearbySlopes.length === 0) continue;
    const slope = calculateMedian(nearbySlopes);
    const scatter = measureScatter(nearbySlopes, slope);
    // Rounding error in the slopes of narrow steps is magnified over a wide step.
    const narrowest = Math.min(...widths.subarray(start, start + WINDOW_SIZE).filter(Boolean));
    const roundingError = resolution * (width / narrowest - 1);
    const scatterError = SCATTER_FACTOR[isEnd ? 'end' : 'interior'] * scatter * width;
    residuals[step] = values[step + 1] - values[step] - slope * width;
    tolerances[step] = Math.max(tolerances[step], scatterError) + Math.max(roundingError, 0);
    // A real curve may level off completely at its end.
    endTolerances[step] = Math.max(tolerances[step], Math.abs(slope) * width);
  }
  return { residuals, tolerances, endTolerances };
}
