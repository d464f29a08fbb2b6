// Groups: sign or direction letter, digits with marks between them, direction letter.
const NUMBER_PATTERN = /^[.,]?([-+FA]?)[-.,]?(\d+(?:[-.,]{1,2}\d+)*)[-.,]?([FA]?)[.,]?$/;
export const GROUP_LENGTH = 3;
const WHOLE_NUMBER_TOLERANCE = 0.75;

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

/** Returns a token with its `probability` for each of `alternatives` that is a number. */
export function tokeniseAlternatives(alternatives) {
  return alternatives.flatMap(({ text, probability }) => {
    const token = tokeniseNumber(text);
    return token ? [{ ...token, probability }] : [];
  });
}

/**
 * Returns the unsigned value of `token`, with a lost decimal mark restored. `isRegular` is false if
 * it has other decimals than its column: a digit was lost, or trailing zeros are not printed.
 */
export function evaluateToken(
  { digits, markCount, tailLength },
  { decimals, digitCount, typicalMagnitude },
) {
  // Where trailing zeros are not printed, "10" among values near 10 has lost no mark.
  const isWholeNumber = Math.abs(Number(digits) / typicalMagnitude - 1) < WHOLE_NUMBER_TOLERANCE;
  const isRegular =
    markCount === 0
      ? decimals === 0 ||
        (!isWholeNumber && digits.length > decimals && digits.length > digitCount - decimals)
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
