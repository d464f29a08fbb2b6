import { expect, test } from 'vitest';
import { suggestNextTankName } from './tanks.js';

test.each([
  ['WBT 1 P', 'WBT 1 S'],
  ['WBT 1 S', 'WBT 2 P'],
  ['DB 9S', 'DB 10P'],
  ['Hold 4', 'Hold 5'],
  ['FP', ''],
])('follows %j with %j', (previousName, expected) => {
  expect(suggestNextTankName(previousName)).toBe(expected);
});
