import { expect, it } from 'vitest';
import { HULL, ROWS } from '../../../../test/fixtures/tables/sampleTables.js';
import { findImplausibleColumns } from './plausibility.js';

it.each([HULL.lbp, null])('accepts a sound table with LBP %s', (lbp) => {
  expect(findImplausibleColumns(ROWS, lbp)).toEqual([]);
});

it('accepts an LCF from the aft perpendicular', () => {
  const rows = ROWS.map((row) => ({ ...row, lcf: row.lcf + HULL.lbp / 2 }));
  expect(findImplausibleColumns(rows, HULL.lbp)).toEqual([]);
});

it('names an MTC that is ten times too large', () => {
  const rows = ROWS.map((row) => ({ ...row, mtc: 10 * row.mtc }));
  expect(findImplausibleColumns(rows, HULL.lbp)).toEqual(['mtc']);
});
