import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitIntoLines } from './textWrapping.js';

test('loses no character', () => {
  const textArbitrary = fc
    .array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('\n', '\r\n', ' ', '\t')))
    .map((parts) => parts.join(''));
  const property = fc.property(textArbitrary, (text) => {
    expect(splitIntoLines(text, 60, 10).join('')).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test('gives a blank line a line of its own', () => {
  expect(splitIntoLines('a\n\nb', 100, 10)).toEqual(['a\n', '\n', 'b']);
});

test('breaks text that has no spaces', () => {
  expect(splitIntoLines('青岛港散货', 31, 10)).toEqual(['青岛港', '散货']);
});
