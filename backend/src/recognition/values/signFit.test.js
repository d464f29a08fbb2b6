import { expect, it } from 'vitest';
import { fitSigns } from './signFit.js';

function restoreSigns(values) {
  const cells = values.map((value) => ({ magnitude: Math.abs(value), sign: value < 0 ? -1 : 0 }));
  return fitSigns(cells, 0.01).map((sign, index) => sign * cells[index].magnitude);
}

it('restores a long run of dropped minus signs', () => {
  expect(restoreSigns([2.1, 2.2, 2.3, 2.4, 2.5, 2.6, -2.7])).toEqual([
    -2.1, -2.2, -2.3, -2.4, -2.5, -2.6, -2.7,
  ]);
});

it('changes sign where the curve passes through zero', () => {
  expect(restoreSigns([0.25, 0.15, 0.05, 0.05, 0.15, -0.25, -0.35])).toEqual([
    0.25, 0.15, 0.05, -0.05, -0.15, -0.25, -0.35,
  ]);
});

it('keeps a column without minus signs positive', () => {
  expect(restoreSigns([0.2, 0.1, 0.01, 0.1, 0.2])).toEqual([0.2, 0.1, 0.01, 0.1, 0.2]);
});
