import { createStore } from 'zustand';
import { getRecordKey } from '../services/storage/recordRepository.js';

const CLEANUP_KEY = 'cleanup';

/** Cleanup reads every record, so it waits until this many blobs have lost a reference. */
const CLEANUP_THRESHOLD = 50;

/**
 * Runs storage writes one at a time. A newer write of a record supersedes one that is still waiting.
 * A failed write is retained for retryWrites, and `error` is set until none remains.
 */
export function createWriteQueue(repository) {
  const store = createStore(() => ({ error: null }));
  const unfinishedWrites = new Map();
  const errors = new Map();
  let lastWrite = Promise.resolve();
  let releasedBlobCount = 0;

  async function runWrite(key) {
    const write = unfinishedWrites.get(key);
    if (!write) return true;
    try {
      await write();
      if (unfinishedWrites.get(key) === write) unfinishedWrites.delete(key);
      errors.delete(key);
    } catch (error) {
      errors.set(key, error);
    }
    const [error = null] = errors.values();
    store.setState({ error });
    return !errors.has(key);
  }

  /** Resolves to whether the write succeeded. */
  function enqueueWrite(key, write) {
    unfinishedWrites.set(key, write);
    lastWrite = lastWrite.then(() => runWrite(key));
    return lastWrite;
  }

  function enqueueCleanup() {
    releasedBlobCount = 0;
    return enqueueWrite(CLEANUP_KEY, () => repository.removeUnusedBlobs());
  }

  function saveRecord(type, record) {
    return enqueueWrite(getRecordKey(type, record.id), async () => {
      releasedBlobCount += await repository.writeRecord(type, record);
      if (releasedBlobCount >= CLEANUP_THRESHOLD) enqueueCleanup();
    });
  }

  /** Frees unused blobs, then repeats every unfinished write. */
  async function retryWrites() {
    await enqueueCleanup();
    await Promise.all([...unfinishedWrites].map(([key, write]) => enqueueWrite(key, write)));
  }

  async function removeRecord(type, id) {
    const isRemoved = await enqueueWrite(getRecordKey(type, id), () =>
      repository.removeRecord(type, id),
    );
    await retryWrites();
    return isRemoved;
  }

  return { ...store, saveRecord, removeRecord, retryWrites };
}
