import { expect, it } from 'vitest';
import { createAdmissionControl } from './admissionControl.js';

function createCalibratedControl(workerCount, durationMs) {
  const control = createAdmissionControl(workerCount);
  for (let count = 0; count < 50; count += 1) control.recordDuration(durationMs);
  return control;
}

it.each([
  { workerCount: 1, durationMs: 3000, capacity: 3 },
  { workerCount: 2, durationMs: 3000, capacity: 6 },
  { workerCount: 1, durationMs: 60_000, capacity: 1 },
  { workerCount: 1, durationMs: 1, capacity: 5 },
])(
  'admits $capacity tasks of $durationMs ms for $workerCount workers',
  ({ workerCount, durationMs, capacity }) => {
    const control = createCalibratedControl(workerCount, durationMs);
    for (let count = 0; count < capacity; count += 1) control.acquireSlot();
    expect(() => control.acquireSlot()).toThrow('busy');
  },
);

it('admits a task after another has ended', () => {
  const control = createCalibratedControl(1, 60_000);
  control.acquireSlot();
  control.releaseSlot();
  expect(() => control.acquireSlot()).not.toThrow();
});
