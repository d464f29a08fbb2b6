import { groupAdjacent } from '../arrays.js';

const MIN_WORD_COUNT = 4;
const PROBE_COUNT = 3;
const MIN_DIGIT_COUNT = 5;
/** Allows for the F or A after each number. */
const MAX_LETTERS_PER_DIGIT = 0.4;

/** A line whose words match a line of numbers this well is one too, however blurred. */
const MIN_ALIGNED_SHARE = 0.8;

// Lengths are in digit heights. A word shorter than a probe is a sign or a direction letter.
const MIN_PROBE_LENGTH = 1.1;
const MAX_PROBE_LENGTH = 5;
const MAX_EDGE_OFFSET = 0.5;
/** A single line further than this from any other is a page header or footer. */
const MAX_LINE_SPACING = 7;

async function areNumbers(page, words, y, ocr) {
  const probes = words
    .filter(({ left, right }) => right - left > MIN_PROBE_LENGTH * page.digitHeight)
    // The last words are read, because a transposed table starts each line with a label.
    .slice(-PROBE_COUNT)
    .map(({ left, right }) => ({
      left,
      right: Math.min(right, left + MAX_PROBE_LENGTH * page.digitHeight),
      y,
    }));
  const text = (await ocr.readText(page, probes)).map((reading) => reading.text).join('');
  const digitCount = text.replace(/\D/g, '').length;
  const letterCount = text.replace(/[^a-z]/gi, '').length;
  return digitCount >= MIN_DIGIT_COUNT && letterCount <= MAX_LETTERS_PER_DIGIT * digitCount;
}

function findAlignedWords(line, otherLine, digitHeight) {
  const isAligned = (word, other) =>
    Math.max(Math.abs(word.left - other.left), Math.abs(word.right - other.right)) <
    MAX_EDGE_OFFSET * digitHeight;
  return line.words.filter((word) => otherLine.words.some((other) => isAligned(word, other)));
}

/** Returns the first of `lines` that belongs to the table, even if part of it is hidden. */
async function findOutermostLine(page, lines, ocr) {
  let index = 0;
  for (const { words, y } of lines) {
    if (words.length >= MIN_WORD_COUNT && (await areNumbers(page, words, y, ocr))) break;
    index += 1;
  }
  for (; index > 0 && index < lines.length; index -= 1) {
    const words = findAlignedWords(lines[index - 1], lines[index], page.digitHeight);
    const hasSameShape =
      words.length >= MIN_WORD_COUNT &&
      words.length > MIN_ALIGNED_SHARE * lines[index].words.length;
    if (!hasSameShape && !(await areNumbers(page, words, lines[index - 1].y, ocr))) break;
  }
  return lines[index];
}

/** Returns the `lines` from the first line of numbers to the last, or [] if there are none. */
export async function findBodyLines(page, lines, ocr) {
  const isNear = (previous, line) => line.y - previous.y < MAX_LINE_SPACING * page.digitHeight;
  const candidates = groupAdjacent(
    lines.filter(({ words }) => words.length > 1),
    isNear,
  )
    .filter((group) => group.length > 1)
    .flat();

  const firstLine = await findOutermostLine(page, candidates, ocr);
  if (!firstLine) return [];
  const lastLine = await findOutermostLine(page, candidates.toReversed(), ocr);
  return candidates.slice(candidates.indexOf(firstLine), candidates.indexOf(lastLine) + 1);
}
