import { findOutliers } from './outliers.js';

/** For a step that another one cancels, or at an end: tonnes, plus a share of the step. */
const SPIKE_TOLERANCE = { tonnes: 2, share: 0.005 };
/** For a step that nothing cancels. */
const SHIFT_TOLERANCE = { tonnes: 3, share: 0.02 };
/** The mean TPC of a step may be off the mean of its ends by this share of their difference. */
const TPC_CURVATURE_SHARE = 0.25;

/** The rise of displacement from row `from` to row `to`: 100 × mean TPC per metre. */
export function calculateExpectedRise(from, to) {
  return 50 * (from.tpc + to.tpc) * (to.draft - from.draft);
}

export function calculateRiseTolerance(from, to, precisions, { tonnes, share } = SPIKE_TOLERANCE) {
  const tpcError =
    share * Math.min(from.tpc, to.tpc) +
    TPC_CURVATURE_SHARE * Math.abs(to.tpc - from.tpc) +
    precisions.tpc.resolution / 2;
  const width = Math.abs(to.draft - from.draft);
  return tonnes + precisions.displacement.resolution + 100 * width * tpcError;
}

/** @returns {import('./outliers.js').Steps} */
export function measureDisplacementSteps(rows, { precisions, tpcBias }) {
  const residuals = new Float64Array(rows.length - 1);
  const tolerances = new Float64Array(rows.length - 1);
  for (let step = 0; step < residuals.length; step += 1) {
    const from = rows[step];
    const to = rows[step + 1];
    const rise = to.displacement - from.displacement;
    residuals[step] = rise - tpcBias * calculateExpectedRise(from, to);
    tolerances[step] = calculateRiseTolerance(from, to, precisions);
  }
  return { residuals, tolerances, endTolerances: tolerances };
}

/**
 * Checks each displacement step against TPC.
 *
 * @returns {{ index: number, column: string, expected: number, reason: string }[]}
 */
export function findDisplacementDoubts(rows, profile) {
  const steps = measureDisplacementSteps(rows, profile);
  const { outliers, shifts } = findOutliers(steps);
  const jumps = shifts.filter(
    ({ step, error }) =>
      Math.abs(error) >
      calculateRiseTolerance(rows[step], rows[step + 1], profile.precisions, SHIFT_TOLERANCE),
  );
  return [...outliers, ...jumps].map(({ index, error }) => ({
    index,
    column: 'displacement',
    expected: rows[index].displacement - error,
    reason: 'Displacement does not agree with TPC',
  }));
}
