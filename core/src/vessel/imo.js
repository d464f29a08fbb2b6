const CHECK_WEIGHTS = [7, 6, 5, 4, 3, 2];

export const IMO_LENGTH = 7;

/** @example normaliseImo(' imo 912 3453') // '9123453' */
export function normaliseImo(text) {
  return text.replace(/\s/g, '').replace(/^imo(no)?[.:#-]*/i, '');
}

/**
 * Returns a message for the user, or null if `imo` is valid. The check digit is the last digit of
 * the sum of the first six digits weighted 7, 6, 5, 4, 3, 2.
 */
export function findImoError(imo) {
  if (!/^\d{7}$/.test(imo)) return 'An IMO number has 7 digits';
  const sum = CHECK_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(imo[index]),
    0,
  );
  return sum % 10 === Number(imo[6]) ? null : 'Not a valid IMO number: the check digit is wrong';
}

export function isValidImo(imo) {
  return findImoError(imo) === null;
}
