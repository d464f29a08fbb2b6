import { expect, it } from 'vitest';
import { decideColumn } from './cellDecision.js';
import { combineReadings } from './cellEvidence.js';

const ROW_COUNT = 20;
const TESTED_INDEX = 10;
const FORMAT = { decimals: 2, digitCount: 3, hasDirectionLetters: false };

/** Decides an LCF column whose tested cell, printed as -1.63, is read as `probabilitiesByText`. */
function decideWithReading(probabilitiesByText) {
  const positions = Array.from({ length: ROW_COUNT }, (_, index) => index);
  const evidences = positions.map((index) => {
    const printedText = (-1.2 - 0.043 * index).toFixed(2);
    const entries = Object.entries(
      index === TESTED_INDEX ? probabilitiesByText : { [printedText]: 1 },
    );
    const alternatives = entries.map(([text, probability]) => ({ text, probability }));
    return combineReadings([{ getAlternatives: () => alternatives }], FORMAT);
  });
  return decideColumn(evidences, { positions, format: FORMAT, isSigned: true });
}

it.each([
  ['accepts a clear reading on the trend', { '-1.63': 1 }, -1.63, false],
  ['accepts a faint minus sign', { '-1.63': 0.3, 1.63: 0.7 }, -1.63, false],
  ['keeps and doubts a clear reading off the trend', { '-4.63': 1 }, -4.63, true],
  ['doubts a confident error in the last digit', { '-1.68': 1 }, -1.68, true],
  ['doubts a digit that the trend decided', { '-1.68': 0.7, '-1.63': 0.3 }, -1.63, true],
  ['restores and doubts a dropped minus sign', { 1.63: 1 }, -1.63, true],
  ['infers and doubts an unreadable cell', { '': 1 }, -1.63, true],
])('%s', (_, probabilitiesByText, value, isDoubtful) => {
  expect(decideWithReading(probabilitiesByText)[TESTED_INDEX]).toMatchObject({ value, isDoubtful });
});

it('does not doubt the neighbours of a wrong cell', () => {
  expect(decideWithReading({ '-4.63': 1 }).filter(({ isDoubtful }) => isDoubtful)).toHaveLength(1);
});
