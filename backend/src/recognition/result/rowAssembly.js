import {
  auditTable,
  buildRows,
  findImplausibleColumns,
  HYDRO_COLUMN_NAMES,
} from '@quartermean/core';
import { calculateShare } from '../arrays.js';
import { describeUncertainColumns, describeUnreadLines } from './notices.js';

/** With more doubtful cells than this, a column's trend cannot vouch for its other cells. */
const MAX_DOUBTFUL_SHARE = 0.5;

/** Converts units and the LCF convention with core's buildRows. */
function convertColumns(columns, context) {
  const sourceColumns = HYDRO_COLUMN_NAMES.map((name) => columns[name]);
  const columnChoice = Object.fromEntries(HYDRO_COLUMN_NAMES.map((name, index) => [name, index]));
  return buildRows(sourceColumns, columnChoice, context);
}

function isComplete(row) {
  return HYDRO_COLUMN_NAMES.every((name) => Number.isFinite(row[name]));
}

/**
 * Builds the rows of the response in order of draft, and marks every cell that the user must check.
 *
 * @param {object} table
 * @param {object} table.columns by column name, as readChosenColumns returns them
 * @param {object[]} table.locations one result of locateRow per line of the table
 * @param {string[]} table.uncertainNames the columns whose choice is a guess
 * @param {{ notes: string, lbp: number|null }} context
 */
export function assembleRows({ columns, locations, uncertainNames }, context) {
  const { rows: lines, lcfPrinted, notices } = convertColumns(columns, context);
  const rows = lines.filter(isComplete).sort((first, second) => first.draft - second.draft);
  if (rows.length === 0) return { rows, lcfPrinted: null, notices: [] };

  const auditDoubts = auditTable(rows);
  const isDoubtful = (row, name) =>
    columns[name].cells[lines.indexOf(row)].isDoubtful ||
    auditDoubts.some(({ draft, column }) => draft === row.draft && column === name);
  const suspectNames = [...uncertainNames, ...findImplausibleColumns(rows, context.lbp)];
  const doubtfulNames = HYDRO_COLUMN_NAMES.filter(
    (name) =>
      suspectNames.includes(name) ||
      calculateShare(rows, (row) => isDoubtful(row, name)) > MAX_DOUBTFUL_SHARE,
  );

  return {
    rows: rows.map((row) => ({
      ...row,
      doubtful: HYDRO_COLUMN_NAMES.filter(
        (name) => doubtfulNames.includes(name) || isDoubtful(row, name),
      ),
      ...locations[lines.indexOf(row)],
    })),
    lcfPrinted,
    notices: [
      ...(doubtfulNames.length > 0 ? [describeUncertainColumns(doubtfulNames)] : []),
      ...describeUnreadLines(lines.map((line) => (isComplete(line) ? line.draft : null))),
      ...notices,
    ],
  };
}
