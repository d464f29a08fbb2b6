import { detectLcfConvention, suggestLcfConvention } from '@quartermean/core';

const FIRST_VIEW = { height: 2.2, margin: 0.5, stretch: 1.2 };
const SECOND_VIEWS = [
  { height: 1.8, margin: 0.5, stretch: 1.4 },
  { height: 2.5, margin: 0.5, stretch: 2 },
];
const KEYWORDS = ['forward', 'positive', 'negative'];
const SIGN_NOTE_PATTERN = /mids|dship|for[ew]|fwd|aft|minus|plus|tive|\([-+]?\)/i;

/** Matches `keyword` with at most one letter lost or misread. */
function createFuzzyPattern(keyword) {
  const variants = [...keyword].map(
    (_, index) => `${keyword.slice(0, index)}[a-z]?${keyword.slice(index + 1)}`,
  );
  return new RegExp(variants.join('|'), 'gi');
}

/**
 * Repairs a misread note. A sign lost from its brackets must be restored: otherwise the remaining
 * sign could be paired with the wrong direction.
 *
 * @example repairNote('() foward, (-) aft') // '(+) forward, (-) aft'
 */
export function repairNote(text) {
  const spelledText = KEYWORDS.reduce(
    (result, keyword) => result.replace(createFuzzyPattern(keyword), keyword),
    text,
  );
  const signs = spelledText.match(/\([-+]\)/g);
  return signs?.length === 1
    ? spelledText.replace(/\([^-+m]?\)/, signs[0] === '(+)' ? '(-)' : '(+)')
    : spelledText;
}

/**
 * Reads the notes that may state the convention of the LCF. A misread note could reverse every
 * sign, so the drift of the LCF, or else every other reading of the note, must agree with it.
 *
 * @param {object} columns by column name, as readChosenColumns returns them
 * @returns {Promise<string>} notes for core's buildRows, without any unconfirmed statement
 */
export async function readSignNotes(page, { noteRegions, columns, lbp }, ocr) {
  const readLines = async (regions, view) =>
    (await ocr.readText(page, regions, view)).map(({ text }) => repairNote(text));
  const detectConvention = (notes) => detectLcfConvention(columns.lcf, { notes, lbp });

  const rows = columns.draft.values.map((draft, index) => ({
    draft,
    lcfAsPrinted: columns.lcf.values[index],
  }));
  const suggestion = suggestLcfConvention(rows, lbp);
  const isCorroborated = (notes) => suggestion !== null && detectConvention(notes) === suggestion;

  const lines = await readLines(noteRegions, FIRST_VIEW);
  if (detectConvention('') !== null) return lines.join('\n');

  const signRegions = noteRegions.filter((_, index) => SIGN_NOTE_PATTERN.test(lines[index]));
  const versions = [lines.filter((line) => SIGN_NOTE_PATTERN.test(line)).join('\n')];
  for (const view of SECOND_VIEWS) {
    if (isCorroborated(versions.at(-1))) break;
    versions.push((await readLines(signRegions, view)).join('\n'));
  }

  const statements = versions.filter((notes) => detectConvention(notes) !== null);
  const isConsistent = new Set(statements.map(detectConvention)).size === 1;
  const isSupported = statements.some(isCorroborated) || statements.length === versions.length;
  const otherLines = lines.filter(
    (line) => !SIGN_NOTE_PATTERN.test(line) && detectConvention(line) === null,
  );
  return [...otherLines, isConsistent && isSupported ? statements[0] : ''].join('\n');
}
