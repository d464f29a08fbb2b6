import { joinSpans, measureOverlap, uniteSpans } from './spans.js';

// Lengths are in digit heights.
const MAX_WORD_GAP = 4;
/** About 400 characters. It bounds the time spent on a page that is mostly prose. */
const MAX_TOTAL_LENGTH = 300;

/** Returns the regions of the phrases on `lines`, nearest to the table first. */
export function locateNotes({ digitHeight }, lines, bodyLines) {
  const measureDistance = ({ y }) => Math.max(bodyLines[0].y - y, y - bodyLines.at(-1).y);
  const phrases = lines.flatMap(({ boxes, words }) =>
    joinSpans(boxes, MAX_WORD_GAP * digitHeight).map((span) => {
      const isInside = (other) => measureOverlap(span, other) > 0;
      return {
        ...uniteSpans([span, ...words.filter(isInside)]),
        y: (boxes.find(isInside) ?? boxes[0]).y,
      };
    }),
  );

  let totalLength = 0;
  return phrases
    .sort((first, second) => measureDistance(first) - measureDistance(second))
    .filter(({ left, right }) => {
      totalLength += (right - left) / digitHeight;
      return totalLength <= MAX_TOTAL_LENGTH;
    });
}
