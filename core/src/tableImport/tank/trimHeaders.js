import { InputError } from '../../InputError.js';
import { UNITS_PER_METRE } from '../columns/units.js';
import { findSternSign } from '../signNotes.js';
import { parseCell } from '../text/cells.js';

const EVEN_KEEL = /even|\be\.?[ /]?k\b/;
const BY_STERN = /stern|\baft\b|[\d\s]m?a\b/;
const BY_HEAD = /head|bow|\b(fwd|fore|forward)\b|[\d\s]m?f\b/;
const OTHER_QUANTITY =
  /heel|list|deg|°|%|\bhc?\s?\d|\d\s?[ps]\b|\b[lvt]\.?c\.?g|\bkg\b|fill|fsm|mom|inert|weight|mass|\bm\^?[24]/;
const IRRELEVANT_NUMBERS = /m\^?3|\bno\.?\s?\d+/g;
const TRIM = /([+-]?)\s?(\d*[.,]?\d+)\s?(cm|mm)?/g;

/**
 * Returns `{ trim, sternDirection }` for a header such as "Trim -0.5 m", "1.0 A" or "Even keel",
 * otherwise null. `sternDirection` is 1 by the stern, -1 by the head and 0 if not stated.
 */
export function parseTrimHeader(header) {
  const { withPoint, withComma, direction } = parseCell(header);
  // No trim reaches 1,000, so a point or comma is the decimal mark.
  const value = header.includes(',') ? withComma : withPoint;
  if (value !== null && !/[cm]m|m[3³]/i.test(header))
    return { trim: value, sternDirection: -direction };

  const text = header
    .toLowerCase()
    .replace(/[−–—‐]/g, '-')
    .replace(/_/g, ' ');
  if (OTHER_QUANTITY.test(text)) return null;
  if (EVEN_KEEL.test(text)) return { trim: 0, sternDirection: 0 };
  const matches = [...text.replace(IRRELEVANT_NUMBERS, ' ').matchAll(TRIM)];
  if (matches.length !== 1) return null;
  const [[, sign, digits, unit = 'm']] = matches;
  return {
    trim: Number(`${sign}${digits.replace(',', '.')}`) / UNITS_PER_METRE[unit] || 0,
    sternDirection: Number(BY_STERN.test(text)) - Number(BY_HEAD.test(text)),
  };
}

function isMonotonic(values) {
  return new Set(values.slice(1).map((value, index) => Math.sign(value - values[index]))).size <= 1;
}

/** A heading such as "By the head" also covers the columns to its right, up to even keel. */
function signByDirection(headers) {
  let direction = 1;
  return headers.map(({ trim, sternDirection }) => {
    direction = trim === 0 ? 1 : sternDirection || direction;
    return direction * trim;
  });
}

/**
 * Returns the trims of parsed `headers`, and the sign of trim by the stern if they or `notes` state
 * it.
 * Printed signs are kept; trims marked only by letters or words become + by the stern.
 */
export function resolveTrims(headers, notes) {
  const isSigned = headers.some(({ trim }) => trim < 0);
  const trims = isSigned ? headers.map(({ trim }) => trim) : signByDirection(headers);
  const isInferred = headers.some(({ trim, sternDirection }) => trim !== 0 && !sternDirection);
  const isUncertain = !isSigned && isInferred && trims.some((trim) => trim < 0);
  if (new Set(trims).size < trims.length || (isUncertain && !isMonotonic(trims))) {
    throw new InputError(
      'The trims of the columns could not be told apart. ' +
        'Head each volume column with its own trim, such as −0.5 or 0.5 F.',
    );
  }
  const sternSigns = new Set(
    headers
      .map(({ sternDirection }, index) => sternDirection * Math.sign(trims[index]))
      .filter(Boolean),
  );
  const headerSign = sternSigns.size === 1 ? [...sternSigns][0] : null;
  const noteSign = findSternSign(notes);
  return { trims, sternSign: isSigned ? (noteSign ?? headerSign) : (headerSign ?? noteSign) };
}
