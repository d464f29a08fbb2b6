import { isInRange } from '../limits.js';
import { describeRange } from '../numbers/formatting.js';
import { HYDRO_COLUMNS, HYDRO_COLUMN_NAMES } from './columns.js';

export const MIN_TABLE_ROWS = 2;

const PAIR_RULES = [
  {
    column: 'draft',
    reason: 'drafts must increase',
    isViolated: (previous, next) => next <= previous,
  },
  {
    column: 'displacement',
    reason: 'displacement must not decrease',
    isViolated: (previous, next) => next < previous,
  },
];

function findCellFault(value, { label, range }) {
  if (value == null) return `${label} is missing`;
  if (isInRange(value, range)) return null;
  if (range.isMinExclusive && value <= 0) return `${label} must be positive`;
  return `${label} must be ${describeRange(range)}`;
}

/**
 * Applies the consistency rules that block saving. A violated pair rule is reported on both rows.
 * Cells may be null, as they are during editing.
 *
 * @returns {{ index: number, column: string, reason: string }[]} in row order
 */
export function findTableFaults(rows) {
  const faults = [];
  rows.forEach((row, index) => {
    for (const { column, reason, isViolated } of PAIR_RULES) {
      const previous = rows[index - 1]?.[column];
      if (previous != null && row[column] != null && isViolated(previous, row[column])) {
        faults.push({ index: index - 1, column, reason }, { index, column, reason });
      }
    }
    for (const column of HYDRO_COLUMN_NAMES) {
      const reason = findCellFault(row[column], HYDRO_COLUMNS[column]);
      if (reason) faults.push({ index, column, reason });
    }
  });
  return faults.sort((first, second) => first.index - second.index);
}
