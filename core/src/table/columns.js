import { RANGES } from '../limits.js';

/** The columns of a HydroRow, in display order. `minDecimals` is the padding used for display. */
export const HYDRO_COLUMNS = {
  draft: { label: 'Draft', range: RANGES.tableDraft, minDecimals: 2 },
  displacement: { label: 'Displacement', range: RANGES.tonnes, minDecimals: 0 },
  tpc: { label: 'TPC', range: RANGES.tpc, minDecimals: 1 },
  lcf: { label: 'LCF', range: RANGES.lcf, minDecimals: 2 },
  mtc: { label: 'MTC', range: RANGES.mtc, minDecimals: 1 },
};

export const HYDRO_COLUMN_NAMES = Object.keys(HYDRO_COLUMNS);
