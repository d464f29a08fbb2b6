import { expect, test } from 'vitest';
import { buildReading, buildVessel } from '../../../test/builders.js';
import { findAmbiguousStations, selectMarkSets } from './markSets.js';

const vessel = buildVessel({
  marks2: { fwdDist: 2, midDist: 0, aftDist: -1 },
  marks2FromDraft: 7.1,
});

test('uses the first set at exactly the change-over draft', () => {
  expect(selectMarkSets(vessel, buildReading({ fwd: 7.1 }))).toEqual({ fwd: 1, mid: 1, aft: 1 });
});

test('uses the second set above the change-over draft', () => {
  expect(selectMarkSets(vessel, buildReading({ fwd: 7.101 }))).toEqual({ fwd: 2, mid: 2, aft: 2 });
});

test('uses the set chosen for a station', () => {
  const reading = buildReading({ fwd: 6, markSets: { fwd: null, mid: null, aft: 2 } });
  expect(selectMarkSets(vessel, reading)).toEqual({ fwd: 1, mid: 1, aft: 2 });
});

test('finds a station on the other side of the change-over draft', () => {
  const stations = findAmbiguousStations(vessel, buildReading({ fwd: 5, mid: 6.5, aft: 8 }));
  expect(stations.map(({ key }) => key)).toEqual(['aft']);
});

test('ignores a station whose two distances are equal', () => {
  expect(findAmbiguousStations(vessel, buildReading({ fwd: 7, mid: 8, aft: 9 }))).toEqual([]);
});
