import { InputError } from '../../InputError.js';
import { formatCount } from '../../numbers/formatting.js';
import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { classifyHeader, normaliseHeader } from '../columns/headers.js';
import { applyDirectionLetters } from '../lcf/directionLetters.js';
import { describeSkippedLines } from '../notices.js';
import { extractGrid, getNotes, getSkippedLines } from './grid.js';
import { filterRows, hasNumbers, resolveNumbers } from './numberColumns.js';
import { tokeniseText } from './tokeniseText.js';
import { extractTransposedGrid } from './transposedGrid.js';

const LAYOUT = { namePattern: /dra[fu]|disp|tpc|lcf/i };
const MAX_COLUMNS = 60;
const MIN_HEADER_NAMES = 4;
const TRIM_HEADER = /^(\d+ )?trim($| m\b| \+| by)/;

function listNamedColumns({ cells }) {
  const kinds = cells.map(({ text }) => classifyHeader(text).kind);
  return [...new Set(kinds.filter((kind) => HYDRO_COLUMN_NAMES.includes(kind)))];
}

/** Rows under a header with another column order would be read into the wrong columns. */
function assertOneColumnOrder({ columns, headerLines, otherLines }) {
  const headerOrders = headerLines.map((line) => listNamedColumns(line).join());
  const { lineNumbers } = columns[0];
  const changedLine = otherLines.find((line) => {
    if (line.number < lineNumbers[0] || line.number > lineNumbers[lineNumbers.length - 1]) {
      return false;
    }
    const names = listNamedColumns(line);
    return names.length >= MIN_HEADER_NAMES && !headerOrders.includes(names.join());
  });
  if (headerLines.length > 0 && changedLine) {
    throw new InputError(
      `The columns change at line ${changedLine.number}. Import each part of the table separately.`,
    );
  }
}

/** Moves blocks that stand side by side under the same headers below one another. */
function stackBlocks(columns) {
  const headers = columns.map(({ header }) => normaliseHeader(header));
  const width = headers.indexOf(headers[0], HYDRO_COLUMN_NAMES.length);
  const isRepeated =
    Boolean(headers[0]) &&
    width > 0 &&
    headers.length % width === 0 &&
    headers.every((header, index) => header === headers[index % width]);
  if (!isRepeated) return columns;
  return columns.slice(0, width).map((column, offset) => {
    const parts = columns.filter((_, index) => index % width === offset);
    return {
      ...column,
      cells: parts.flatMap(({ cells }) => cells),
      values: parts.flatMap(({ values }) => values),
      lineNumbers: parts.flatMap(({ lineNumbers }) => lineNumbers),
    };
  });
}

/** A survey corrects for trim itself, so it needs the even-keel rows of a table of several trims. */
function selectEvenKeel(columns) {
  const trims = columns.find(({ header }) => TRIM_HEADER.test(normaliseHeader(header)))?.values;
  const trimmedCount = trims?.filter(Boolean).length;
  if (!trimmedCount) return { columns, notices: [] };
  if (!trims.includes(0)) {
    throw new InputError('This table is for a trimmed ship. A survey needs the even-keel table.');
  }
  return {
    columns: filterRows(columns, (index) => !trims[index]),
    notices: [`Left out ${formatCount(trimmedCount, 'row')} for a trim other than even keel.`],
  };
}

/**
 * Reads the numeric columns of a hydrostatic table in any accepted layout.
 *
 * @returns {{ columns: import('./numberColumns.js').NumberColumn[], notes: string,
 *   notices: string[] }}
 */
export function readHydroColumns(text) {
  const source = tokeniseText(text);
  const grid = extractTransposedGrid(source) ?? extractGrid(source, LAYOUT);
  assertOneColumnOrder(grid);
  const stacked = stackBlocks(
    applyDirectionLetters(resolveNumbers(grid.columns)).filter(hasNumbers),
  );
  if (stacked.length > MAX_COLUMNS) {
    throw new InputError(`A table is limited to ${MAX_COLUMNS} columns of numbers.`);
  }
  const { columns, notices } = selectEvenKeel(stacked);
  return {
    columns,
    notes: getNotes(grid),
    notices: [...notices, ...describeSkippedLines(getSkippedLines(grid))],
  };
}
