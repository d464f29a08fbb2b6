import { calculateSum, roundToDecimals } from '@quartermean/core';
import { findMaxBy } from '../arrays.js';
import { sumProbabilities } from '../ocr/ctc.js';
import { fitSigns } from './signFit.js';
import { predictFromNeighbours } from './trend.js';

/**
 * @typedef {object} CellDecision
 * @property {number|null} value null if the cell can be neither read nor inferred
 * @property {boolean} isLegible a number in the column's format was read
 * @property {boolean} isCertain further readings would not change the decision
 * @property {boolean} isDoubtful the user must check the value
 */

/** Limits on a reading's probability, and on its distance from the trend in standard deviations. */
const CERTAIN = { minProbability: 0.97, maxScore: 2.2 };
const ACCEPTED = { minProbability: 0.6, maxScore: 4.5 };
/** The share of all support, from the picture and the trend, that an accepted value must have. */
const MIN_POSTERIOR = 0.95;
/** The model is overconfident, so its probabilities are raised to this power. */
const CALIBRATION_EXPONENT = 0.75;
/** The probability given to the trend's own value when the model does not offer it. */
const UNSEEN_PROBABILITY = 1e-4;
const OPPOSITE_SIGN_ODDS = 0.01;
/** The likelihood of a value far off the trend: a misprint, which must be reported as printed. */
const MISPRINT_LIKELIHOOD = 1.1e-3;

function applySign(magnitude, sign) {
  return magnitude === 0 ? 0 : sign * magnitude;
}

function measureScore(value, prediction) {
  return prediction ? Math.abs(value - prediction.expected) / prediction.deviation : 0;
}

function listOptions({ candidates }, { sign, prediction, decimals, isSigned }) {
  const options = candidates.map(({ magnitude, probability }) => ({
    value: applySign(magnitude, sign),
    probability,
  }));
  if (prediction && isSigned && candidates.length > 0) {
    options.push({
      value: applySign(candidates[0].magnitude, -sign),
      probability: OPPOSITE_SIGN_ODDS,
    });
  }
  if (prediction) {
    options.push({
      value: roundToDecimals(prediction.expected, decimals),
      probability: UNSEEN_PROBABILITY,
    });
  }
  return sumProbabilities(options, ({ value }) => value).map(({ value, probability }) => {
    const likelihood = Math.exp(-(measureScore(value, prediction) ** 2) / 2) + MISPRINT_LIKELIHOOD;
    return { value, support: probability ** CALIBRATION_EXPONENT * likelihood };
  });
}

/** @returns {CellDecision} */
function decideCell(evidence, context) {
  const options = listOptions(evidence, context);
  const chosen = findMaxBy(options, ({ support }) => support);
  const [candidate] = evidence.candidates;
  if (!candidate)
    return { value: chosen?.value ?? null, isLegible: false, isCertain: false, isDoubtful: true };

  const isAsRead =
    chosen.value === applySign(candidate.magnitude, context.readSign) &&
    (context.readSign !== 0 || candidate.magnitude === 0);
  const posterior = chosen.support / calculateSum(options.map(({ support }) => support));
  const meetsLimits = ({ minProbability, maxScore }) =>
    isAsRead &&
    posterior >= MIN_POSTERIOR &&
    candidate.probability >= minProbability &&
    measureScore(chosen.value, context.prediction) <= maxScore;
  return {
    value: chosen.value,
    isLegible: candidate.isRegular,
    isCertain: meetsLimits(CERTAIN) && candidate.isRegular && context.prediction !== null,
    isDoubtful: !meetsLimits(ACCEPTED),
    debug: {
      c: evidence.candidates
        .slice(0, 3)
        .map((c) => c.magnitude + ':' + c.probability.toFixed(3))
        .join(' '),
      s: evidence.sign,
      p: context.prediction,
      posterior,
    },
  };
}

function findSigns(evidences, resolution) {
  const readEvidences = evidences.filter(({ candidates }) => candidates.length > 0);
  const signs = fitSigns(
    readEvidences.map(({ candidates, sign }) => ({ magnitude: candidates[0].magnitude, sign })),
    resolution,
  );
  return evidences.map((evidence) => signs[readEvidences.indexOf(evidence)] ?? 1);
}

/**
 * Weighs what was read in each cell of a column against the trend of its neighbours.
 *
 * @param {import('./cellEvidence.js').CellEvidence[]} evidences
 * @param {{ positions: number[], format: object, isSigned: boolean }} column
 * @returns {CellDecision[]}
 */
export function decideColumn(evidences, { positions, format, isSigned }) {
  const { decimals, hasDirectionLetters } = format;
  const resolution = 10 ** -decimals;
  const signs = isSigned ? findSigns(evidences, resolution) : evidences.map(() => 1);
  const points = evidences.map(({ candidates: [candidate] }, index) => ({
    position: positions[index],
    value:
      candidate?.probability >= ACCEPTED.minProbability
        ? applySign(candidate.magnitude, signs[index])
        : null,
  }));
  const predictions = predictFromNeighbours(points, resolution);

  // A number without a minus is positive, but one without its direction letter has no sign.
  const defaultSign = hasDirectionLetters ? 0 : 1;
  return evidences.map((evidence, index) =>
    decideCell(evidence, {
      sign: signs[index],
      readSign: isSigned ? evidence.sign || defaultSign : 1,
      prediction: predictions[index],
      decimals,
      isSigned,
    }),
  );
}
