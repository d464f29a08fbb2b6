import { InputError } from '../../InputError.js';
import { calculateSum } from '../../numbers/statistics.js';
import { quoteText } from '../notices.js';

/**
 * @typedef {import('./grid.js').TextColumn & import('../columns/chooseColumns.js').SourceColumn}
 *   NumberColumn
 */

/** A column overrules the file with this share of its ambiguous cells as evidence. */
const MIN_EVIDENCE_SHARE = 0.25;

function isAmbiguous({ withPoint, withComma }) {
  return withPoint !== null && withComma !== null && withPoint !== withComma;
}

/** The count of cells that need a decimal point, less the count of those that need a comma. */
function countPointEvidence(cells) {
  return cells.reduce(
    (sum, { withPoint, withComma }) =>
      sum + Number(withPoint !== null) - Number(withComma !== null),
    0,
  );
}

/** Without evidence a point is a decimal point, as in typed input, but "1,234" has two readings. */
function assertNoAmbiguousComma({ cells, lineNumbers }) {
  const index = cells.findIndex((cell) => isAmbiguous(cell) && cell.text.includes(','));
  if (index < 0) return;
  const { text, withPoint, withComma } = cells[index];
  throw new InputError(
    `Line ${lineNumbers[index]}: ${quoteText(text)} could be ${withComma} or ${withPoint}. ` +
      'Write the numbers with a decimal point and no thousands separator.',
  );
}

/**
 * Adds `values` to each column. "1,234" and "1.234" follow the decimal mark of their column or,
 * where the column does not show it, that of the file.
 *
 * @param {import('./grid.js').TextColumn[]} columns
 * @returns {NumberColumn[]}
 */
export function resolveNumbers(columns) {
  const evidence = columns.map(({ cells }) => countPointEvidence(cells));
  const fileEvidence = calculateSum(evidence);
  return columns.map((column, index) => {
    const ambiguousCount = column.cells.filter(isAmbiguous).length;
    const isDecisive = Math.abs(evidence[index]) > MIN_EVIDENCE_SHARE * ambiguousCount;
    const pointEvidence = isDecisive ? evidence[index] : fileEvidence;
    if (pointEvidence === 0) assertNoAmbiguousComma(column);
    const values = column.cells.map(({ withPoint, withComma }) =>
      pointEvidence >= 0 ? (withPoint ?? withComma) : (withComma ?? withPoint),
    );
    return { ...column, values };
  });
}

export function hasNumbers({ values }) {
  return values.some((value) => value !== null);
}

/** Keeps the rows of `columns` for which `isKept(rowIndex)` is true. */
export function filterRows(columns, isKept) {
  const keptFlags = columns[0].values.map((_, index) => isKept(index));
  if (keptFlags.every(Boolean)) return columns;
  const filterItems = (items) => items.filter((_, index) => keptFlags[index]);
  return columns.map((column) => ({
    ...column,
    cells: filterItems(column.cells),
    values: filterItems(column.values),
    lineNumbers: filterItems(column.lineNumbers),
  }));
}
