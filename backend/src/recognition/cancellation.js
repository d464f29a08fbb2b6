/**
 * A flag shared between threads, which a worker polls between inferences. Piscina's own abort
 * terminates the thread, which would unload the models and is unsafe during a native call.
 */
export function createCancellationFlag() {
  return new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
}

export function requestCancellation(flag) {
  Atomics.store(flag, 0, 1);
}

export function throwIfCancelled(flag) {
  if (Atomics.load(flag, 0) === 1) throw new Error('The recognition task was cancelled.');
}
