import Papa from 'papaparse';
import { InputError } from '../../InputError.js';
import { LIMITS } from '../../limits.js';
import { sampleEvenly } from '../sampling.js';
import { isNumeric, parseCell } from './cells.js';
import { splitAtSpaces } from './spacedText.js';

/**
 * @typedef {object} Line
 * @property {number} number Counted from 1.
 * @property {string} text
 * @property {import('./cells.js').Cell[]} cells
 * @property {number} numericCount
 */

export const SPACES = ' ';

/** In order of precedence: commas and spaces also occur inside numbers. */
const DELIMITERS = ['\t', ';', '|', ',', SPACES];
const DELIMITER_SAMPLE_SIZE = 60;
/** Leaves room for the page titles and repeated headers of a table of the largest size. */
const MAX_LINES_WITH_DIGITS = 4 * LIMITS.tableRows;
/** Above the 65,536 rows, mostly blank, that an old spreadsheet may export. */
const MAX_LINES = 70_000;
const MAX_LINE_LENGTH = 100_000;
// eslint-disable-next-line no-control-regex -- Control characters identify binary content.
const NOT_PLAIN_TEXT = /[\x00-\x08]|^\s*(%PDF|\{\\rtf|<\?xml|<html|<!doctype)/i;

/** East Asian keyboards type digits and signs in these forms. */
const FULLWIDTH_FORM = /[\uff01-\uff5e]/g;
const FULLWIDTH_OFFSET = 0xfee0;

function convertFullwidthForm(character) {
  return String.fromCharCode(character.charCodeAt(0) - FULLWIDTH_OFFSET);
}

export function assertRowCount(rowCount, limit) {
  if (rowCount > limit) throw new InputError(`A table is limited to ${limit} rows.`);
}

function assertPlainText(text) {
  if (text.length > LIMITS.tableFileBytes) {
    throw new InputError(`A table file is limited to ${LIMITS.tableFileBytes / 1e6} MB.`);
  }
  if (text.trim() === '') throw new InputError('There is nothing to read: the table is empty.');
  if (NOT_PLAIN_TEXT.test(text)) {
    throw new InputError(
      'This is a workbook or another file that is not plain text. ' +
        'Copy the cells and paste them here, or save the sheet as CSV.',
    );
  }
}

function splitFields(text, delimiter) {
  if (delimiter === SPACES) {
    return text.split('\n').map((line) => splitAtSpaces(line).map((token) => token.text));
  }
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // A stray quote, such as a ditto mark, would absorb the following rows. fastMode ignores quotes.
  return errors.length === 0 ? data : Papa.parse(text, { delimiter, fastMode: true }).data;
}

function isRowOfNumbers(line, delimiter) {
  const [fields] = splitFields(line, delimiter);
  // Splitting "2,50 16924,0" at its decimal commas leaves "50 16924".
  if (delimiter === ',' && fields.some((field) => /^\d+[a-z]? +[-−\d]/i.test(field))) return false;
  return fields.filter((field) => isNumeric(parseCell(field.trim()))).length >= 2;
}

function detectDelimiter(lines) {
  const sample = sampleEvenly(lines, DELIMITER_SAMPLE_SIZE);
  const counts = DELIMITERS.map(
    (delimiter) => sample.filter((line) => isRowOfNumbers(line, delimiter)).length,
  );
  return DELIMITERS[counts.findIndex((count) => count >= Math.max(...counts) / 2)];
}

/**
 * Splits pasted or file text into lines of parsed cells.
 *
 * @returns {{ lines: Line[], delimiter: string }}
 * @throws {InputError} If `sourceText` is empty, binary or too large.
 */
export function tokeniseText(sourceText) {
  assertPlainText(sourceText);
  const text = sourceText
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(FULLWIDTH_FORM, convertFullwidthForm);
  const textLines = text.split('\n');
  const linesWithDigits = textLines.filter((line) => /\d/.test(line));
  if (linesWithDigits.length > MAX_LINES_WITH_DIGITS || textLines.length > MAX_LINES) {
    assertRowCount(textLines.length, LIMITS.tableRows);
  }
  const longLineIndex = textLines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw new InputError(`Line ${longLineIndex + 1} is too long to be a row of a table.`);
  }

  const delimiter = detectDelimiter(linesWithDigits);
  const lines = [];
  let number = 1;
  for (const fields of splitFields(text, delimiter)) {
    const lineText = delimiter === SPACES ? textLines[number - 1] : fields.join(' ');
    // Blank lines and rules such as "-----" are left out.
    if (/[^\s\-=_+|:*`]/.test(lineText)) {
      const cells = fields.map((field) => parseCell(field.trim()));
      lines.push({ number, text: lineText, cells, numericCount: cells.filter(isNumeric).length });
    }
    number += lineText.split('\n').length;
  }
  return { lines, delimiter };
}
