import { findDifferingColumns, indexRowsByDraft, sortRowsByDraft } from '@quartermean/core';
import { replaceItem } from './arrays.js';

export function createEmptyRow() {
  return { draft: null, displacement: null, tpc: null, lcf: null, mtc: null };
}

/** Applies `changes` to one row, and removes the changed columns from its `doubtful` list. */
export function updateRow(rows, index, changes) {
  const row = { ...rows[index], ...changes };
  if (row.doubtful) row.doubtful = row.doubtful.filter((column) => !(column in changes));
  return replaceItem(rows, index, row);
}

/** Returns the index of the first row at or above `draft`, or of the last row. */
export function findRowIndexAtDraft(rows, draft) {
  const index = rows.findIndex((row) => row.draft >= draft);
  return index >= 0 ? index : rows.length - 1;
}

/**
 * Adds the rows read from one page or file to the rows under review, where `lcf` stays as printed.
 * An identical repeat is omitted; a differing one is kept, for the user to choose.
 */
export function addReviewRows(reviewRows, sourceRows, pageIndex) {
  const reviewByDraft = indexRowsByDraft(reviewRows);
  const newRows = sourceRows
    .map(({ lcfAsPrinted, ...row }) => ({ ...row, lcf: lcfAsPrinted, pageIndex }))
    .filter(
      (row) =>
        !reviewByDraft.has(row.draft) ||
        findDifferingColumns(row, reviewByDraft.get(row.draft)).length > 0,
    );
  return sortRowsByDraft([...reviewRows, ...newRows]);
}
