import { expect, test } from 'vitest';
import { findImoError, isValidImo, normaliseImo } from './imo.js';

test('accepts 9123453, whose weighted sum is 113', () => {
  expect(isValidImo('9123453')).toBe(true);
});

test.each(['9123456', '9123457'])('rejects the check digit of %s', (imo) => {
  expect(findImoError(imo)).toMatch(/check digit/);
});

test.each(['912345', '91234530', '912345a'])('rejects the format of %s', (imo) => {
  expect(findImoError(imo)).toMatch(/7 digits/);
});

test.each(['IMO 9123453', ' imo9123453 ', '912 34 53', 'IMO No. 9123453'])(
  'normalises %j',
  (text) => {
    expect(normaliseImo(text)).toBe('9123453');
  },
);
