import { HYDRO_COLUMN_NAMES, HYDRO_COLUMNS } from '@quartermean/core';

export const RECOGNISED_ROWS = [
  { draft: 5, displacement: 10000, tpc: 20.1, lcf: -1.2, mtc: 150.3 },
  { draft: 5.5, displacement: 11010, tpc: 20.3, lcf: -1.35, mtc: 153.1 },
  { draft: 6, displacement: 12030, tpc: 20.5, lcf: -1.5, mtc: 155.9 },
];

/** Builds the body of a POST /tables/recognise response from HydroRows. */
export function buildRecognitionResult(rows = RECOGNISED_ROWS) {
  const common = { notices: [], image: { rotation: 0 } };
  if (rows.length === 0) {
    return { rows: [], lcfPrinted: null, columns: [], columnChoice: null, ...common };
  }
  const rowHeight = 0.6 / Math.max(rows.length, 20);
  return {
    rows: rows.map((row, index) => ({
      lcfAsPrinted: row.lcf,
      doubtful: [],
      box: { x: 0.1, y: 0.2 + index * rowHeight, width: 0.8, height: rowHeight },
      ...row,
    })),
    lcfPrinted: 'midships+fwd',
    columns: HYDRO_COLUMN_NAMES.map((name) => ({
      header: HYDRO_COLUMNS[name].label,
      samples: rows.slice(0, 3).map((row) => String(row[name])),
    })),
    columnChoice: Object.fromEntries(HYDRO_COLUMN_NAMES.map((name, index) => [name, index])),
    ...common,
  };
}

/** Returns `rows` for every image: three by default, or `[]` to test failure. Records `calls`. */
export function createFakeRecogniser({ rows = RECOGNISED_ROWS } = {}) {
  const calls = [];
  return {
    calls,
    async recognise(imageBuffer, { lbp, columnChoice } = {}) {
      calls.push({ imageBuffer, lbp, columnChoice });
      return buildRecognitionResult(rows);
    },
    async close() {},
  };
}
