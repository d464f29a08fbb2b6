import { sampleEvenly } from '../arrays.js';
import { findColumnFormat, findDecimalMark, parseCellText } from './numberText.js';

/** Enough for core's column choice to outvote one misread row. */
const SAMPLE_ROW_COUNT = 6;

/**
 * Reads a few rows of every column, so that only the five chosen columns need reading in full.
 *
 * @returns {Promise<{ columns: object[], decimalMark: string }>} `columns` are core's SourceColumns
 */
export async function readColumnSamples(page, grid, ocr) {
  const sampleRows = sampleEvenly(grid.rows, SAMPLE_ROW_COUNT);
  const texts = (await ocr.readNumbers(page, sampleRows.flat())).map(({ text }) => text);
  const decimalMark = findDecimalMark(texts);

  const columns = grid.headers.map((header, columnIndex) => {
    const columnTexts = texts.filter((_, index) => index % grid.headers.length === columnIndex);
    const format = findColumnFormat(columnTexts, decimalMark);
    return {
      header,
      values: columnTexts.map((text) => parseCellText(text, format)),
      hasDirectionLetters: format.hasDirectionLetters,
      decimals: format.decimals,
    };
  });
  return { columns, decimalMark };
}
