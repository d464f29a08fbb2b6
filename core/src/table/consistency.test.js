import { expect, test } from 'vitest';
import { buildBoxRows } from '../../../test/builders.js';
import { findTableFaults } from './consistency.js';

const [first, second] = buildBoxRows([5, 6]);

test.each([
  ['draft', 4, 'drafts must increase'],
  ['draft', 5, 'drafts must increase'],
  ['displacement', 9999, 'displacement must not decrease'],
])('reports both rows when the next %s is %d', (column, value, reason) => {
  expect(findTableFaults([first, { ...second, [column]: value }])).toEqual([
    { index: 0, column, reason },
    { index: 1, column, reason },
  ]);
});

test.each([
  ['tpc', 0, 'TPC must be positive'],
  ['mtc', -1, 'MTC must be positive'],
  ['lcf', null, 'LCF is missing'],
])('reports a %s of %s', (column, value, reason) => {
  expect(findTableFaults([first, { ...second, [column]: value }])).toEqual([
    { index: 1, column, reason },
  ]);
});

test('accepts equal displacements', () => {
  expect(findTableFaults([first, { ...second, displacement: first.displacement }])).toEqual([]);
});
