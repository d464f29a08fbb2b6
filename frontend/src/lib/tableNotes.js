import {
  HYDRO_COLUMNS,
  HYDRO_COLUMN_NAMES,
  findDifferingColumns,
  formatExactNumber,
  indexRowsByDraft,
  sortRowsByDraft,
} from '@quartermean/core';
import { groupItems, removeItem } from './arrays.js';
import { updateRow } from './tableEdits.js';
import { getTableFaults } from './tableFaults.js';

/*
 * A note marks cells of one row: `{ index, columns, tone, text, detail?, action? }`. Tone 'error'
 * blocks saving and 'warning' does not. `action` is `{ label, applyTo(rows) }`.
 */

const getLabel = (column) => HYDRO_COLUMNS[column].label;

const SORT_ACTION = { label: 'Sort', applyTo: sortRowsByDraft };

function createOrderNote(rows, { index, reason }) {
  const { draft } = rows[index];
  const isRepeated = rows[index - 1]?.draft === draft || rows[index + 1]?.draft === draft;
  const keepAction = {
    label: 'Keep this',
    applyTo: (currentRows) =>
      currentRows.filter((row, rowIndex) => rowIndex === index || row.draft !== draft),
  };
  return {
    index,
    columns: ['draft'],
    tone: 'error',
    text: isRepeated ? `Repeated: ${reason}` : reason,
    isRepeated,
    action: isRepeated ? keepAction : SORT_ACTION,
  };
}

export function listFaultNotes(rows) {
  return [...groupItems(getTableFaults(rows), ({ index }) => index)].flatMap(([index, faults]) => {
    const faultByColumn = new Map(faults.map((fault) => [fault.column, fault]));
    const emptyColumns = [...faultByColumn.keys()].filter((column) => rows[index][column] === null);
    const notes = [...faultByColumn.values()]
      .filter(({ column }) => !emptyColumns.includes(column))
      .map((fault) =>
        fault.column === 'draft'
          ? createOrderNote(rows, fault)
          : { index, columns: [fault.column], tone: 'error', text: fault.reason },
      );
    if (emptyColumns.length > 0)
      notes.push({ index, columns: emptyColumns, tone: 'error', text: 'row is not complete' });
    return notes;
  });
}

function createDoubtNote(index, { column, suggested, reason }) {
  return {
    index,
    columns: [column],
    tone: 'warning',
    text: `${getLabel(column)} is in doubt`,
    detail: reason,
    action: {
      label: `Use ${formatExactNumber(suggested)}`,
      applyTo: (rows) => updateRow(rows, index, { [column]: suggested }),
    },
  };
}

function createUnclearNote(index, column) {
  return {
    index,
    columns: [column],
    tone: 'warning',
    text: `${getLabel(column)} was hard to read`,
    action: {
      label: 'It is right',
      applyTo: (rows) => updateRow(rows, index, { [column]: rows[index][column] }),
    },
  };
}

/** Lists the audit's doubts, from `doubtsByRow`, and the cells that recognition marked doubtful. */
export function listDoubtNotes(rows, doubtsByRow) {
  const notes = [];
  rows.forEach((row, index) => {
    doubtsByRow.get(row)?.forEach((doubt) => notes.push(createDoubtNote(index, doubt)));
    row.doubtful?.forEach((column) => notes.push(createUnclearNote(index, column)));
  });
  return notes;
}

/** Lists the `incomingRows` that would replace a different row of `existingRows`. */
export function listConflictNotes(incomingRows, existingRows) {
  const existingByDraft = indexRowsByDraft(existingRows);
  return incomingRows.flatMap((row, index) => {
    const existing = existingByDraft.get(row.draft);
    const columns = existing ? findDifferingColumns(row, existing) : [];
    if (columns.length === 0) return [];
    const values = columns.map(
      (column) => `${getLabel(column)} ${formatExactNumber(existing[column])}`,
    );
    return {
      index,
      columns,
      tone: 'warning',
      text: `Replaces ${values.join(', ')}`,
      action: { label: 'Keep old', applyTo: (rows) => removeItem(rows, index) },
    };
  });
}

/** Returns the first noted cell after `selection` in reading order, wrapping at the end. */
export function findNextNotedCell(notes, selection) {
  const getPosition = ({ index, column }) =>
    index * HYDRO_COLUMN_NAMES.length + HYDRO_COLUMN_NAMES.indexOf(column);
  const cells = notes
    .map(({ index, columns }) => ({ index, column: columns[0] }))
    .sort((first, second) => getPosition(first) - getPosition(second));
  return cells.find((cell) => selection && getPosition(cell) > getPosition(selection)) ?? cells[0];
}
