import {
  HYDRO_COLUMNS,
  convertPrintedLcf,
  formatExactNumber,
  getColumnDecimals,
  getLcfDirection,
} from '@quartermean/core';
import { useMemo } from 'react';

/** Minimum widths in points. They add up to less than the narrowest phone. */
const COLUMN_WIDTHS = { draft: 54, displacement: 84, tpc: 54, lcf: 62, mtc: 62 };

function describeLcfCell({ lcf }, convention) {
  if (!lcf) return null;
  return convention === 'fromAP' ? 'from AP' : getLcfDirection(convertPrintedLcf(lcf, convention));
}

/** Returns the Grid columns of a hydrostatic table whose `lcf` values follow `lcfConvention`. */
export function useHydroColumns(rows, lcfConvention) {
  // A string, so that the columns keep their identity while the rows are edited.
  const decimalsJson = JSON.stringify(getColumnDecimals(rows));
  return useMemo(() => {
    const decimals = JSON.parse(decimalsJson);
    return Object.entries(HYDRO_COLUMNS).map(([key, { label, range }]) => ({
      key,
      label,
      unit: range.unit,
      width: COLUMN_WIDTHS[key],
      formatCell: (row) => formatExactNumber(row[key], decimals[key]),
      formatCaption: key === 'lcf' ? (row) => describeLcfCell(row, lcfConvention) : undefined,
    }));
  }, [decimalsJson, lcfConvention]);
}
