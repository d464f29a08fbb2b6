import { calculateShare } from '../arrays.js';
import { findColumnSpans } from './columnSpans.js';
import { readNotes } from './notes.js';
import { findBodyLines } from './tableBody.js';
import { findTextLines } from './textLines.js';
import { buildTransposedGrid, findLabelColumns } from './transposedGrid.js';
import { buildUprightGrid } from './uprightGrid.js';

/**
 * @typedef {object} Grid a table with a row for each draft, however the page lays it out
 * @property {string[]} headers
 * @property {import('./cellRegions.js').CellRegion[][]} rows
 * @property {string} notes the text around the table
 * @property {number} skippedBlockCount blocks whose lines could not be matched to the headers
 */

/** A line with fewer filled cells is a stray mark, or lies below the end of a short block. */
const MIN_FILLED_SHARE = 0.3;

/** @returns {Promise<Grid|null>} null if `page` has no columns of numbers */
export async function findGrid(page, ocr) {
  const lines = findTextLines(page);
  const bodyLines = await findBodyLines(page, lines, ocr);
  const columns = await findColumnSpans(page, bodyLines, ocr);
  if (columns.length === 0) return null;

  const labelColumns = await findLabelColumns(page, bodyLines, columns, ocr);
  const buildGrid = labelColumns.length > 0 ? buildTransposedGrid : buildUprightGrid;
  const { rows, tableLines, ...grid } = await buildGrid(
    page,
    { lines, bodyLines, columns, labelColumns },
    ocr,
  );
  return {
    ...grid,
    rows: rows.filter(
      (cells) => calculateShare(cells, ({ isBlank }) => !isBlank) > MIN_FILLED_SHARE,
    ),
    notes: await readNotes(
      page,
      lines.filter((line) => !tableLines.includes(line)),
      bodyLines,
      ocr,
    ),
  };
}
