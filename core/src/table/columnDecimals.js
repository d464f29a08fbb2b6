import { countDecimals } from '../numbers/formatting.js';
import { calculateMedian } from '../numbers/statistics.js';
import { HYDRO_COLUMNS } from './columns.js';

const SAMPLE_ROW_COUNT = 20;

/** Returns the decimals that each column of `rows` was printed with, to restore trailing zeros. */
export function getColumnDecimals(rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return Object.fromEntries(
    Object.entries(HYDRO_COLUMNS).map(([column, { minDecimals }]) => {
      const counts = sampleRows.map((row) => countDecimals(row[column] ?? 0));
      return [column, Math.max(minDecimals, Math.ceil(calculateMedian(counts) || 0))];
    }),
  );
}
