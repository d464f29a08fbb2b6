/** Splitting and aligning text whose columns are separated by spaces. */
import { DIRECTION_WORD, UNIT_WORD } from './cells.js';

const LEADING_GROUP = /^[1-9]\d{0,2}$/;
const TRAILING_GROUP = /^\d{3}([.,]\d+)?$/;
const HEADER_CONTINUATION = /^([([=]|(keel|by|the|stern|head|ext\.?|mld\.?)$)/i;
const INCOMPLETE_HEADER = /(\btrim|=|[([][^)\]]*)$/i;

function findWords(text) {
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    start: index,
    end: index + word.length,
  }));
}

/** Joins each token to the previous one if a single space separates them and `isContinued`. */
function joinTokens(tokens, isContinued) {
  const joined = [];
  for (const token of tokens) {
    const previous = joined[joined.length - 1];
    if (previous && token.start - previous.end === 1 && isContinued(previous, token)) {
      const text = `${previous.text} ${token.text}`;
      joined[joined.length - 1] = { text, start: previous.start, end: token.end };
    } else {
      joined.push(token);
    }
  }
  return joined;
}

function countWideGaps(tokens) {
  return tokens.filter((token, index) => index > 0 && token.start - tokens[index - 1].end > 1)
    .length;
}

function isDigitGroup(previous, token) {
  return LEADING_GROUP.test(previous.text) && TRAILING_GROUP.test(token.text);
}

/**
 * Splits a line into `{ text, start, end }` tokens. A unit or F/A letter stays with its number.
 * "16 924" is one number if its space is non-breaking, or if all other gaps are wider.
 */
export function splitAtSpaces(text) {
  const tokens = joinTokens(findWords(text), (previous, token) =>
    isDigitGroup(previous, token)
      ? /[\u00a0\u2009\u202f]/.test(text[previous.end])
      : (DIRECTION_WORD.test(token.text) || UNIT_WORD.test(token.text)) &&
        /^[^a-z]*\d( m)?$/i.test(previous.text),
  );
  const grouped = joinTokens(tokens, isDigitGroup);
  return grouped.length > 2 && countWideGaps(grouped) === grouped.length - 1 ? grouped : tokens;
}

/** Distributes `tokens` over the columns of `referenceTokens` by horizontal overlap. */
function alignByPosition(tokens, referenceTokens) {
  const texts = referenceTokens.map(() => '');
  for (const { text, start, end } of tokens) {
    const overlaps = referenceTokens.map(
      (reference) => Math.min(end, reference.end) - Math.max(start, reference.start),
    );
    const index = overlaps.indexOf(Math.max(...overlaps));
    texts[index] = `${texts[index]} ${text}`.trim();
  }
  return texts;
}

/** Returns one text per column of the complete row `referenceText`; null if `text` is unaligned. */
export function alignSpacedRow(text, referenceText) {
  const tokens = splitAtSpaces(text);
  const references = splitAtSpaces(referenceText);
  const isAligned =
    countWideGaps(references) > 0 &&
    tokens.every((token) =>
      references.some(({ start, end }) => start === token.start || end === token.end),
    );
  return isAligned ? alignByPosition(tokens, references) : null;
}

/** Like alignSpacedRow, for a header line, in which a name may consist of several words. */
export function alignSpacedHeader(text, referenceText) {
  const references = splitAtSpaces(referenceText);
  const words = splitAtSpaces(text);
  const phrases = joinTokens(words, () => true);
  const names = joinTokens(
    words,
    (previous, word) =>
      HEADER_CONTINUATION.test(word.text) ||
      UNIT_WORD.test(word.text) ||
      INCOMPLETE_HEADER.test(previous.text),
  );
  const tokens = [phrases, names, words].find(({ length }) => length === references.length);
  if (tokens) return tokens.map((token) => token.text);
  // A row of trims has no entry above the soundings.
  if (names.length === references.length - 1 && /\d/.test(names[0].text)) {
    return ['', ...names.map((name) => name.text)];
  }
  const isAligned = countWideGaps(references) > 0 && /\s\s/.test(text);
  return isAligned ? alignByPosition(words, references) : null;
}
