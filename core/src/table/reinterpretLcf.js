import { convertPrintedLcf, suggestLcfConvention } from '../tableImport/index.js';

/** Treats `row.lcf` as printed under `convention`, and converts it to amidships, + forward. */
export function reinterpretLcf(row, convention, lbp) {
  return row.lcf === null ? row : { ...row, lcf: convertPrintedLcf(row.lcf, convention, lbp) };
}

/** Returns the convention that the `lcf` values of `rows` appear to follow, or null. */
export function suggestConventionOfRows(rows, lbp) {
  const printedRows = rows
    .filter(({ draft, lcf }) => draft !== null && lcf !== null)
    .map(({ draft, lcf }) => ({ draft, lcfAsPrinted: lcf }));
  return suggestLcfConvention(printedRows, lbp);
}
