import { findTableFaults, memoizeByIdentity } from '@quartermean/core';
import { createChunker } from './createChunker.js';

const splitIntoChunks = createChunker({ overlap: 1 });

const getChunkFaults = memoizeByIdentity(({ startIndex, rows }) =>
  findTableFaults(rows).map((fault) => ({ ...fault, index: startIndex + fault.index })),
);

/** findTableFaults for a table under edit: a keystroke re-checks one chunk only. */
export const getTableFaults = memoizeByIdentity((rows) => {
  const faults = splitIntoChunks(rows).flatMap((chunk) => getChunkFaults(chunk));
  // Two chunks both report a fault in the row that they share.
  const entries = faults.map((fault) => [`${fault.index} ${fault.reason}`, fault]);
  return [...new Map(entries).values()];
});
