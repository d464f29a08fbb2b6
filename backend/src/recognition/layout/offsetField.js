import { solveLeastSquares } from '../leastSquares.js';

const COORDINATE_SCALE_PX = 1000;
/** Penalties on the constant, linear and quadratic change of the overall slope across lines. */
const SLOPE_PENALTIES = [1e-6, 2e-4, 1e-3];
/** The same for each bend. They keep the lines straight where there is no text to follow. */
const BEND_PENALTIES = [1e-3, 1e-3, 1e-2];
/** A pair that is this far off its line has half the weight. */
const OUTLIER_SCALE_PX = 2;
const REWEIGHTING_ROUNDS = 3;

/**
 * Fits a smooth field that straightens a family of nearly parallel lines. Points are
 * `{ along, across }`, and the two points of each of `pairs` lie on one line. The field is piecewise
 * linear along the lines, with a bend every `bendSpacingPx`, and zero at `centre.along`.
 *
 * @returns {(point: object) => number} the offset that makes `across + offset` constant on a line
 */
export function fitOffsetField(pairs, { centre, bendSpacingPx, stiffness }) {
  const positions = pairs.flat().map(({ along }) => along - centre.along);
  const bends = [];
  const lastPosition = Math.max(...positions) - bendSpacingPx / 2;
  for (
    let bend = Math.min(...positions) + bendSpacingPx;
    bend < lastPosition;
    bend += bendSpacingPx
  ) {
    bends.push(bend / COORDINATE_SCALE_PX);
  }
  const bendPenalties = BEND_PENALTIES.map((penalty) => stiffness * penalty);
  const penalties = [...SLOPE_PENALTIES, ...bends.flatMap(() => bendPenalties)];

  function calculateTerms(point) {
    const along = (point.along - centre.along) / COORDINATE_SCALE_PX;
    const across = (point.across - centre.across) / COORDINATE_SCALE_PX;
    const terms = [along, along * across, along * across * across];
    for (const bend of bends) {
      const ramp = Math.max(0, bend > 0 ? along - bend : bend - along);
      terms.push(ramp, ramp * across, ramp * across * across);
    }
    return terms;
  }

  let coefficients = penalties.map(() => 0);
  const getOffset = (point) =>
    calculateTerms(point).reduce((sum, term, index) => sum + term * coefficients[index], 0);

  function createEquation([first, second], isWeighted) {
    const residual = first.across + getOffset(first) - second.across - getOffset(second);
    // The terms are taken on the current line. Taken at the noisy points themselves, they would
    // reward a field that shrinks the noise by squeezing the page.
    const firstTerms = calculateTerms({ along: first.along, across: first.across - residual / 2 });
    const secondTerms = calculateTerms({
      along: second.along,
      across: second.across + residual / 2,
    });
    return {
      terms: firstTerms.map((term, index) => term - secondTerms[index]),
      target: second.across - first.across,
      weight: isWeighted ? 1 / (1 + (residual / OUTLIER_SCALE_PX) ** 2) : 1,
    };
  }

  for (let round = 0; round < REWEIGHTING_ROUNDS; round += 1) {
    coefficients = solveLeastSquares(
      pairs.map((pair) => createEquation(pair, round > 0)),
      penalties,
    );
  }
  return getOffset;
}
