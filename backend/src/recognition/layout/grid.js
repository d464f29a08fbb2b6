import { calculateShare } from '../arrays.js';
import { classifyColumns } from './columnKinds.js';
import { findColumnSpans } from './columnSpans.js';
import { separateUnit } from './labels.js';
import { locateNotes } from './notes.js';
import { findBodyLines } from './tableBody.js';
import { findTextLines } from './textLines.js';
import { buildTransposedGrid } from './transposedGrid.js';
import { buildUprightGrid } from './uprightGrid.js';

/**
 * @typedef {object} Grid a table with a row for each draft, however the page lays it out
 * @property {string[]} headers
 * @property {import('./cellRegions.js').CellRegion[][]} rows
 * @property {object[]} noteRegions the text around the table
 * @property {boolean} isIncomplete a block was left out, because its lines do not match the headers
 */

/** A line with fewer filled cells is a stray mark, or lies below the end of a short block. */
const MIN_FILLED_SHARE = 0.3;

/** @returns {Promise<Grid|null>} null if `page` has no columns of numbers */
export async function findGrid(page, characterGap, ocr) {
  const lines = findTextLines(page, characterGap);
  const bodyLines = await findBodyLines(page, lines, ocr);
  const spans = await findColumnSpans(page, bodyLines, ocr);
  const { labelColumns, columns } = await classifyColumns(page, bodyLines, spans, ocr);
  if (columns.length === 0) return null;

  const buildGrid = labelColumns.length > 0 ? buildTransposedGrid : buildUprightGrid;
  const { rows, tableLines, ...grid } = await buildGrid(
    page,
    { lines, bodyLines, columns, labelColumns },
    ocr,
  );
  return {
    ...grid,
    headers: grid.headers.map(separateUnit),
    rows: rows.filter(
      (cells) => calculateShare(cells, ({ isBlank }) => !isBlank) > MIN_FILLED_SHARE,
    ),
    noteRegions: locateNotes(
      page,
      lines.filter((line) => !tableLines.includes(line)),
      bodyLines,
    ),
  };
}
