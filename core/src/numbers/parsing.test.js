import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RANGES } from '../limits.js';
import { formatExactNumber } from './formatting.js';
import { parseNumberInput } from './parsing.js';

test.each([
  ['5.69', 'draft', 5.69],
  ['5,69', 'draft', 5.69],
  ['5,690', 'draft', 5.69],
  [' 5, ', 'draft', 5],
  [',5', 'draft', 0.5],
  ['1,025', 'density', 1.025],
  ['0,297', 'tonnes', 0.297],
  ['836.180', 'tonnes', 836.18],
  ['29 297', 'tonnes', 29297],
  ["29'297.5", 'tonnes', 29297.5],
  ['29,297.5', 'tonnes', 29297.5],
  ['29.297,5', 'tonnes', 29297.5],
  ['−2,25', 'markDistance', -2.25],
  ['-0', 'markDistance', 0],
])('parses %j as a %s of %d', (text, rangeName, value) => {
  expect(parseNumberInput(text, RANGES[rangeName])).toEqual({ status: 'valid', value });
});

test('reports both values of tonnes typed as 29,297', () => {
  expect(parseNumberInput('29,297', RANGES.tonnes)).toEqual({
    status: 'ambiguous',
    value: null,
    candidates: [29297, 29.297],
  });
});

test.each(['abc', '5.6.7', '1e3', '0x10', '-', '.', '5 6', 'Infinity'])('rejects %j', (text) => {
  expect(parseNumberInput(text, RANGES.tonnes)).toEqual({ status: 'invalid', value: null });
});

test.each([
  ['30.01', 'draft'],
  ['0.989', 'density'],
  ['-1', 'tonnes'],
  ['0', 'lbp'],
])('gives no value for %j, outside the %s range', (text, rangeName) => {
  expect(parseNumberInput(text, RANGES[rangeName])).toEqual({ status: 'outOfRange', value: null });
});

test('treats blank text as empty, not as zero', () => {
  expect(parseNumberInput('  ', RANGES.draft)).toEqual({ status: 'empty', value: null });
});

test('parses every formatted value back to itself', () => {
  const property = fc.property(fc.integer({ min: -500_000, max: 500_000 }), (thousandths) => {
    const value = thousandths / 1000;
    expect(parseNumberInput(formatExactNumber(value), RANGES.lcf).value).toBe(value);
  });
  fc.assert(property, { seed: 1 });
});
