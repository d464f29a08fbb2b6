import { calculateShare, groupAdjacent, sampleEvenly } from '../arrays.js';
import { locateCells } from './cellRegions.js';
import { findSpans, hasRuleBetween, joinSpans, measureOverlap, uniteSpans } from './inkProfile.js';
import { MAX_CHARACTER_GAP } from './textLines.js';

/** The share of lines that must have ink, or a rule, at a position for it to count. */
const MIN_LINE_SHARE = 0.3;
/** A space in a typewriter font, in digit heights. A wider gap never lies inside a number. */
const MAX_SPACE_WIDTH = 1.7;
/** The widest single character, in digit heights. */
const MAX_LETTER_WIDTH = 1.25;
const FRAGMENT_SAMPLE_COUNT = 3;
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

/** Whether two texts with a space between them are one number, such as "12 345.6" or "- 1.25". */
function isOneNumber(leftText, rightText) {
  const isDigitGroup = /^\d{1,3}$/.test(leftText) && /^\d{3}(\D|$)/.test(rightText);
  const isSplitAtMark =
    /^[-+]?\d+[.,]? [.,]?\d{1,4}[FA]?$/.test(`${leftText} ${rightText}`) &&
    (leftText.length <= 4 || /[.,]/.test(leftText + rightText) || rightText.length <= 2);
  return isDigitGroup || isSplitAtMark || /^[-+]?$/.test(leftText);
}

/** Joins the `fragments` that hold parts of one value: a sign, digit groups, a direction letter. */
async function joinFragments(page, lines, fragments, rules, ocr) {
  const { digitHeight } = page;
  const isLetterWide = ({ left, right }) => right - left < MAX_LETTER_WIDTH * digitHeight;
  const isSpaceApart = (first, second) =>
    second.left - first.right < MAX_SPACE_WIDTH * digitHeight &&
    !hasRuleBetween(first, second, rules);
  const mayJoin = (first, second) =>
    isLetterWide(first) || isLetterWide(second) || isSpaceApart(first, second);

  const candidates = groupAdjacent(fragments, mayJoin)
    .filter((group) => group.length > 1)
    .flat();
  const sampleRows = sampleEvenly(lines, FRAGMENT_SAMPLE_COUNT).map((line) =>
    locateCells(page, line, fragments),
  );
  const readings = await ocr.readNumbers(
    page,
    candidates.flatMap((fragment) => sampleRows.map((cells) => cells[fragments.indexOf(fragment)])),
  );
  const getTexts = (fragment) => {
    const start = candidates.indexOf(fragment) * sampleRows.length;
    return readings.slice(start, start + sampleRows.length).map(({ text }) => text);
  };

  return groupAdjacent(fragments, (first, second) => {
    if (!mayJoin(first, second)) return false;
    const [leftTexts, rightTexts] = [getTexts(first), getTexts(second)];
    if (rightTexts.some((text) => /^[FA]$/.test(text))) return true;
    if (leftTexts.some((text) => /^[-+]$/.test(text))) return true;
    const joinableShare = calculateShare(leftTexts, (text, index) =>
      isOneNumber(text, rightTexts[index]),
    );
    return isSpaceApart(first, second) && joinableShare > 0.5;
  }).map(uniteSpans);
}

/**
 * Finds the columns of `lines` from where their ink lines up. The detection model's boxes are no
 * guide here, because it splits numbers at the point and joins close columns.
 *
 * @returns {Promise<import('./inkProfile.js').Span[]>} from left to right
 */
export async function findColumnSpans(page, lines, ocr) {
  const rules = findCommonSpans(lines.map((line) => line.rules));
  const inkSpans = findCommonSpans(lines.map((line) => line.words));
  const fragments = joinSpans(inkSpans, MAX_CHARACTER_GAP * page.digitHeight, rules);
  if (fragments.length === 0) return [];
  const columns = await joinFragments(page, lines, fragments, rules, ocr);

  // The last block of a table may be too short to count among all the lines.
  const remainingLines = lines
    .map((line) => ({
      ...line,
      words: line.words.filter(({ left }) => left > columns.at(-1).right),
    }))
    .filter(({ words }) => words.length >= MIN_BLOCK_WORD_COUNT);
  return [...columns, ...(await findColumnSpans(page, remainingLines, ocr))];
}
