import { joinFragments } from './fragmentJoining.js';
import { findSpans, joinSpans, uniteSpans } from './spans.js';

/** The share of lines that must have ink, or a rule, at a position for it to count. */
const MIN_LINE_SHARE = 0.3;
/** The narrowest gap that a space leaves, in digit heights. */
const MIN_SPACE_WIDTH = 0.33;
/** A block beside the first has at least the five required columns, one of which may be unseen. */
const MIN_BLOCK_WORD_COUNT = 4;

/** Returns the spans that enough of `spanLists`, one list per line, have in common. */
function findCommonSpans(spanLists) {
  const spans = spanLists.flat();
  if (spans.length === 0) return [];
  const { left, right } = uniteSpans(spans);
  const counts = new Uint16Array(right - left);
  for (const span of spans) {
    for (let x = span.left; x < span.right; x += 1) counts[x - left] += 1;
  }
  return findSpans(
    counts.length,
    left,
    (index) => counts[index] > MIN_LINE_SHARE * spanLists.length,
  );
}

/**
 * Finds the columns of `lines` from where their ink lines up. The detection model's boxes are no
 * guide here, because it splits numbers at the point and joins close columns.
 *
 * @returns {Promise<import('./spans.js').Span[]>} from left to right
 */
export async function findColumnSpans(page, lines, ocr) {
  const rules = findCommonSpans(lines.map((line) => line.rules));
  const inkSpans = findCommonSpans(lines.map((line) => line.words));
  const fragments = joinSpans(inkSpans, MIN_SPACE_WIDTH * page.digitHeight, rules);
  if (fragments.length === 0) return [];
  const columns = await joinFragments(page, { lines, spans: fragments, rules }, ocr);

  // The last block of a table may be too short to count among all the lines.
  const remainingLines = lines
    .map((line) => ({
      ...line,
      words: line.words.filter(({ left }) => left > columns.at(-1).right),
    }))
    .filter(({ words }) => words.length >= MIN_BLOCK_WORD_COUNT);
  return [...columns, ...(await findColumnSpans(page, remainingLines, ocr))];
}
