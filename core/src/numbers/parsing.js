import { isInRange } from '../limits.js';

const MINUS_VARIANTS = /^[−–—‒]/;

// Groups: sign, integer part, group separator, fraction. Digit groups have exactly three digits.
const PATTERN_BY_DECIMAL_MARK = {
  '.': /^([+-]?)\s*([1-9]\d{0,2}([,'’\s])\d{3}(?:\3\d{3})*|\d*)(?:\.(\d*))?$/,
  ',': /^([+-]?)\s*([1-9]\d{0,2}([.'’\s])\d{3}(?:\3\d{3})*|\d*)(?:,(\d*))?$/,
};

/**
 * Parses `text` with a known `decimalMark` ('.' or ','). Returns null if it is not a number.
 *
 * @example parseDecimal('−1.234,5', ',') // -1234.5
 */
export function parseDecimal(text, decimalMark) {
  const match = PATTERN_BY_DECIMAL_MARK[decimalMark].exec(text.trim().replace(MINUS_VARIANTS, '-'));
  if (!match) return null;
  const [, sign, integer, groupSeparator, fraction = ''] = match;
  if (integer === '' && fraction === '') return null;
  const digits = groupSeparator ? integer.replace(/\D/g, '') : integer;
  const magnitude = Number(`${digits}.${fraction}`);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Parses typed text against a range from RANGES.
 *
 * A single point is always a decimal point, as in every figure the app displays. A single comma
 * before three digits is a decimal mark or a group separator: if both values are in range, the
 * status is 'ambiguous' and `candidates` lists them.
 *
 * @returns {{ status: 'empty'|'valid'|'ambiguous'|'outOfRange'|'invalid', value: number|null,
 *   candidates?: number[] }} `value` is null unless the status is 'valid'.
 */
export function parseNumberInput(text, range) {
  if (text.trim() === '') return { status: 'empty', value: null };

  const withPoint = parseDecimal(text, '.');
  const withComma = parseDecimal(text, ',');
  const values = text.includes(',') ? [withPoint, withComma] : [withPoint ?? withComma];
  const parsedValues = values.filter((value) => value !== null);
  if (parsedValues.length === 0) return { status: 'invalid', value: null };

  const candidates = parsedValues.filter((value) => isInRange(value, range));
  if (candidates.length === 0) return { status: 'outOfRange', value: null };
  if (candidates.length > 1) return { status: 'ambiguous', value: null, candidates };
  return { status: 'valid', value: candidates[0] };
}
