import { calculateMedian, HYDRO_COLUMN_NAMES } from '@quartermean/core';
import { readColumn } from './columnReading.js';
import { evaluateToken, findColumnFormat, parseCellText, tokeniseNumber } from './numberText.js';

/** A line with fewer numbers among its five cells is not filled in from its neighbours. */
const MIN_LEGIBLE_CELL_COUNT = 3;
/** The only columns that reach a thousand. Both exceed the TPC in any ship. */
const LARGE_COLUMN_NAMES = ['displacement', 'mtc'];

function mapColumns(getValue) {
  return Object.fromEntries(HYDRO_COLUMN_NAMES.map((name) => [name, getValue(name)]));
}

/** Settles "12,345" by the size of its quantity, because blur makes commas and points alike. */
function findFormats(texts, decimalMark) {
  const formats = mapColumns((name) => {
    const format = findColumnFormat(texts[name], decimalMark);
    return format.isAmbiguous ? { ...format, decimals: 3 } : format;
  });
  const getMedian = (name) =>
    calculateMedian(texts[name].map((text) => parseCellText(text, formats[name]) ?? 0));
  for (const name of LARGE_COLUMN_NAMES) {
    const minRatio = name === 'displacement' ? 10 : 3;
    if (formats[name].isAmbiguous && getMedian(name) < minRatio * getMedian('tpc'))
      formats[name].decimals = 0;
  }
  return formats;
}

function isLegible(text, format) {
  const token = tokeniseNumber(text);
  return (
    token !== null &&
    (token.markCount > 0 || Math.abs(token.digits.length - format.digitCount) <= 1)
  );
}

/**
 * Reads the five chosen columns of `grid` in full.
 *
 * @returns {Promise<{ rowIndexes: number[], cells: object, formats: object }>} the indexes of the
 *   legible rows of `grid`, and by column name their CellDecisions and the ColumnFormat
 */
export async function readChosenColumns(page, { grid, columnChoice, decimalMark }, ocr) {
  const regions = mapColumns((name) => grid.rows.map((row) => row[columnChoice[name]]));
  const texts = {};
  for (const name of HYDRO_COLUMN_NAMES) {
    texts[name] = (await ocr.readNumbers(page, regions[name])).map(({ text }) => text);
  }
  const formats = findFormats(texts, decimalMark);
  const rowIndexes = [...grid.rows.keys()].filter(
    (index) =>
      HYDRO_COLUMN_NAMES.filter((name) => isLegible(texts[name][index], formats[name])).length >=
      MIN_LEGIBLE_CELL_COUNT,
  );

  // Drafts, which are read first, follow the row number. The other columns follow the draft.
  const cells = {};
  for (const name of HYDRO_COLUMN_NAMES) {
    const column = {
      regions: rowIndexes.map((index) => regions[name][index]),
      positions: name === 'draft' ? rowIndexes : cells.draft.map(({ value }) => value ?? 0),
      format: formats[name],
      isSigned: name === 'lcf',
    };
    cells[name] = await readColumn(page, column, ocr);
  }
  return { rowIndexes, cells, formats };
}
