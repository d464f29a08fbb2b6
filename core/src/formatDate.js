const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/**
 * Formats a calendar day without constructing a Date, so that no time zone can shift it.
 *
 * @example formatDate('2027-01-08') // '8 Jan 2027'
 */
export function formatDate(isoDate) {
  const [year, month, day] = isoDate.split('-');
  return `${Number(day)} ${MONTH_NAMES[Number(month) - 1]} ${year}`;
}

/** Either part may be null. @example formatDateTime({ date, time }) // '8 Jan 2027, 06:40' */
export function formatDateTime({ date, time }) {
  return [date && formatDate(date), time].filter(Boolean).join(', ');
}
