import { solveLeastSquares } from '../leastSquares.js';

const COORDINATE_SCALE_PX = 1000;
/** Penalties on the constant, linear and quadratic change of the overall slope across lines. */
const SLOPE_PENALTIES = [1e-6, 1e-5, 1e-3];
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
export function fitOffsetField(pairs, { centre, bendSpacingPx }) {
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
  const penalties = [...SLOPE_PENALTIES, ...bends.flatMap(() => BEND_PENALTIES)];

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

  const equations = pairs.map(([first, second]) => {
    const secondTerms = calculateTerms(second);
    const terms = calculateTerms(first).map((term, index) => term - secondTerms[index]);
    return { terms, target: second.across - first.across, weight: 1 };
  });

  let coefficients;
  const evaluateTerms = (terms) =>
    terms.reduce((sum, term, index) => sum + term * coefficients[index], 0);
  for (let round = 0; round < REWEIGHTING_ROUNDS; round += 1) {
    coefficients = solveLeastSquares(equations, penalties);
    for (const equation of equations) {
      const residual = evaluateTerms(equation.terms) - equation.target;
      equation.weight = 1 / (1 + (residual / OUTLIER_SCALE_PX) ** 2);
    }
  }
  return (point) => evaluateTerms(calculateTerms(point));
}
