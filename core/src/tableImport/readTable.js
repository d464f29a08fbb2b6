import { InputError } from '../InputError.js';
import { HYDRO_COLUMNS, HYDRO_COLUMN_NAMES } from '../table/columns.js';
import { buildRows } from './columns/buildRows.js';
import { chooseColumns } from './columns/chooseColumns.js';
import { classifyHeader } from './columns/headers.js';
import { sampleValues } from './columns/physics.js';
import { hasImperialValues } from './columns/units.js';
import { describeUnreadableCells } from './notices.js';
import { sampleEvenly } from './sampling.js';
import { sortAndMergeRows } from './sortRows.js';
import { readHydroColumns } from './text/hydroColumns.js';
import { filterRows } from './text/numberColumns.js';

const SAMPLE_COUNT = 3;
const FEET_AND_INCHES = /\d ?['′][ -]?\d{1,2}(\.\d+)? ?["″]/;
const IMPERIAL_MESSAGE =
  'This table is in feet or long tons. Only tables in metres and tonnes can be used.';

function listLabels(names) {
  return names.map((name) => HYDRO_COLUMNS[name].label).join(', ');
}

function summariseColumn({ header, cells }) {
  const filledCells = cells.filter(({ text }) => text !== '');
  return { header, samples: sampleEvenly(filledCells, SAMPLE_COUNT).map(({ text }) => text) };
}

function hasImperialHeader(columns) {
  return columns.some(({ header }) => classifyHeader(header).isImperial);
}

function assertMetric(chosenColumns, notes) {
  const [draft, displacement, tpc] = chosenColumns.map(({ values }) => sampleValues(values));
  const isInLongTons = /long ?tons/i.test(notes) && !/tonnes|metric/i.test(notes);
  if (
    isInLongTons ||
    hasImperialHeader(chosenColumns) ||
    hasImperialValues({ draft, displacement, tpc })
  ) {
    throw new InputError(IMPERIAL_MESSAGE);
  }
}

function requireColumnChoice(text, columns, context) {
  const { status, columnChoice, unresolved } = chooseColumns(columns, context);
  if (status === 'chosen') return columnChoice;
  if (hasImperialHeader(columns) || FEET_AND_INCHES.test(text)) {
    throw new InputError(IMPERIAL_MESSAGE);
  }
  const eligible = columns.filter(({ header }) => classifyHeader(header).kind !== 'decoy');
  if (eligible.length >= HYDRO_COLUMN_NAMES.length) {
    const message = `The columns could not be told apart. Choose: ${listLabels(unresolved)}.`;
    throw Object.assign(new InputError(message), { columns: columns.map(summariseColumn) });
  }
  throw new InputError(
    status === 'missing'
      ? `The table has no column of numbers for: ${listLabels(unresolved)}.`
      : `This is not a hydrostatic table. It needs these columns: ${listLabels(HYDRO_COLUMN_NAMES)}.`,
  );
}

function describeUnnamedColumns(chosenColumns) {
  const names = HYDRO_COLUMN_NAMES.filter((name, index) => {
    const { kind, isDraftSymbol } = classifyHeader(chosenColumns[index].header);
    return kind !== name && !isDraftSymbol;
  });
  return names.length > 0
    ? [`Recognised by values, not by name: ${listLabels(names)}. Check the columns.`]
    : [];
}

/**
 * Reads a hydrostatic table from pasted text or the content of a CSV, TSV or text file.
 *
 * @param {string} text
 * @param {{ lbp?: number|null, columnChoice?: object|null }} [options] `columnChoice` holds indexes
 *   into `columns`, and overrides the automatic choice.
 * @returns {{ rows: object[], lcfPrinted: string|null,
 *   columns: { header: string, samples: string[] }[],
 *   columnChoice: import('./columns/chooseColumns.js').ColumnChoice, notices: string[] }} `rows`
 *   are HydroRows plus `lcfAsPrinted`, in ascending order, with null for an unreadable cell.
 * @throws {InputError} With a `columns` property if a `columnChoice` would resolve it.
 */
export function readTable(text, { lbp = null, columnChoice: userChoice = null } = {}) {
  const { columns: sourceColumns, notes, notices } = readHydroColumns(text);
  const columnChoice = userChoice ?? requireColumnChoice(text, sourceColumns, { notes, lbp });
  const chosenIndexes = HYDRO_COLUMN_NAMES.map((name) => columnChoice[name]);
  const columns = filterRows(sourceColumns, (rowIndex) =>
    chosenIndexes.some((index) => sourceColumns[index].cells[rowIndex].text !== ''),
  );
  const chosenColumns = chosenIndexes.map((index) => columns[index]);
  assertMetric(chosenColumns, notes);

  const built = buildRows(columns, columnChoice, { notes, lbp });
  const merged = sortAndMergeRows(built.rows);
  const labelledColumns = HYDRO_COLUMN_NAMES.map((name, index) => ({
    label: HYDRO_COLUMNS[name].label,
    column: chosenColumns[index],
  }));
  return {
    rows: merged.rows,
    lcfPrinted: built.lcfPrinted,
    columns: sourceColumns.map(summariseColumn),
    columnChoice,
    notices: [
      ...(userChoice ? [] : describeUnnamedColumns(chosenColumns)),
      ...built.notices,
      ...describeUnreadableCells(labelledColumns),
      ...merged.notices,
      ...notices,
    ],
  };
}
