import { expect, test } from 'vitest';
import { formatExactNumber, formatNumber, formatSignedNumber } from './formatting.js';

test('never formats a negative zero', () => {
  expect(formatNumber(-0.0004, 3)).toBe('0.000');
});

test('omits the plus sign of a value that rounds to zero', () => {
  expect(formatSignedNumber(0.0004, 3)).toBe('0.000');
});

test.each([
  [1.0005, '1.001'],
  [-1.0005, '−1.001'],
  [103747.2285, '103747.229'],
])('rounds the half %d away from zero', (value, expected) => {
  expect(formatNumber(value, 3)).toBe(expected);
});

test('keeps every entered digit', () => {
  expect(formatExactNumber(2.255, 2)).toBe('2.255');
});
