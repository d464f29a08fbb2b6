import { expect, test } from 'vitest';
import { buildReading, buildVessel } from '../../../test/builders.js';
import { calculateReading } from './calculateReading.js';
import { calculateTankContents } from './tankContents.js';

const calibration = {
  soundings: [0, 2],
  trims: [0, 2],
  volumes: [
    [10, 0],
    [210, 160],
  ],
};
const vessel = buildVessel({
  tanks: [
    { id: 'a', name: 'WBT 1', kind: 'ballast', capacity: 250, calibration },
    { id: 'b', name: 'WBT 2', kind: 'ballast' },
    { id: 'c', name: 'FWT', kind: 'freshWater' },
  ],
});
const deductibles = [{ name: 'Ballast', tonnes: 999, tankKind: 'ballast' }];

function weighFirstTank(entry, trim = 0) {
  const tankEntries = [{ tankId: 'a', value: null, density: 1.02, ...entry }];
  return calculateTankContents(vessel, { tankEntries }, 'ballast', trim)[0];
}

test('interpolates in sounding and in trim', () => {
  // At 0.5 m trim the rows give 7.5 and 197.5 m³; three quarters of the way is 150 m³.
  expect(weighFirstTank({ mode: 'sounding', value: 1.5 }, 0.5)).toMatchObject({
    volume: 150,
    tonnes: 153,
  });
});

test.each([
  [2.01, 0, 'Sounding outside the tank table (0.00 to 2.00 m)'],
  [1, -0.01, 'Trim outside the tank table (0.00 to 2.00 m)'],
])('does not extrapolate to a sounding of %d m at a trim of %d m', (value, trim, error) => {
  expect(weighFirstTank({ mode: 'sounding', value }, trim)).toMatchObject({ tonnes: null, error });
});

test('weighs a full tank at its capacity', () => {
  expect(weighFirstTank({ mode: 'full' }).tonnes).toBe(255);
});

test('needs no density for an empty tank', () => {
  expect(weighFirstTank({ mode: 'empty', density: null }).tonnes).toBe(0);
});

test('gives no result while a tank is not sounded', () => {
  const tankEntries = [{ tankId: 'a', mode: 'full', value: null, density: 1.02 }];
  expect(calculateReading(vessel, buildReading({ fwd: 6, deductibles, tankEntries }))).toBeNull();
});

test('gives no result when the vessel no longer has tanks of the kind', () => {
  expect(calculateReading(buildVessel(), buildReading({ fwd: 6, deductibles }))).toBeNull();
});

test('uses the sum of the tanks in place of the typed total', () => {
  const tankEntries = [
    { tankId: 'a', mode: 'full', value: null, density: 1.02 },
    { tankId: 'b', mode: 'volume', value: 100, density: 1.01 },
  ];
  expect(
    calculateReading(vessel, buildReading({ fwd: 6, deductibles, tankEntries })).totalDeductibles,
  ).toBe(356);
});
