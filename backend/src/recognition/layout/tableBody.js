const MIN_WORD_COUNT = 4;
const PROBE_COUNT = 3;
// Lengths are in digit heights. A shorter word is a sign or a direction letter.
const MIN_PROBE_LENGTH = 1.1;
const MAX_PROBE_LENGTH = 5;
const MIN_DIGIT_COUNT = 5;
/** Allows for the F or A after each number. */
const MAX_LETTERS_PER_DIGIT = 0.4;

export function isMostlyDigits(text) {
  const digitCount = text.replace(/\D/g, '').length;
  const letterCount = text.replace(/[^a-z]/gi, '').length;
  return digitCount >= MIN_DIGIT_COUNT && letterCount <= MAX_LETTERS_PER_DIGIT * digitCount;
}

/** Reads the end of `line`, because a transposed table starts each line with a label. */
async function isNumericLine(page, line, ocr) {
  const { digitHeight } = page;
  const probes = line.words
    .filter(({ left, right }) => right - left > MIN_PROBE_LENGTH * digitHeight)
    .slice(-PROBE_COUNT)
    .map(({ left, right }) => ({
      left,
      right: Math.min(right, left + MAX_PROBE_LENGTH * digitHeight),
      y: line.y,
    }));
  const readings = await ocr.readText(page, probes);
  return isMostlyDigits(readings.map(({ text }) => text).join(''));
}

/** Returns the `lines` from the first line of numbers to the last, or [] if there are none. */
export async function findBodyLines(page, lines, ocr) {
  async function findFirstNumericLine(candidates) {
    for (const line of candidates) {
      if (line.words.length >= MIN_WORD_COUNT && (await isNumericLine(page, line, ocr)))
        return line;
    }
    return null;
  }
  const firstLine = await findFirstNumericLine(lines);
  if (!firstLine) return [];
  const lastLine = await findFirstNumericLine(lines.toReversed());
  return lines.slice(lines.indexOf(firstLine), lines.indexOf(lastLine) + 1);
}
