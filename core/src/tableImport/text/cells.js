import { parseDecimal } from '../../numbers/parsing.js';

/**
 * @typedef {object} Cell
 * @property {string} text
 * @property {number|null} withPoint The value if the decimal mark is a point.
 * @property {number|null} withComma The value if the decimal mark is a comma.
 * @property {number} direction 1 for an F letter, -1 for an A letter, otherwise 0.
 */

const MAX_NUMBER_LENGTH = 40;
const INTEGER = /^\d+$/;
/** Three decimals are excluded, because they may be a group of thousands. */
const UNAMBIGUOUS_DECIMAL = /^-?\d+\.(\d{1,2}|\d{4,})$/;
const DIRECTION = '\\(?(f|fwd|fore?|forward|a|aft)\\.?\\)?';
const DIRECTION_AFFIX = new RegExp(`^${DIRECTION}(?![a-z])|${DIRECTION}$`, 'i');
const UNIT = '(m3|m³|mm|cm|m|mt|t|t/cm|t[-·.]?m(/cm)?)';
const UNIT_SUFFIX = new RegExp(`${UNIT}$`, 'i');
const EXPONENT = /e[+-]?\d{1,2}$/i;

export const DIRECTION_WORD = new RegExp(`^${DIRECTION}$`, 'i');
export const UNIT_WORD = new RegExp(`^${UNIT}$`, 'i');

function parseNumber(text, decimalMark) {
  const [exponent = ''] = EXPONENT.exec(text) ?? [];
  if (!exponent) return parseDecimal(text, decimalMark);
  const value = Number(text.replace(decimalMark, '.'));
  return Number.isFinite(value) ? value : null;
}

/** @returns {Cell} A cell that is no number, whatever `text` is. */
export function createTextCell(text) {
  return { text, withPoint: null, withComma: null, direction: 0 };
}

/**
 * Parses trimmed `text` under both decimal marks. Accepts a unit, an F/A letter, an exponent, and
 * negatives written as "(1.2)" or "1.2-".
 *
 * @returns {Cell}
 */
export function parseCell(text) {
  if (text === '' || text.length > MAX_NUMBER_LENGTH) return createTextCell(text);
  if (INTEGER.test(text)) {
    return { text, withPoint: Number(text), withComma: Number(text), direction: 0 };
  }
  if (UNAMBIGUOUS_DECIMAL.test(text)) {
    // `|| 0` replaces -0.
    return { text, withPoint: Number(text) || 0, withComma: null, direction: 0 };
  }
  const [letter = ''] = DIRECTION_AFFIX.exec(text) ?? [];
  const number = text
    .replace(DIRECTION_AFFIX, '')
    .trim()
    .replace(UNIT_SUFFIX, '')
    .replace(/[‐‑]/, '-')
    .replace(/^\((.+)\)$|^(.+)[-−]$/, '-$1$2');
  const withPoint = parseNumber(number, '.');
  const withComma = parseNumber(number, ',');
  const hasLetter = letter !== '' && (letter === text || (withPoint ?? withComma) !== null);
  const direction = /^\(?f/i.test(letter) ? 1 : -1;
  return { text, withPoint, withComma, direction: hasLetter ? direction : 0 };
}

export function isNumeric(cell) {
  return cell.withPoint !== null || cell.withComma !== null;
}
