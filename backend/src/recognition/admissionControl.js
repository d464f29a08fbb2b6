import { HttpError } from '../HttpError.js';

/** The app's timeout is 15 s, which includes the upload. */
const RESPONSE_BUDGET_MS = 10_000;
const INITIAL_TASK_DURATION_MS = 2500;
/** Weight of the latest task in the moving average of the task duration. */
const SMOOTHING_FACTOR = 0.25;
/** Bounds the memory that queued uploads hold, however fast recent tasks were. */
const MAX_TASKS_PER_WORKER = 5;

/** Counts running and queued tasks, and refuses a task that would finish after the app's timeout. */
export function createAdmissionControl(workerCount) {
  let taskCount = 0;
  let averageDurationMs = INITIAL_TASK_DURATION_MS;

  return {
    /** @throws {HttpError} 503 with a retry delay. An idle worker always accepts a task. */
    acquireSlot() {
      const queuePosition = Math.floor(taskCount / workerCount);
      const waitMs = queuePosition * averageDurationMs;
      const isOverBudget = queuePosition > 0 && waitMs + averageDurationMs > RESPONSE_BUDGET_MS;
      if (isOverBudget || queuePosition >= MAX_TASKS_PER_WORKER) {
        throw new HttpError(503, 'The server is busy reading other pages. Try again shortly.', {
          retryAfterSeconds: Math.ceil(waitMs / 1000),
        });
      }
      taskCount += 1;
    },

    releaseSlot() {
      taskCount -= 1;
    },

    recordDuration(durationMs) {
      averageDurationMs += SMOOTHING_FACTOR * (durationMs - averageDurationMs);
    },
  };
}
