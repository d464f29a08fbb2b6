import { classifyHeader, isLcbHeader } from '../columns/headers.js';
import { hasNumbers } from '../text/numberColumns.js';

function isLcf({ header }) {
  return classifyHeader(header).kind === 'lcf';
}

function isLongitudinal(column) {
  return column !== undefined && (isLcf(column) || isLcbHeader(column.header));
}

/** One letter among many plain numbers is a typing error, not a convention. */
function hasLetters({ cells }) {
  return cells.filter(({ direction }) => direction !== 0).length >= Math.min(2, cells.length / 2);
}

/**
 * Returns the numeric column that each of `letterColumns` belongs to. Letters follow their number,
 * unless the headers show that they precede it or stand apart from it.
 */
function findOwners(letterColumns, columns) {
  const getPrevious = (column) =>
    columns
      .slice(0, columns.indexOf(column) + 1)
      .filter(hasNumbers)
      .pop();
  const getNext = (column) => columns.slice(columns.indexOf(column) + 1).find(hasNumbers);
  const [first] = letterColumns;
  if (isLongitudinal(getPrevious(first))) return letterColumns.map(getPrevious);
  if (isLongitudinal(getNext(first))) return letterColumns.map(getNext);
  const lcf = columns.filter(hasNumbers).find(isLcf);
  return lcf && letterColumns.length === 1 ? [lcf] : letterColumns.map(getPrevious);
}

/** A number without a letter is unreadable, and so is "-1.2 F" in a column that has "1.2 F". */
function signValues(values, letterCells) {
  const positiveDirections = new Set(
    letterCells.filter((_, index) => values[index] > 0).map(({ direction }) => direction),
  );
  return values.map((value, index) => {
    if (value === null || value === 0) return value;
    const { direction } = letterCells[index];
    const isContradictory = value < 0 && positiveDirections.has(direction);
    return direction === 0 || isContradictory ? null : direction * Math.abs(value);
  });
}

/**
 * Signs values by their F/A letters, + forward, and sets `hasDirectionLetters` on their columns.
 *
 * @param {import('../text/numberColumns.js').NumberColumn[]} columns
 */
export function applyDirectionLetters(columns) {
  const letterColumns = columns.filter(hasLetters);
  const owners = letterColumns.length > 0 ? findOwners(letterColumns, columns) : [];
  return columns.map((column) => {
    const { values, cells } = column;
    const letterColumn = letterColumns[owners.indexOf(column)];
    if (letterColumn) {
      return {
        ...column,
        values: signValues(values, letterColumn.cells),
        hasDirectionLetters: true,
      };
    }
    if (letterColumns.includes(column)) return column;
    return {
      ...column,
      values: values.map((value, index) => (cells[index].direction ? null : value)),
    };
  });
}
