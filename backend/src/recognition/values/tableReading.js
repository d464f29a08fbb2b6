import { calculateMedian, HYDRO_COLUMN_NAMES } from '@quartermean/core';
import { readColumn } from './columnReading.js';
import { readColumnFormat } from './formatReading.js';
import { GROUP_LENGTH, parseCellText, tokeniseNumber } from './numberText.js';

/** A line with fewer numbers among its five cells is not filled in from its neighbours. */
const MIN_LEGIBLE_CELL_COUNT = 3;
/** The only quantities that reach a thousand, each with a multiple of TPC that any ship exceeds. */
const MIN_TPC_MULTIPLES = { displacement: 10, mtc: 3 };
const UNREAD_CELL = { value: null, isDoubtful: true };

/** Settles "12,345" by the size of its quantity, because blur makes commas and points alike. */
function resolveAmbiguousFormat(name, columns) {
  const assumeDecimalMark = ({ format }) =>
    format.isAmbiguous ? { ...format, decimals: GROUP_LENGTH } : format;
  const calculateTypicalValue = (column) =>
    calculateMedian(
      column.texts.map((text) => parseCellText(text, assumeDecimalMark(column)) ?? 0),
    );

  const column = columns[name];
  const isTooSmall =
    name in MIN_TPC_MULTIPLES &&
    calculateTypicalValue(column) < MIN_TPC_MULTIPLES[name] * calculateTypicalValue(columns.tpc);
  return column.format.isAmbiguous && isTooSmall
    ? { ...column.format, decimals: 0 }
    : assumeDecimalMark(column);
}

function isLegible(text, { digitCount }) {
  const token = tokeniseNumber(text);
  return token !== null && (token.markCount > 0 || Math.abs(token.digits.length - digitCount) <= 1);
}

/**
 * Reads the five chosen columns of `grid` in full.
 *
 * @returns {Promise<object>} core's SourceColumn for each column name, plus `cells`: a
 *   CellDecision for each row of `grid`. The values of an illegible row are null.
 */
export async function readChosenColumns(page, { grid, columnChoice, groupSeparator }, ocr) {
  const columns = {};
  for (const name of HYDRO_COLUMN_NAMES) {
    const regions = grid.rows.map((cells) => cells[columnChoice[name]]);
    const texts = (await ocr.readNumbers(page, regions)).map(({ text }) => text);
    columns[name] = {
      regions,
      texts,
      format: await readColumnFormat(page, regions, groupSeparator, ocr),
    };
  }
  const countLegibleCells = (index) =>
    Object.values(columns).filter(({ texts, format }) => isLegible(texts[index], format)).length;
  const rowIndexes = [...grid.rows.keys()].filter(
    (index) => countLegibleCells(index) >= MIN_LEGIBLE_CELL_COUNT,
  );

  // Drafts, which come first, are a function of the row index; the rest are functions of the draft.
  let positions = rowIndexes;
  const results = {};
  for (const name of HYDRO_COLUMN_NAMES) {
    const format = resolveAmbiguousFormat(name, columns);
    const regions = rowIndexes.map((index) => columns[name].regions[index]);
    const cells = await readColumn(
      page,
      { regions, positions, format, isSigned: name === 'lcf' },
      ocr,
    );
    if (name === 'draft') positions = cells.map(({ value }) => value ?? 0);
    const decisions = grid.rows.map((_, index) => cells[rowIndexes.indexOf(index)] ?? UNREAD_CELL);
    results[name] = {
      header: grid.headers[columnChoice[name]],
      values: decisions.map(({ value }) => value),
      hasDirectionLetters: format.hasDirectionLetters,
      cells: decisions,
    };
  }
  return results;
}
