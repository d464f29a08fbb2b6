import { findTableFaults } from '@quartermean/core';
import { expect, test } from 'vitest';
import { DEMO_VESSELS } from '../../../dev/demoVessels.js';
import { updateRow } from './tableEdits.js';
import { getTableFaults } from './tableFaults.js';

const { rows } = DEMO_VESSELS[2];

test.each([1, 99, 100, 101, rows.length - 1])('finds a fault typed into row index %d', (index) => {
  getTableFaults(rows);
  const editedRows = updateRow(rows, index, { displacement: 1 });
  expect(getTableFaults(editedRows).map((fault) => fault.index)).toEqual([index - 1, index]);
});

test('renumbers faults after a whole chunk is removed', () => {
  const editedRows = updateRow(rows, 250, { tpc: 0 });
  getTableFaults(editedRows);
  expect(getTableFaults(editedRows.slice(100))).toEqual(findTableFaults(editedRows.slice(100)));
});
