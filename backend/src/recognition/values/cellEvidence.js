import { calculateSum } from '@quartermean/core';
import { sumProbabilities } from '../ocr/ctc.js';
import { evaluateToken, isNegativeSign, tokeniseNumber } from './numberText.js';

/**
 * @typedef {object} CellEvidence what the picture alone says about a cell
 * @property {{ magnitude: number, isRegular: boolean, probability: number }[]} candidates most
 *   probable first; empty if nothing like a number was read
 * @property {-1|0|1} sign 0 if no sign or direction letter was seen
 */

/** The prior odds of a cell having other decimals than its column. */
const IRREGULAR_ODDS = 0.05;
/** A reading is discarded if less of its probability lies on numbers. */
const MIN_NUMERIC_PROBABILITY = 0.05;

function evaluateReading(reading, format) {
  const alternatives = reading.getAlternatives().flatMap(({ text, probability }) => {
    const token = tokeniseNumber(text);
    return token ? [{ ...evaluateToken(token, format), sign: token.sign, probability }] : [];
  });
  if (calculateSum(alternatives.map(({ probability }) => probability)) < MIN_NUMERIC_PROBABILITY)
    return [];

  const weights = alternatives.map(
    ({ isRegular, probability }) => (isRegular ? 1 : IRREGULAR_ODDS) * probability,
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
  const isNegative = measureSupport(({ sign }) => isNegativeSign(sign, format)) > 0.5;
  const isPositive =
    measureSupport(({ sign }) => sign === (format.hasDirectionLetters ? 'F' : '+')) > 0.5;
  return Number(isPositive) - Number(isNegative);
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
