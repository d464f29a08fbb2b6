import { calculateSum } from '@quartermean/core';

function listLetterPairs(label) {
  const letters = [...label.toLowerCase().replace(/[^\p{L}\d]/gu, '')];
  return new Set(letters.map((letter, index) => (letters[index - 1] ?? '') + letter));
}

/** The Dice coefficient of the letter pairs: 1 for equal labels, and 0 for unrelated or empty ones. */
function calculateSimilarity(firstLabel, secondLabel = '') {
  const [first, second] = [firstLabel, secondLabel].map(listLetterPairs);
  const sharedCount = [...first].filter((pair) => second.has(pair)).length;
  return (2 * sharedCount) / Math.max(first.size + second.size, 1);
}

/** Returns the mean similarity of each of `labels` to the one at its index in `otherLabels`. */
export function calculateLabelAgreement(labels, otherLabels) {
  return (
    calculateSum(labels.map((label, index) => calculateSimilarity(label, otherLabels[index]))) /
    labels.length
  );
}

/**
 * Restores the space before a unit, which the model often drops.
 *
 * @example separateUnit('DISPL. S.W.t') // 'DISPL. S.W. t'
 */
export function separateUnit(label) {
  return label.replace(/([A-Z.])(t|m[23]?)\b/g, '$1 $2');
}
