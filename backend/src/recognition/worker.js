import { InputError } from '@quartermean/core';
import { workerData } from 'piscina';
import { throwIfCancelled } from './cancellation.js';
import { loadEngine } from './ocr/engine.js';
import { recognisePage } from './recognisePage.js';

const engine = await loadEngine(workerData);

/** A worker runs no task before this module has loaded, so the call itself is the check. */
export function waitUntilLoaded() {}

export async function runRecognitionTask({ imageBuffer, lbp, columnChoice, cancellationFlag }) {
  throwIfCancelled(cancellationFlag);
  const startTime = performance.now();
  const ocr = engine.createOcr({ beforeInference: () => throwIfCancelled(cancellationFlag) });
  try {
    const result = await recognisePage(imageBuffer, { ocr, lbp, columnChoice });
    return { result, durationMs: performance.now() - startTime };
  } catch (error) {
    // An error loses its class when it is copied to the main thread.
    if (error instanceof InputError) return { inputError: error.message };
    throw error;
  }
}
