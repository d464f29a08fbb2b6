import { findTableFaults, memoizeByIdentity } from '@quartermean/core';
import { createChunker } from './createChunker.js';

const splitIntoChunks = createChunker({ overlap: 1 });

const getChunkFaults = memoizeByIdentity(({ startIndex, rows }) =>
  findTableFaults(rows).map((fault) => ({ ...fault, index: startIndex + fault.index })),
);

/**
 * findTableFaults for a table under edit: a keystroke re-checks one chunk only. A fault in the row
 * that two chunks share may be listed twice.
 */
export const getTableFaults = memoizeByIdentity((rows) =>
  splitIntoChunks(rows).flatMap((chunk) => getChunkFaults(chunk)),
);
