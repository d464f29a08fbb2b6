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
  const sorted = sortByDraft(sourceRows);
  const draftCounts = new Map();
  for (const { draft } of sorted) draftCounts.set(draft, (draftCounts.get(draft) ?? 0) + 1);

  const repeatedRowKeys = new Set();
  const rows = [];
  for (const row of sorted) {
    const isRepeated = row.draft !== null && draftCounts.get(row.draft) > 1;
    const key = isRepeated ? JSON.stringify(row) : null;
    if (isRepeated && repeatedRowKeys.has(key)) {
      draftCounts.set(row.draft, draftCounts.get(row.draft) - 1);
    } else {
      repeatedRowKeys.add(key);
      rows.push(row);
    }
  }
  assertRowCount(rows.length, LIMITS.tableRows);

  const repeatedDrafts = [...draftCounts.keys()].filter(
    (draft) => draft !== null && draftCounts.get(draft) > 1,
  );
  const conflicts = repeatedDrafts.map(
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
