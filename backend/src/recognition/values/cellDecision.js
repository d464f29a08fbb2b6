import { calculateSum, roundToDecimals } from '@quartermean/core';
import { findMaxBy } from '../arrays.js';
import { sumProbabilities } from '../ocr/ctc.js';
import { fitSigns } from './signFit.js';
import { predictFromNeighbours } from './trend.js';

/**
 * @typedef {object} CellDecision
 * @property {number|null} value null if the cell can be neither read nor inferred
 * @property {boolean} isLastDigitSure the reading is very clear, or the trend is exact to that digit
 * @property {boolean} isCertain further readings would not change the decision
 * @property {boolean} isDoubtful the user must check the value
 */

/** Limits on a reading's probability, and on its distance from the trend in standard deviations. */
const CERTAIN = { minProbability: 0.9, maxScore: 2.2 };
const ACCEPTED = { minProbability: 0.6, maxScore: 4.5 };
const CLEAR_PROBABILITY = 0.97;
/** The share of all support, from the picture and the trend, that an accepted value must have. */
const MIN_POSTERIOR = 0.95;
/** The model is overconfident, so its probabilities are raised to this power. */
const CALIBRATION_EXPONENT = 0.75;
/** The share of the model's uncertainty that goes to the trend's value, if the reading misses it. */
const TREND_SHARE = 0.05;
const OPPOSITE_SIGN_ODDS = 0.01;
/** A printed value can be off the trend: a little at a knuckle of the hull, or far by a misprint. */
const KNUCKLE = { maxScore: 12, likelihood: 0.02 };
const MISPRINT_LIKELIHOOD = 0.01;

function applySign(magnitude, sign) {
  return magnitude === 0 ? 0 : sign * magnitude;
}

/** The distance of `value` from the trend, in standard deviations. */
function measureScore(value, prediction) {
  return prediction ? Math.abs(value - prediction.expected) / prediction.deviation : 0;
}

function calculateLikelihood(score) {
  return (
    Math.exp(-(score ** 2) / 2) +
    (score <= KNUCKLE.maxScore ? KNUCKLE.likelihood : MISPRINT_LIKELIHOOD)
  );
}

/** Lists the values that a cell may hold, each with its support from the picture and the trend. */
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
  const [reading = { value: Infinity, probability: 0 }] = options;
  if (measureScore(reading.value, prediction) > ACCEPTED.maxScore) {
    const value = roundToDecimals(prediction.expected, decimals);
    // Where trailing zeros are not printed, "10" among tenths looks like 1.0 without its mark.
    const hasSameDigits = value === Math.round(reading.value * 10 ** decimals);
    options.push({
      value,
      probability: hasSameDigits
        ? reading.probability
        : TREND_SHARE * Math.max(1 - reading.probability, 0),
    });
  }
  return sumProbabilities(options, ({ value }) => value).map(({ value, probability }) => {
    const likelihood = calculateLikelihood(measureScore(value, prediction));
    return { value, support: probability ** CALIBRATION_EXPONENT * likelihood };
  });
}

/** @returns {CellDecision} */
function decideCell(evidence, context) {
  const options = listOptions(evidence, context);
  const chosen = findMaxBy(options, ({ support }) => support);
  const [candidate] = evidence.candidates;
  if (!candidate) {
    const value = chosen?.value ?? null;
    return { value, isLastDigitSure: false, isCertain: false, isDoubtful: true };
  }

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
    isLastDigitSure:
      candidate.probability >= CLEAR_PROBABILITY ||
      context.prediction?.deviation < 0.5 * 10 ** -context.decimals,
    isCertain: meetsLimits(CERTAIN) && candidate.isRegular && context.prediction !== null,
    isDoubtful: !meetsLimits(ACCEPTED),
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
