import { expect, it } from 'vitest';
import { isOneNumber } from './fragmentJoining.js';

it.each([
  ['12', '345.6', true],
  ['137', '326', true],
  ['446.', '8', true],
  ['3.20', '12416', false],
  ['12416', '12778', false],
  ['8.320', '65', false],
])('takes %j and %j, a space apart, as one number: %s', (leftText, rightText, expected) => {
  expect(isOneNumber(leftText, rightText, false)).toBe(expected);
});
