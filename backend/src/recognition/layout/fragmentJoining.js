import { calculateShare, groupAdjacent, sampleEvenly } from '../arrays.js';
import { locateCells } from './cellRegions.js';
import { hasRuleBetween, uniteSpans } from './spans.js';
import { MAX_CHARACTER_GAP } from './textLines.js';

// Lengths are in digit heights. A gap wider than a typewriter's space never lies inside a number.
const MAX_SPACE_WIDTH = 1.7;
const MAX_LETTER_WIDTH = 1.25;
const SAMPLE_LINE_COUNT = 3;
const MAX_BLANK_SHARE = 0.25;

/**
 * Whether two texts are parts of one number, such as "12 345.6" or "4. 25". `isNarrowGap` means
 * that the gap between them could also be the ordinary spacing of two digits.
 */
export function isOneNumber(leftText, rightText, isNarrowGap) {
  const isComplete = (text) => /\d[.,]\d|\d{3}/.test(text);
  const isDigitGroup = /^\d{3}$/.test(leftText) && /^\d{3}(\D|$)/.test(rightText);
  const isSplitAtMark = /^\d+([.,] | [.,])\d*$/.test(`${leftText} ${rightText}`);
  return (
    !isComplete(leftText) ||
    isDigitGroup ||
    isSplitAtMark ||
    (isNarrowGap && !isComplete(rightText))
  );
}

function isDirectionLetter({ texts }) {
  return texts.some((text) => /^[FA]$/.test(text));
}

/** Adds to each of `spans` the kind of gap on its left. */
function describeFragments(spans, rules, digitHeight) {
  const isLetterWide = ({ left, right }) => right - left < MAX_LETTER_WIDTH * digitHeight;
  return spans.map((span, index) => {
    if (index === 0) return { ...span, texts: [] };
    const previous = spans[index - 1];
    const gap = (span.left - previous.right) / digitHeight;
    const followsSpace = gap < MAX_SPACE_WIDTH && !hasRuleBetween(previous, span, rules);
    return {
      ...span,
      texts: [],
      followsSpace,
      followsNarrowGap: gap <= MAX_CHARACTER_GAP,
      mayJoin: followsSpace || isLetterWide(previous) || isLetterWide(span),
    };
  });
}

/** Whether `fragment` continues the value in `column`. `next` is the fragment after it. */
function continuesColumn(column, fragment, next) {
  if (!fragment.mayJoin) return false;
  // A letter follows its number, unless it stands closer to the next one.
  if (isDirectionLetter(fragment)) return fragment.followsSpace || !next?.followsSpace;
  if (column.texts.some((text) => /^[-+FA]$/.test(text))) return true;
  const isJoinable = (text, index) =>
    isOneNumber(text, fragment.texts[index], fragment.followsNarrowGap);
  return fragment.followsSpace && calculateShare(column.texts, isJoinable) > 0.5;
}

/** Joins the `spans` that hold parts of one value: a sign, digit groups, a direction letter. */
export async function joinFragments(page, { lines, spans, rules }, ocr) {
  const fragments = describeFragments(spans, rules, page.digitHeight);
  const fullRows = lines
    .map((line) => locateCells(page, line, spans))
    .filter((cells) => calculateShare(cells, ({ isBlank }) => isBlank) < MAX_BLANK_SHARE);
  const sampleRows = sampleEvenly(fullRows, SAMPLE_LINE_COUNT);

  const groups = groupAdjacent(fragments, (_, { mayJoin }) => mayJoin);
  for (const fragment of groups.filter((group) => group.length > 1).flat()) {
    const regions = sampleRows.map((cells) => cells[fragments.indexOf(fragment)]);
    fragment.texts = (await ocr.readNumbers(page, regions)).map(({ text }) => text);
  }

  const columns = [];
  fragments.forEach((fragment, index) => {
    if (continuesColumn(columns.at(-1), fragment, fragments[index + 1])) {
      const column = columns.pop();
      const texts = column.texts.map((text, lineIndex) => text + fragment.texts[lineIndex]);
      columns.push({ ...uniteSpans([column, fragment]), texts });
    } else {
      columns.push(fragment);
    }
  });
  return columns.map(({ left, right }) => ({ left, right }));
}
