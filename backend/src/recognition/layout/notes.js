import { joinSpans } from './inkProfile.js';

// Lengths are in digit heights.
const MAX_WORD_GAP = 4;
/** About 400 characters. It bounds the time spent on a page that is mostly prose. */
const MAX_TOTAL_LENGTH = 300;
/** Brackets and signs need more room than digits, and a box stops short of its first letter. */
const NOTE_VIEW = { height: 1.9, margin: 1, stretch: 1 };

/** Reads the `lines` nearest to the table, which may state the sign convention of the LCF. */
export async function readNotes(page, lines, bodyLines, ocr) {
  const measureDistance = ({ y }) => Math.max(bodyLines[0].y - y, y - bodyLines.at(-1).y);
  const phrases = lines.flatMap(({ boxes, y }) =>
    joinSpans(boxes, MAX_WORD_GAP * page.digitHeight).map((span) => ({ ...span, y })),
  );

  let totalLength = 0;
  const nearestPhrases = phrases
    .toSorted((first, second) => measureDistance(first) - measureDistance(second))
    .filter(({ left, right }) => {
      totalLength += (right - left) / page.digitHeight;
      return totalLength <= MAX_TOTAL_LENGTH;
    });
  const readings = await ocr.readText(
    page,
    phrases.filter((phrase) => nearestPhrases.includes(phrase)),
    NOTE_VIEW,
  );
  return readings.map(({ text }) => text).join('\n');
}
