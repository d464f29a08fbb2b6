import { HYDRO_COLUMNS } from '../../table/columns.js';
import { measureCurveSteps } from './curveSteps.js';
import { findOutliers } from './outliers.js';

/** The deviation from its curve that a value may have when rows are close together. */
export const CURVE_TOLERANCES = {
  tpc: (value) => 0.004 * Math.abs(value),
  lcf: () => 0.1,
  mtc: (value) => 0.004 * Math.abs(value),
};

export const CURVE_COLUMNS = Object.keys(CURVE_TOLERANCES);

/** Curvature grows with the square of the step: over 1 m the tolerance is 1 + 4 times as wide. */
const CURVATURE_FACTOR = 4;
/** Near the keel the waterplane changes fast, so a step is also measured against its draft. */
const BILGE_FACTOR = 60;
/** A step that nothing cancels is doubted from this multiple of its tolerance. */
const SHIFT_FACTOR = 8;

function measureSteps(drafts, values, column, resolution) {
  return measureCurveSteps(drafts, values, resolution, (step) => {
    const width = drafts[step + 1] - drafts[step];
    const relativeWidth = width > 0 ? width / drafts[step + 1] : 0;
    const widening = 1 + CURVATURE_FACTOR * width ** 2 + BILGE_FACTOR * relativeWidth ** 2;
    return CURVE_TOLERANCES[column](Math.max(values[step], values[step + 1])) * widening;
  });
}

/** Returns `values` with each of `outliers` replaced by interpolation between its neighbours. */
function interpolateOutliers(drafts, values, outliers) {
  const interpolated = [...values];
  for (const { index } of outliers) {
    const fraction = (drafts[index] - drafts[index - 1]) / (drafts[index + 1] - drafts[index - 1]);
    const value = values[index - 1] + fraction * (values[index + 1] - values[index - 1]);
    if (Number.isFinite(value)) interpolated[index] = value;
  }
  return interpolated;
}

function inspectCurve(rows, drafts, column, { resolution }) {
  const values = rows.map((row) => row[column]);
  const steps = measureSteps(drafts, values, column, resolution);
  const { outliers, shifts } = findOutliers(steps);

  const sizes = new Map(outliers.map(({ index, error }) => [index, Math.abs(error)]));
  const isPeak = ({ index }) =>
    sizes.get(index) >= Math.max(sizes.get(index - 1) ?? 0, sizes.get(index + 1) ?? 0);
  if (outliers.every(isPeak)) return { column, steps, outliers, shifts };

  // In a bend, one wrong value can implicate its neighbours. They must be outliers without it.
  const repaired = interpolateOutliers(drafts, values, outliers.filter(isPeak));
  const recheck = findOutliers(measureSteps(drafts, repaired, column, resolution));
  const confirmedIndexes = new Set(recheck.outliers.map(({ index }) => index));
  const isConfirmed = (outlier) => isPeak(outlier) || confirmedIndexes.has(outlier.index);
  return { column, steps, outliers: outliers.filter(isConfirmed), shifts };
}

function isStepAbove({ residuals, tolerances }, step, factor) {
  return Math.abs(residuals[step]) > factor * tolerances[step];
}

/**
 * Finds spikes in TPC, LCF and MTC. A lasting jump is doubted only if it is in one curve alone: a
 * real change of the waterplane, such as an immersing transom, moves them together.
 *
 * @returns {{ index: number, column: string, expected: number, reason: string }[]}
 */
export function findCurveDoubts(rows, precisions) {
  const drafts = rows.map(({ draft }) => draft);
  const curves = CURVE_COLUMNS.map((name) => inspectCurve(rows, drafts, name, precisions[name]));
  return curves.flatMap(({ column, steps, outliers, shifts }) => {
    const otherCurves = curves.filter((curve) => curve.column !== column);
    const jumps = shifts.filter(
      ({ step }) =>
        isStepAbove(steps, step, SHIFT_FACTOR) &&
        !otherCurves.some((curve) => isStepAbove(curve.steps, step, 1)),
    );
    const createDoubt = ({ index, error }, problem) => ({
      index,
      column,
      expected: rows[index][column] - error,
      reason: `${HYDRO_COLUMNS[column].label} ${problem}`,
    });
    return [
      ...outliers.map((outlier) => createDoubt(outlier, 'is out of line with the rows beside it')),
      ...jumps.map((jump) => createDoubt(jump, 'jumps at this row')),
    ];
  });
}
