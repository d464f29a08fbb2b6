import { availableParallelism } from 'node:os';
import { createWorkerPool } from './workerPool.js';

/** The models are too small to gain from a third thread, so further cores go to further workers. */
const MAX_DEFAULT_THREAD_COUNT = 2;
/** Each worker needs up to 800 MB, and the core count says nothing about the memory. */
const MAX_DEFAULT_WORKER_COUNT = 2;

/**
 * Starts the recognition workers. The engine loads in the background; if it cannot, `logger` gets
 * the cause and `recognise` rejects with status 503.
 *
 * @returns {{ recognise: Function, close: () => Promise<void> }} see createWorkerPool
 */
export function createRecogniser({ workerCount, threadCount, logger }) {
  const divideCores = (divisor, maxCount) =>
    Math.min(Math.max(Math.floor(availableParallelism() / divisor), 1), maxCount);

  workerCount ??= divideCores(threadCount ?? MAX_DEFAULT_THREAD_COUNT, MAX_DEFAULT_WORKER_COUNT);
  threadCount ??= divideCores(workerCount, MAX_DEFAULT_THREAD_COUNT);
  return createWorkerPool({
    workerUrl: new URL('./worker.js', import.meta.url),
    workerData: { threadCount },
    workerCount,
    logger,
  });
}
