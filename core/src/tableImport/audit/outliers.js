/**
 * @typedef {object} Steps Entry i describes the step from value i to value i + 1.
 * @property {Float64Array} residuals The actual change minus the expected change.
 * @property {Float64Array} tolerances The largest residual that is no evidence of an error.
 * @property {Float64Array} endTolerances The same near an end, where a bend in the curve cannot be
 *   told from an error by what follows it.
 */

/** The longest run of wrong values that is traced back to the curve. */
const MAX_RUN = 12;
/** The longest run of wrong values at either end, where only one side can be compared. */
const MAX_END_RUN = 2;
const END_TOLERANCE_FACTOR = 1.25;
/** Steps cancel when what remains of them is less than this share of the last one. */
const CANCELLATION_SHARE = 0.5;

/** Returns the index of the first value of the longest run of steps within tolerance. */
function findTrustedIndex({ residuals, tolerances }) {
  let longestStart = 0;
  let longestLength = 0;
  let start = 0;
  for (let index = 0; index < residuals.length; index += 1) {
    if (Math.abs(residuals[index]) > tolerances[index]) {
      start = index + 1;
    } else if (index + 1 - start > longestLength) {
      longestStart = start;
      longestLength = index + 1 - start;
    }
  }
  return longestStart;
}

/** Lists the values after `anchor` with their accumulated deviation from the expected curve. */
function traceRun({ residuals, tolerances }, anchor, direction) {
  const run = [];
  let error = 0;
  let tolerance = 0;
  for (let count = 1; count <= MAX_RUN + 1; count += 1) {
    const index = anchor + direction * count;
    if (index < 0 || index > residuals.length) break;
    const step = direction > 0 ? index - 1 : index;
    error += direction * residuals[step];
    tolerance = Math.max(tolerance, tolerances[step]);
    const limit = Math.min(
      tolerance * Math.sqrt(count),
      CANCELLATION_SHARE * Math.abs(residuals[step]),
    );
    run.push({ index, error, tolerance, isOnCurve: Math.abs(error) < limit });
  }
  return run;
}

function scanFrom(steps, trustedIndex, direction, { outliers, shifts }) {
  const { residuals, tolerances, endTolerances } = steps;
  const endIndex = direction > 0 ? residuals.length : 0;
  let anchor = trustedIndex;
  while (anchor !== endIndex) {
    const step = direction > 0 ? anchor : anchor - 1;
    if (Math.abs(residuals[step]) <= tolerances[step]) {
      anchor += direction;
      continue;
    }
    const run = traceRun(steps, anchor, direction);
    const runLength = run.findIndex(({ isOnCurve }) => isOnCurve);
    const isEndRun =
      run.length <= MAX_END_RUN &&
      run.every(({ error }) => Math.abs(error) > END_TOLERANCE_FACTOR * endTolerances[step]);
    if (runLength > 0) {
      const drift = run[runLength].error / (runLength + 1);
      run.slice(0, runLength).forEach(({ index, error, tolerance }, offset) => {
        const netError = error - drift * (offset + 1);
        if (Math.abs(netError) > tolerance) outliers.push({ index, error: netError });
      });
      anchor = run[runLength].index;
    } else if (isEndRun) {
      outliers.push(...run.map(({ index, error }) => ({ index, error })));
      anchor = endIndex;
    } else {
      shifts.push({ index: run[0].index, error: run[0].error, step });
      anchor += direction;
    }
  }
}

/**
 * Attributes the steps that are out of tolerance to values, scanning outward from the longest
 * sound run. Outliers leave the curve and return to it, or lie at an end. A shift is a step that
 * nothing cancels. `error` is the value minus its expected value.
 *
 * @param {Steps} steps
 * @returns {{ outliers: { index: number, error: number }[],
 *   shifts: { index: number, error: number, step: number }[] }}
 */
export function findOutliers(steps) {
  const findings = { outliers: [], shifts: [] };
  const trustedIndex = findTrustedIndex(steps);
  scanFrom(steps, trustedIndex, -1, findings);
  scanFrom(steps, trustedIndex, 1, findings);
  return findings;
}
