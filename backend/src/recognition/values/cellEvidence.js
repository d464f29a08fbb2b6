import { calculateSum } from '@quartermean/core';
import { sumProbabilities } from '../ocr/ctc.js';
import { evaluateToken, isNegativeSign, tokeniseAlternatives } from './numberText.js';

/**
 * @typedef {object} CellEvidence what the picture alone says about a cell
 * @property {{ magnitude: number, isRegular: boolean, probability: number }[]} candidates most
 *   probable first; empty if nothing like a number was read
 * @property {-1|0|1} sign 0 if no sign or direction letter was seen
 */

/** The prior odds of a cell having other decimals, or another length, than most of its column. */
const OTHER_DECIMALS_ODDS = 0.2;
const OTHER_LENGTH_ODDS = 0.2;
/** A reading is discarded if less of its probability lies on numbers. */
const MIN_NUMERIC_PROBABILITY = 0.05;
/** A blurred minus can be this improbable, whereas the model gives an absent one about 0.1%. */
const MIN_SIGN_PROBABILITY = 0.1;
const MIN_LETTER_PROBABILITY = 0.5;

function evaluateReading(reading, format) {
  const alternatives = tokeniseAlternatives(reading.getAlternatives()).map((token) => ({
    ...token,
    ...evaluateToken(token, format),
  }));
  if (calculateSum(alternatives.map(({ probability }) => probability)) < MIN_NUMERIC_PROBABILITY)
    return [];

  const weights = alternatives.map(
    ({ isRegular, digits, probability }) =>
      (isRegular ? 1 : OTHER_DECIMALS_ODDS) *
      (digits.length === format.digitCount ? 1 : OTHER_LENGTH_ODDS) *
      probability,
  );
  const totalWeight = calculateSum(weights);
  return alternatives.map((alternative, index) => ({
    ...alternative,
    probability: weights[index] / totalWeight,
  }));
}

/** A sign counts as seen if any one reading shows it, because the model drops faint signs. */
function findSign(alternativeLists, format) {
  const measureSupport = (predicate) =>
    Math.max(
      ...alternativeLists.map((alternatives) =>
        calculateSum(alternatives.filter(predicate).map(({ probability }) => probability)),
      ),
    );
  const { hasDirectionLetters } = format;
  const negativeSupport = measureSupport(({ sign }) => isNegativeSign(sign, format));
  const positiveSupport = measureSupport(({ sign }) => sign === (hasDirectionLetters ? 'F' : '+'));
  const difference = positiveSupport - negativeSupport;
  const minDifference = hasDirectionLetters ? MIN_LETTER_PROBABILITY : MIN_SIGN_PROBABILITY;
  return Math.abs(difference) > minDifference ? Math.sign(difference) : 0;
}

/** @returns {CellEvidence} the average of several `readings` of one cell */
export function combineReadings(readings, format) {
  const alternativeLists = readings.map((reading) => evaluateReading(reading, format));
  const candidates = alternativeLists.flat().map(({ magnitude, isRegular, probability }) => ({
    magnitude,
    isRegular,
    probability: probability / readings.length,
  }));
  return {
    candidates: sumProbabilities(candidates, ({ magnitude }) => magnitude),
    sign: findSign(alternativeLists, format),
  };
}
