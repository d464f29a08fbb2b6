import { expect, it } from 'vitest';
import { createAlphabets, decodeAlternatives, decodeGreedily, projectFrame } from './ctc.js';

const ALPHABET = { characters: ['', '1', '7'] };
const [BLANK, ONE] = [
  [1, 0, 0],
  [0, 1, 0],
];

it('merges a repeated character unless a blank separates the repeats', () => {
  expect(decodeGreedily([ONE, ONE, BLANK, ONE], ALPHABET)).toBe('11');
});

it('sums the paths of each alternative', () => {
  expect(decodeAlternatives([ONE, [0.25, 0.375, 0.375]], ALPHABET)).toEqual([
    { text: '1', probability: 0.625 },
    { text: '17', probability: 0.375 },
  ]);
});

it('reads the letter O as a zero in the number alphabet', () => {
  const { number } = createAlphabets('0\nO\n8\n');
  const frame = projectFrame([0, 0.3, 0.3, 0.4, 0], number);
  expect(decodeGreedily([frame], number)).toBe('0');
});
