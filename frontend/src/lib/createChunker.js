const ROWS_PER_CHUNK = 50;

/**
 * Returns a function that splits rows into `{ startIndex, rows }` chunks, each followed by `overlap`
 * rows of the next. An unchanged chunk keeps its identity, so work on it can be memoised.
 */
export function createChunker({ overlap }) {
  const chunkByFirstRow = new WeakMap();

  function getChunk(startIndex, rows) {
    const previous = chunkByFirstRow.get(rows[0]);
    const isUnchanged =
      previous?.startIndex === startIndex &&
      previous.rows.length === rows.length &&
      previous.rows.every((row, index) => row === rows[index]);
    if (!isUnchanged) chunkByFirstRow.set(rows[0], { startIndex, rows });
    return chunkByFirstRow.get(rows[0]);
  }

  return function splitIntoChunks(rows) {
    const chunks = [];
    for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_CHUNK) {
      chunks.push(
        getChunk(startIndex, rows.slice(startIndex, startIndex + ROWS_PER_CHUNK + overlap)),
      );
    }
    return chunks;
  };
}
