import isEqual from 'fast-deep-equal';
import { LIMITS } from '../limits.js';
import { formatExactNumber } from '../numbers/formatting.js';
import { capNotices, describeMergedRows } from './notices.js';
import { assertRowCount } from './text/tokeniseText.js';

/** A row without a draft stays behind the row that precedes it in ascending order. */
function sortByDraft(rows) {
  const drafts = rows.map(({ draft }) => draft).filter((draft) => draft !== null);
  const isDescending = drafts[0] > drafts[drafts.length - 1];
  let sortKey = -1;
  return (isDescending ? [...rows].reverse() : rows)
    .map((row) => {
      sortKey = row.draft ?? sortKey;
      return { row, sortKey };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ row }) => row);
}

/** Sorts rows by draft, merges identical repeats and keeps differing repeats next to each other. */
export function sortAndMergeRows(sourceRows) {
  const rows = [];
  const repeatedDrafts = new Set();
  let sameDraftRows = [];
  for (const row of sortByDraft(sourceRows)) {
    if (row.draft === null || row.draft !== sameDraftRows[0]?.draft) sameDraftRows = [];
    if (sameDraftRows.some((other) => isEqual(other, row))) continue;
    if (sameDraftRows.length > 0) repeatedDrafts.add(row.draft);
    sameDraftRows.push(row);
    rows.push(row);
    assertRowCount(rows.length, LIMITS.tableRows);
  }
  const conflicts = [...repeatedDrafts].map(
    (draft) =>
      `Draft ${formatExactNumber(draft, 2)} m is repeated with different values. Keep one row.`,
  );
  return {
    rows,
    notices: [
      ...describeMergedRows(sourceRows.length - rows.length),
      ...capNotices(conflicts, 'drafts are repeated with different values'),
    ],
  };
}
