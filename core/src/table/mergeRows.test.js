import { expect, test } from 'vitest';
import { buildBoxRows } from '../../../test/builders.js';
import { mergeRows } from './mergeRows.js';

test('interleaves rows by draft', () => {
  expect(mergeRows(buildBoxRows([5, 7]), buildBoxRows([4, 6]))).toEqual(buildBoxRows([4, 5, 6, 7]));
});

test('replaces the existing row that has the same draft', () => {
  const [existing] = buildBoxRows([5]);
  const incoming = { ...existing, tpc: 21 };
  expect(mergeRows([existing], [incoming])).toEqual([incoming]);
});
