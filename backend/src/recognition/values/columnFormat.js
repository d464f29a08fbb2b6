import { calculateMedian, calculateSum } from '@quartermean/core';
import { calculateShare } from '../arrays.js';
import { sumProbabilities } from '../ocr/ctc.js';
import { GROUP_LENGTH, tokeniseAlternatives, tokeniseNumber } from './numberText.js';

/**
 * @typedef {object} ColumnFormat
 * @property {number} decimals
 * @property {boolean} isAmbiguous the only mark has three digits after it, so may be a separator
 * @property {boolean} hasDirectionLetters
 * @property {number} digitCount the typical number of digits in a cell
 * @property {number} typicalMagnitude the median of the cells that show a decimal mark; may be NaN
 */

/** A blurred mark can be this improbable, whereas the model gives an absent one about 0.1%. */
const MIN_MARK_PROBABILITY = 0.015;
const MIN_GROUPED_SHARE = 0.05;

function measureShare(tokens, predicate) {
  const sumTokens = (items) => calculateSum(items.map(({ probability }) => probability));
  return sumTokens(tokens.filter(predicate)) / (sumTokens(tokens) || 1);
}

function findMostProbable(tokens, getValue) {
  const [token] = sumProbabilities(tokens, getValue);
  return token ? getValue(token) : 0;
}

function isMarked({ markCount }) {
  return markCount > 0;
}

/**
 * Returns the thousands separator of a page: the mark that is not its decimal mark, or null if its
 * large numbers have none. Only those `texts` vote whose last mark must be a decimal mark.
 */
export function findGroupSeparator(texts) {
  const tokens = texts
    .map(tokeniseNumber)
    .filter((token) => token && isMarked(token) && token.tailLength !== GROUP_LENGTH);
  const largeTokens = tokens.filter(
    ({ digits, tailLength }) => digits.length - tailLength > GROUP_LENGTH,
  );
  if (largeTokens.length > 0 && largeTokens.every(({ markCount }) => markCount === 1)) return null;
  return calculateShare(tokens, ({ mark }) => mark === ',') > 0.5 ? '.' : ',';
}

/** Returns the probability that the median cell has a point or a comma. */
export function measureMarkProbability(alternativeLists) {
  return calculateMedian(
    alternativeLists.map((alternatives) =>
      measureShare(tokeniseAlternatives(alternatives), isMarked),
    ),
  );
}

/** In a column with thousands separators, a tail of over three digits has lost its decimal mark. */
function findDecimals(markedTokens) {
  const isGrouped =
    measureShare(markedTokens, ({ markCount }) => markCount > 1) > MIN_GROUPED_SHARE;
  return findMostProbable(markedTokens, ({ tailLength }) =>
    isGrouped && tailLength > GROUP_LENGTH ? tailLength - GROUP_LENGTH : tailLength,
  );
}

/**
 * @param {{ text: string, probability: number }[][]} alternativeLists one for each cell of a column
 * @returns {ColumnFormat} by their weighted vote
 */
export function findColumnFormat(alternativeLists, groupSeparator) {
  const tokens = tokeniseAlternatives(alternativeLists.flat());
  const markedTokens = tokens.filter(isMarked);
  const decimals =
    measureMarkProbability(alternativeLists) > MIN_MARK_PROBABILITY
      ? findDecimals(markedTokens)
      : 0;

  const mayBeGrouped = ({ digits }) => digits.length <= 2 * GROUP_LENGTH && digits[0] !== '0';
  const isAmbiguous = decimals === GROUP_LENGTH && measureShare(tokens, mayBeGrouped) > 0.5;
  const isSeparator =
    isAmbiguous && measureShare(markedTokens, ({ mark }) => mark === groupSeparator) > 0.5;
  const magnitudes = markedTokens
    .filter(({ probability }) => probability > 0.5)
    .map(({ digits, tailLength }) => Number(digits) / 10 ** tailLength);
  return {
    typicalMagnitude: calculateMedian(magnitudes),
    decimals: isSeparator ? 0 : decimals,
    isAmbiguous,
    hasDirectionLetters: measureShare(tokens, ({ sign }) => /[FA]/.test(sign)) > 0.5,
    digitCount: findMostProbable(tokens, ({ digits }) => digits.length),
  };
}
