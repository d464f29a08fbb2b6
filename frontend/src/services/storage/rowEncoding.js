const ROWS_PER_CHUNK = 100;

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

const chunkByFirstRow = new WeakMap();

/** Splits `rows` into chunks. An unchanged chunk keeps its identity, and so is not hashed again. */
export function splitIntoChunks(rows) {
  const chunks = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    const chunk = rows.slice(start, start + ROWS_PER_CHUNK);
    const previous = chunkByFirstRow.get(chunk[0]);
    const isUnchanged =
      previous?.length === chunk.length && previous.every((row, index) => row === chunk[index]);
    if (!isUnchanged) chunkByFirstRow.set(chunk[0], chunk);
    chunks.push(isUnchanged ? previous : chunk);
  }
  return chunks;
}
