import { Piscina } from 'piscina';
import { HttpError } from '../HttpError.js';
import { createAdmissionControl } from './admissionControl.js';
import { createCancellationFlag, requestCancellation } from './cancellation.js';
import { validateImage } from './validateImage.js';

const UNAVAILABLE_MESSAGE = 'Table recognition is unavailable on this server.';

/** Runs the module at `workerUrl`, which has the exports of worker.js, in `workerCount` threads. */
export function createWorkerPool({ workerUrl, workerData, workerCount, logger }) {
  const admissionControl = createAdmissionControl(workerCount);
  const cancelCallbacks = new Set();
  let isClosed = false;
  let pool = null;

  async function startWorkers() {
    try {
      pool = new Piscina({
        filename: workerUrl.href,
        workerData,
        minThreads: workerCount,
        maxThreads: workerCount,
        // With atomics an idle worker blocks its event loop, and could not load the engine.
        atomics: 'disabled',
        stricterFIFO: true,
      });
      pool.on('error', (error) => logger.error({ err: error }, 'A recognition worker failed'));
      await pool.run(null, { name: 'waitUntilLoaded' });
      return true;
    } catch (error) {
      logger.error({ err: error }, 'The recognition engine could not be loaded');
      return false;
    }
  }
  const startup = startWorkers();

  /** Rejects as soon as `signal` aborts; the worker stops at its next cancellation check. */
  function runTask(input, signal) {
    const task = { ...input, cancellationFlag: createCancellationFlag() };
    return new Promise((resolve, reject) => {
      const cancelTask = (reason) => {
        requestCancellation(task.cancellationFlag);
        // A queued task stays in the queue until a worker skips it, but without the photograph.
        task.imageBuffer = null;
        reject(reason);
      };
      const handleAbort = () => cancelTask(signal.reason);
      cancelCallbacks.add(cancelTask);
      signal?.addEventListener('abort', handleAbort);
      pool
        .run(task, { name: 'runRecognitionTask' })
        .then(resolve, reject)
        .finally(() => {
          cancelCallbacks.delete(cancelTask);
          signal?.removeEventListener('abort', handleAbort);
        });
    });
  }

  return {
    /** Resolves with the response body. Rejects with an HttpError, or with `signal.reason`. */
    async recognise(imageBuffer, { lbp, columnChoice, signal } = {}) {
      if (!(await startup)) throw new HttpError(503, UNAVAILABLE_MESSAGE);
      await validateImage(imageBuffer);
      if (isClosed) throw new HttpError(503, UNAVAILABLE_MESSAGE);
      signal?.throwIfAborted();

      admissionControl.acquireSlot();
      try {
        const outcome = await runTask({ imageBuffer, lbp, columnChoice }, signal);
        if (outcome.inputError) throw new HttpError(422, outcome.inputError);
        // A page without a table ends early, and would make the estimate too optimistic.
        if (outcome.result.rows.length > 0) admissionControl.recordDuration(outcome.durationMs);
        return outcome.result;
      } finally {
        admissionControl.releaseSlot();
      }
    },

    async close() {
      if (isClosed) return;
      isClosed = true;
      cancelCallbacks.forEach((cancelTask) => cancelTask(new HttpError(503, UNAVAILABLE_MESSAGE)));
      await startup;
      await pool?.close();
    },
  };
}
