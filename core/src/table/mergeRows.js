import { HYDRO_COLUMN_NAMES } from './columns.js';

export function pickHydroRow({ draft, displacement, tpc, lcf, mtc }) {
  return { draft, displacement, tpc, lcf, mtc };
}

export function isCompleteRow(row) {
  return HYDRO_COLUMN_NAMES.every((column) => row[column] !== null);
}

export function findDifferingColumns(firstRow, secondRow) {
  return HYDRO_COLUMN_NAMES.filter((column) => firstRow[column] !== secondRow[column]);
}

export function indexRowsByDraft(rows) {
  return new Map(rows.map((row) => [row.draft, row]));
}

/** Returns a copy in ascending draft order. Rows with a null draft come last. */
export function sortRowsByDraft(rows) {
  const getSortKey = (row) => row.draft ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Merges by draft: an incoming row replaces the existing row that has the same draft. */
export function mergeRows(existingRows, incomingRows) {
  const incomingByDraft = indexRowsByDraft(incomingRows);
  const retainedRows = existingRows.filter((row) => !incomingByDraft.has(row.draft));
  return sortRowsByDraft([...retainedRows, ...incomingRows]);
}
