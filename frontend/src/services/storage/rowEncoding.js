/** Tuples are half the size of objects. A sixth element marks a typed, unconfirmed LCF. */
export const ROWS_CODEC = {
  encode: (rows) =>
    rows.map(({ draft, displacement, tpc, lcf, mtc, isLcfUnconfirmed }) => {
      const tuple = [draft, displacement, tpc, lcf, mtc];
      return isLcfUnconfirmed ? [...tuple, true] : tuple;
    }),
  decode: (tuples) =>
    tuples.map(([draft, displacement, tpc, lcf, mtc, isLcfUnconfirmed]) => {
      const row = { draft, displacement, tpc, lcf, mtc };
      return isLcfUnconfirmed ? { ...row, isLcfUnconfirmed } : row;
    }),
};
