import { expect, test } from 'vitest';
import { buildBoxRows, buildVessel } from '../../../test/builders.js';
import { diffVessels } from './diffVessels.js';

const before = buildVessel();

test('lists changed particulars and marks', () => {
  const after = buildVessel({ lbp: 181, marks: { ...before.marks, fwdDist: -1 } });
  expect(diffVessels(before, after).fields).toEqual([
    { label: 'LBP', before: '180.00 m', after: '181.00 m' },
    { label: 'Forward mark', before: '2.00 m aft of FP', after: '1.00 m forward of FP' },
  ]);
});

test('counts added and removed rows', () => {
  const after = buildVessel({ rows: buildBoxRows([5, 6, 7, 8, 9, 10, 11, 12]) });
  expect(diffVessels(before, after).rows).toMatchObject({
    addedCount: 2,
    removedCount: 1,
    alteredCount: 0,
  });
});

test('finds the largest displacement difference', () => {
  const rows = before.rows
    .with(1, { ...before.rows[1], displacement: 10020 })
    .with(3, { ...before.rows[3], displacement: 13900 });
  expect(diffVessels(before, buildVessel({ rows })).rows).toMatchObject({
    alteredCount: 2,
    largestDisplacementDifference: { draft: 7, tonnes: -100 },
  });
});

test('reports an altered tank calibration', () => {
  const buildWithVolume = (volume) => {
    const calibration = { soundings: [0, 1], trims: [0], volumes: [[0], [volume]] };
    return buildVessel({ tanks: [{ id: 'a', name: 'FPT', kind: 'ballast', calibration }] });
  };
  expect(diffVessels(buildWithVolume(100), buildWithVolume(110)).fields).toEqual([
    { label: 'Tank', before: 'FPT, ballast, 2 soundings', after: 'calibration altered' },
  ]);
});
