import { expect, it } from 'vitest';
import { findBlockWidth } from './uprightGrid.js';

const HEADERS = ['DRAFT m', 'DISPL t', 'TPC t/cm', 'MTC t-m/cm', 'LCF m'];
const TEXTS = ['5.70', '23386.2', '42.86', '490.78', '-2.64'];
const EMPTY_TEXTS = new Array(10).fill('');

it('finds two blocks by their repeated headers', () => {
  expect(findBlockWidth([...HEADERS, ...HEADERS], EMPTY_TEXTS)).toBe(5);
});

it('finds two blocks without headers by their similar values', () => {
  expect(
    findBlockWidth(EMPTY_TEXTS, [...TEXTS, '6.20', '25539.4', '43.27', '505.13', '0.05']),
  ).toBe(5);
});

it('keeps ten different columns in one block', () => {
  const headers = [...HEADERS, 'LCB m', 'KB m', 'KMT m', 'KML m', 'Cb'];
  expect(findBlockWidth(headers, [...TEXTS, '-4.98', '3.098', '12.861', '356.5', '0.8263'])).toBe(
    10,
  );
});
