import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createWorkerPool } from './workerPool.js';

const TIMEOUT_MS = 60_000;
vi.setConfig({ testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS });

/** The stub worker takes its instructions from `lbp`. */
const BLOCKING_LBP = 1;
const CRASHING_LBP = 2;
const STUB_WORKER_SOURCE = `
  import { setTimeout } from 'node:timers/promises';
  import { workerData } from 'node:worker_threads';
  import { throwIfCancelled } from '${new URL('./cancellation.js', import.meta.url)}';

  export function waitUntilLoaded() {}
  export async function runRecognitionTask({ lbp, cancellationFlag }) {
    throwIfCancelled(cancellationFlag);
    Atomics.add(workerData.startCounter, 0, 1);
    if (lbp === ${CRASHING_LBP}) process.exit(1);
    while (lbp === ${BLOCKING_LBP}) {
      await setTimeout(5);
      throwIfCancelled(cancellationFlag);
    }
    return { result: { rows: [] }, durationMs: 1 };
  }`;

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}
const IMAGE = await createImage(8, 8);

function startPool(workerSource = STUB_WORKER_SOURCE) {
  const directory = mkdtempSync(join(tmpdir(), 'quartermean-worker-'));
  const workerUrl = pathToFileURL(join(directory, 'worker.mjs'));
  writeFileSync(workerUrl, workerSource);

  const startCounter = new Int32Array(new SharedArrayBuffer(4));
  const logger = { error: vi.fn() };
  const pool = createWorkerPool({
    workerUrl,
    workerData: { startCounter },
    workerCount: 1,
    logger,
  });
  onTestFinished(async () => {
    await pool.close();
    rmSync(directory, { recursive: true });
  });
  return { pool, logger, getStartCount: () => Atomics.load(startCounter, 0) };
}

/** Starts tasks that run until `signal` aborts. Each promise resolves with its task's error. */
function startBlockingTasks(pool, taskCount, signal) {
  return Array.from({ length: taskCount }, () =>
    pool.recognise(IMAGE, { lbp: BLOCKING_LBP, signal }).catch((error) => error),
  );
}

it('rejects with 503 and a retry delay when the queue is full', async () => {
  const { pool } = startPool();
  const firstError = await Promise.race(startBlockingTasks(pool, 6));
  expect(firstError).toMatchObject({ status: 503, retryAfterSeconds: expect.any(Number) });
});

it('frees the worker when its task is abandoned', async () => {
  const { pool, getStartCount } = startPool();
  const controller = new AbortController();
  startBlockingTasks(pool, 1, controller.signal);
  await vi.waitUntil(() => getStartCount() === 1, TIMEOUT_MS);

  controller.abort();

  expect(await pool.recognise(IMAGE)).toEqual({ rows: [] });
});

it('does not start a queued task that was abandoned', async () => {
  const { pool, getStartCount } = startPool();
  const [runningController, queuedController] = [new AbortController(), new AbortController()];
  startBlockingTasks(pool, 1, runningController.signal);
  await vi.waitUntil(() => getStartCount() === 1, TIMEOUT_MS);
  // The first rejection shows that the queue has filled.
  await Promise.race(startBlockingTasks(pool, 6, queuedController.signal));

  queuedController.abort();
  runningController.abort();
  await pool.recognise(IMAGE);

  expect(getStartCount()).toBe(2);
});

it('replaces a crashed worker', async () => {
  const { pool } = startPool();
  await expect(pool.recognise(IMAGE, { lbp: CRASHING_LBP })).rejects.toThrow('worker exited');
  expect(await pool.recognise(IMAGE)).toEqual({ rows: [] });
});

it('logs the cause and rejects with 503 when the engine cannot load', async () => {
  const { pool, logger } = startPool(`throw new Error('model file is missing');`);
  await expect(pool.recognise(IMAGE)).rejects.toMatchObject({ status: 503 });
  expect(logger.error.mock.calls[0][0].err.message).toBe('model file is missing');
});

it('rejects a running task with 503 on close', async () => {
  const { pool, getStartCount } = startPool();
  const [task] = startBlockingTasks(pool, 1);
  await vi.waitUntil(() => getStartCount() === 1, TIMEOUT_MS);
  await pool.close();
  expect(await task).toMatchObject({ status: 503 });
});

it.each([
  ['an empty file', ''],
  ['a text file', 'draft,displacement'],
  ['an SVG file', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
])('rejects %s with 415', async (_, content) => {
  const { pool } = startPool();
  await expect(pool.recognise(Buffer.from(content))).rejects.toMatchObject({ status: 415 });
});

it('rejects an image over 50 megapixels with 413', async () => {
  const { pool } = startPool();
  await expect(pool.recognise(await createImage(10_000, 5001))).rejects.toMatchObject({
    status: 413,
  });
});
