import { InputError } from '../../InputError.js';
import { createTextCell, isNumeric, parseCell } from './cells.js';
import { alignSpacedHeader, alignSpacedRow } from './spacedText.js';
import { SPACES } from './tokeniseText.js';

/**
 * @typedef {import('./tokeniseText.js').Line} Line
 * @typedef {{ header: string, cells: import('./cells.js').Cell[], lineNumbers: number[] }} TextColumn
 *
 * @typedef {object} Grid
 * @property {TextColumn[]} columns
 * @property {Line[]} headerLines
 * @property {Line[]} otherLines The lines that are no row, header or repeat of a header.
 *
 * @typedef {object} Layout What distinguishes the header of one kind of table.
 * @property {RegExp} namePattern Matches the line that names the columns.
 * @property {(line: Line) => boolean} [isGroupHeader] Includes the line above the names.
 * @property {(line: Line, referenceLine: Line) => boolean} [isNumericHeader]
 */

const MAX_HEADER_LINES = 5;
const MAX_HEADER_LENGTH = 200;
/** A line with this many numbers is a row however wide the table is. */
const SUFFICIENT_NUMERIC_COUNT = 4;
const EMPTY_CELL = createTextCell('');

/** Returns the first line of the shape (cell count and numeric count) that holds most numbers. */
function findReferenceLine(lines) {
  const shapes = new Map();
  for (const line of lines.filter(({ numericCount }) => numericCount >= 2)) {
    const key = `${line.cells.length} ${line.numericCount}`;
    if (!shapes.has(key)) shapes.set(key, { line, total: 0 });
    shapes.get(key).total += line.numericCount;
  }
  if (shapes.size === 0) throw new InputError('No rows of numbers were found.');
  return [...shapes.values()].sort((first, second) => second.total - first.total)[0].line;
}

function countWords({ cells }) {
  return cells.filter(({ text }) => /^[a-z]{3}/i.test(text)).length;
}

function isRowLike(line, reference) {
  const minCount = Math.min(Math.ceil(reference.numericCount / 2), SUFFICIENT_NUMERIC_COUNT);
  if (line.numericCount < minCount) return false;
  const isComplete = reference.cells.every(
    (cell, index) => !isNumeric(cell) || isNumeric(line.cells[index] ?? EMPTY_CELL),
  );
  return isComplete || countWords(line) - countWords(reference) < Math.min(2, line.numericCount);
}

function findHeaderLines(linesAbove, reference, { namePattern, isGroupHeader, isNumericHeader }) {
  const nearestFirst = linesAbove.slice(-MAX_HEADER_LINES).reverse();
  const countFilled = ({ cells }) => cells.filter(({ text }) => text !== '').length;
  const isWide = (line) => countFilled(line) >= Math.max(2, reference.numericCount / 2);
  const nameLines = nearestFirst.filter(
    (line) => countFilled(line) >= 2 && namePattern.test(line.text),
  );
  const topLine = nameLines.find(isWide) ?? nameLines[0] ?? nearestFirst.find(isWide);
  const lineCount = nearestFirst.indexOf(topLine) + 1;
  const hasGroupHeader =
    lineCount < nearestFirst.length && isGroupHeader?.(nearestFirst[lineCount]);
  const isNote = (line) => countFilled(line) === 1 && line.cells[0].text.includes(' ');
  const isPartialRow = (line) =>
    line !== topLine && isNumeric(line.cells[0]) && !isNumericHeader?.(line, reference);
  return nearestFirst
    .slice(0, hasGroupHeader ? lineCount + 1 : lineCount)
    .filter((line) => !isNote(line) && !isPartialRow(line))
    .reverse();
}

function readHeaders(headerLines, reference, delimiter) {
  const headerRows = headerLines.map(({ text, cells }) =>
    delimiter === SPACES ? alignSpacedHeader(text, reference.text) : cells.map((cell) => cell.text),
  );
  return reference.cells.map((_, index) => {
    const header = headerRows.map((texts) => texts?.[index] ?? '').join(' ');
    return header.replace(/\s+/g, ' ').trim().slice(0, MAX_HEADER_LENGTH);
  });
}

function hasNumberBeyond({ cells }, width) {
  return cells.length > width && cells.slice(width).some(isNumeric);
}

/** A row whose cells cannot be matched to the columns is kept, with every cell unreadable. */
function alignRow(line, reference, delimiter) {
  const width = reference.cells.length;
  const isIrregular =
    delimiter === SPACES
      ? line.cells.length < width || hasNumberBeyond(line, width)
      : delimiter === ',' && hasNumberBeyond(line, width);
  if (!isIrregular) return line.cells;
  const texts = delimiter === SPACES ? alignSpacedRow(line.text, reference.text) : null;
  return texts?.map(parseCell) ?? reference.cells.map(() => createTextCell(line.text));
}

function assertCommasAreDelimiters(headerLines, reference) {
  const headerWidth = Math.max(...headerLines.map(({ cells }) => cells.length));
  if (headerLines.length > 0 && hasNumberBeyond(reference, headerWidth)) {
    throw new InputError(
      `Line ${reference.number} has more values than the header has names. ` +
        'If its numbers contain commas, paste the cells or save the file with semicolons.',
    );
  }
}

function getSignature({ text }) {
  return text.replace(/\s/g, '').toLowerCase();
}

/**
 * Separates the rows of a table from its header and from the text around it.
 *
 * @param {{ lines: Line[], delimiter: string }} source
 * @param {Layout} layout
 * @returns {Grid}
 */
export function extractGrid({ lines, delimiter }, layout) {
  const reference = findReferenceLine(lines);
  const firstRowIndex = lines.findIndex(
    (line) => isRowLike(line, reference) && !layout.isNumericHeader?.(line, reference),
  );
  const headerLines = findHeaderLines(lines.slice(0, firstRowIndex), reference, layout);
  if (delimiter === ',') assertCommasAreDelimiters(headerLines, reference);

  const isHeader = (line) =>
    headerLines.some(
      (header) =>
        header.numericCount === line.numericCount && getSignature(header) === getSignature(line),
    );
  const rowLines = [];
  const otherLines = [];
  lines.forEach((line, index) => {
    if (isHeader(line)) return;
    (index >= firstRowIndex && isRowLike(line, reference) ? rowLines : otherLines).push(line);
  });

  const rows = rowLines.map((line) => alignRow(line, reference, delimiter));
  const lineNumbers = rowLines.map(({ number }) => number);
  const columns = readHeaders(headerLines, reference, delimiter).map((header, index) => ({
    header,
    cells: rows.map((cells) => cells[index] ?? EMPTY_CELL),
    lineNumbers,
  }));
  return { columns, headerLines, otherLines };
}

/** Returns the distinct lines of text around the table, as `notes` for chooseColumns. */
export function getNotes({ otherLines }) {
  return [...new Set(otherLines.map(({ text }) => text))].join('\n');
}

/** Returns the lines that may have been rows: those with a number, or with a digit below the header. */
export function getSkippedLines({ headerLines, otherLines }) {
  const headerNumber = headerLines[0]?.number ?? 0;
  return otherLines.filter(
    ({ number, text, numericCount }) =>
      numericCount > 0 || (number > headerNumber && /\d/.test(text)),
  );
}
