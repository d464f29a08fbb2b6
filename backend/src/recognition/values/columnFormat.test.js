import { expect, it } from 'vitest';
import { findColumnFormat, findGroupSeparator } from './columnFormat.js';
import { parseCellText } from './numberText.js';

function parseColumn(texts, groupSeparator) {
  const format = findColumnFormat(
    texts.map((text) => [{ text, probability: 1 }]),
    groupSeparator,
  );
  return texts.map((text) => parseCellText(text, format));
}

it.each([
  ['a lost decimal point', ['24.62', '2463', '24.64'], ',', [24.62, 24.63, 24.64]],
  ['a comma read as a point', ['49,6', '49.7', '49,8'], '.', [49.6, 49.7, 49.8]],
  ['thousands separators', ['137,326', '137,912'], ',', [137326, 137912]],
  ['three decimals after a comma', ['43,861', '43,802'], '.', [43.861, 43.802]],
  ['both marks', ['66.295,7', '66.4001', '66.504,5'], '.', [66295.7, 66400.1, 66504.5]],
  ['omitted trailing zeros', ['4.98', '4.99', '5', '5.1'], ',', [4.98, 4.99, 5, 5.1]],
  ['a whole number among tenths', ['9.6', '9.8', '10', '10.2'], ',', [9.6, 9.8, 10, 10.2]],
  ['direction letters', ['0.10F', '0.00A', '0.12A'], ',', [0.1, 0, -0.12]],
  ['signs', ['+0.03', '-0.02'], ',', [0.03, -0.02]],
  ['an unreadable cell', ['1.5', '--', '1.7'], ',', [1.5, null, 1.7]],
])('parses a column with %s', (_, texts, groupSeparator, expected) => {
  expect(parseColumn(texts, groupSeparator)).toEqual(expected);
});

it.each([
  [['137,326', '133,440', '12.40'], ','],
  [['66.295,7', '28,219', '4,67'], '.'],
  [['31409.1', '3,857', '63.02'], null],
])('finds that %j have the thousands separator %j', (texts, expected) => {
  expect(findGroupSeparator(texts)).toBe(expected);
});
