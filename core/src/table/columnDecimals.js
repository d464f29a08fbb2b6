import { countDecimals } from '../numbers/formatting.js';
import { HYDRO_COLUMNS } from './columns.js';

/** Enough rows to find a value that does not end in 0. */
const SAMPLE_ROW_COUNT = 20;

/** Returns the decimals that each column of `rows` was printed with, to restore trailing zeros. */
export function getColumnDecimals(rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return Object.fromEntries(
    Object.entries(HYDRO_COLUMNS).map(([column, { minDecimals }]) => [
      column,
      Math.max(minDecimals, ...sampleRows.map((row) => countDecimals(row[column] ?? 0))),
    ]),
  );
}
