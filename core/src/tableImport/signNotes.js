/** "Trim 0.00 m" and "Trim and stability" do not define the sign of the trim. */
const TRIM_SIGN_SENTENCE = /trim(?!\s*[=:]?\s*[\do][\d.,]|\s*[=:]?\s*0|\s*(and|&))/;
const TRANSVERSE_SENTENCE = /starboard|stbd|to port/;
const IRRELEVANT_WORDS = /draft|(be|there)fore|(after|aft|forward|fore|fwd)\.?\s*perp/g;
const HYPHEN_OR_NUMBER_SIGN = /\b-\b|-{2,}|[+-]\d/g;
const SIGN = /(plus|positive|minus|negative)(\s*(sign|mark|values?))?(\W{0,3}[+-][)"'])?|[+-]/g;
const DIRECTION = /forward|fwd|fore|\bbow|head\b|aft|stern/g;
const EXPLICIT_MINUS = /minus|negative|\+|[(["',:=]\s*-|-\s*([)\]"'=:]|ve\b|sign)/;
const DIRECTION_FROM_MIDSHIPS = /^[^+-]*\b(forward|fwd|aft)\.? (of|from) a?mid[^+-]*$/;
const FROM_FORWARD_PERPENDICULAR =
  /(from|aft\s*of)\s*(the\s*)?(f\.?p\b|(forward|fore|fwd)\.?\s*perp)/;

function normaliseText(text) {
  return text
    .toLowerCase()
    .replace(/[−–—‒]/g, '-')
    .replace(/_/g, ' ');
}

function getDirectionSign(word) {
  return /aft|stern/.test(word) ? -1 : 1;
}

/** Pairs the nth sign with the nth direction, as in "(-) = fore, (+) = aft" or "aft is minus". */
function readSentence(sentence) {
  if (TRANSVERSE_SENTENCE.test(sentence)) return [];
  const text = sentence.replace(IRRELEVANT_WORDS, ' ').replace(HYPHEN_OR_NUMBER_SIGN, ' ');
  const directions = text.match(DIRECTION) ?? [];
  // A lone dash, as in "LCF - forward of midships", may be punctuation.
  const signs = (text.match(SIGN) ?? []).filter(
    (sign) => sign !== '-' || EXPLICIT_MINUS.test(text),
  );
  if (signs.length !== directions.length) return [];
  return signs.map(
    (sign, index) => (/^[+p]/.test(sign) ? 1 : -1) * getDirectionSign(directions[index]),
  );
}

function readSentences(text, isAboutTrim) {
  const sentences = normaliseText(text)
    .split(/\n|;/)
    .filter((sentence) => TRIM_SIGN_SENTENCE.test(sentence) === isAboutTrim);
  const signs = new Set(sentences.flatMap(readSentence));
  return signs.size === 1 ? [...signs][0] : null;
}

/** Returns the sign (1 or -1) that `text` gives to positions forward; null if none or both. */
export function findForwardSign(text) {
  return readSentences(text, false);
}

/** Returns the sign (1 or -1) that `text` gives to trim by the stern; null if none or both. */
export function findSternSign(text) {
  const headSign = readSentences(text, true);
  return headSign === null ? null : -headSign;
}

/** Like findForwardSign; a header such as "LCF aft of midships" also names the positive side. */
export function findHeaderForwardSign(header) {
  const text = normaliseText(header);
  const match = text.match(DIRECTION)?.length === 1 && DIRECTION_FROM_MIDSHIPS.exec(text);
  return match ? getDirectionSign(match[1]) : findForwardSign(header);
}

export function isFromForwardPerpendicular(text) {
  return FROM_FORWARD_PERPENDICULAR.test(normaliseText(text));
}
