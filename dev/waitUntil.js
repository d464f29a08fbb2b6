import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Polls the async `predicate` until it resolves to true. A rejection counts as false. */
export async function waitUntil(predicate) {
  while (!(await predicate().catch(() => false))) await sleep(POLL_INTERVAL_MS);
}
