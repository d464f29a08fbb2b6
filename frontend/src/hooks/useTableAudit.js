import {
  auditTable,
  indexRowsByDraft,
  isCompleteRow,
  memoizeByIdentity,
  sortRowsByDraft,
} from '@quartermean/core';
import { groupItems } from '../lib/arrays.js';
import { useDebouncedValue } from './useDebouncedValue.js';

const auditRows = memoizeByIdentity((rows) => {
  const auditedRows = sortRowsByDraft(rows.filter(isCompleteRow));
  const rowByDraft = indexRowsByDraft(auditedRows);
  return {
    auditedRows,
    doubtsByRow: groupItems(auditTable(auditedRows), ({ draft }) => rowByDraft.get(draft)),
  };
});

/**
 * Audits the complete rows of a table under edit, once typing pauses. `doubtsByRow` is keyed by row
 * identity, so the doubts of an edited row disappear at once.
 */
export function useTableAudit(rows) {
  const debouncedRows = useDebouncedValue(rows);
  // Only cell edits are debounced: an import or a deletion is audited at once.
  return auditRows(debouncedRows.length === rows.length ? debouncedRows : rows);
}
