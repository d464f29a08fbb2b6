import { calculateMedian } from '@quartermean/core';
import { calculateShare, findMostCommon } from '../arrays.js';

/**
 * @typedef {object} ColumnFormat
 * @property {number} decimals
 * @property {boolean} isAmbiguous the only mark has three digits after it, so may be a separator
 * @property {boolean} hasDirectionLetters
 * @property {number} digitCount the typical number of digits in a cell
 */

// Groups: sign or direction letter, digits with marks between them, direction letter.
const NUMBER_PATTERN = /^[.,]?([-+FA]?)[-.,]?(\d+(?:[-.,]{1,2}\d+)*)[-.,]?([FA]?)[.,]?$/;
const GROUP_LENGTH = 3;
/** Blur hides most decimal marks but never adds any, so a few sightings are enough. */
const MIN_MARKED_SHARE = 0.15;

/**
 * Splits a text read with the number alphabet. Returns null if it is not a number.
 *
 * @example tokeniseNumber('1,234.5A') // digits '12345', mark '.', markCount 2, tailLength 1
 */
export function tokeniseNumber(text) {
  const match = NUMBER_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, body, suffix] = match;
  const groups = body.split(/\D+/);
  const tailLength = groups.length > 1 ? groups.at(-1).length : 0;
  return {
    digits: groups.join(''),
    mark: body.at(-tailLength - 1),
    markCount: groups.length - 1,
    tailLength,
    sign: suffix || prefix,
  };
}

function tokeniseAll(texts) {
  return texts.map(tokeniseNumber).filter((token) => token !== null);
}

/** Returns '.' or ',', by a vote of the `texts` whose last mark cannot be a thousands separator. */
export function findDecimalMark(texts) {
  const tokens = tokeniseAll(texts).filter(
    ({ tailLength }) => tailLength > 0 && tailLength !== GROUP_LENGTH,
  );
  return calculateShare(tokens, ({ mark }) => mark === ',') > 0.5 ? ',' : '.';
}

/** @returns {ColumnFormat} by a vote of the `texts` of one column */
export function findColumnFormat(texts, decimalMark) {
  const tokens = tokeniseAll(texts);
  const markedTokens = tokens.filter(({ markCount }) => markCount > 0);
  const isMarked = markedTokens.length > MIN_MARKED_SHARE * tokens.length;
  const tailLength = isMarked ? findMostCommon(markedTokens.map((token) => token.tailLength)) : 0;

  const isAmbiguous =
    tailLength === GROUP_LENGTH &&
    calculateShare(tokens, ({ digits }) => digits.length <= 2 * GROUP_LENGTH && digits[0] !== '0') >
      0.5;
  const isSeparator =
    isAmbiguous && calculateShare(markedTokens, ({ mark }) => mark === decimalMark) < 0.5;
  return {
    decimals: isSeparator ? 0 : tailLength,
    isAmbiguous,
    hasDirectionLetters: calculateShare(tokens, ({ sign }) => /[FA]/.test(sign)) > 0.5,
    digitCount: calculateMedian(tokens.map(({ digits }) => digits.length)),
  };
}

/**
 * Returns the unsigned value of `token`, with a lost decimal mark restored. `isRegular` is false if
 * it has other decimals than its column: a digit was lost, or trailing zeros are not printed.
 */
export function evaluateToken({ digits, markCount, tailLength }, { decimals, digitCount }) {
  const isRegular =
    markCount === 0
      ? decimals === 0 || (digits.length > decimals && digits.length > digitCount - decimals)
      : tailLength === decimals || tailLength === decimals + GROUP_LENGTH;
  return { magnitude: Number(digits) / 10 ** (isRegular ? decimals : tailLength), isRegular };
}

/** An LCF marked A is aft of amidships, which is negative. */
export function isNegativeSign(sign, { hasDirectionLetters }) {
  return sign === (hasDirectionLetters ? 'A' : '-');
}

/** Returns the signed value of `text`, or null if it is not a number. */
export function parseCellText(text, format) {
  const token = tokeniseNumber(text);
  if (!token) return null;
  const { magnitude } = evaluateToken(token, format);
  return isNegativeSign(token.sign, format) && magnitude > 0 ? -magnitude : magnitude;
}
