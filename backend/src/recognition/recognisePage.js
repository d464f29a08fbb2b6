import { formatNumber, HYDRO_COLUMN_NAMES, MIN_TABLE_ROWS } from '@quartermean/core';
import { decodeImage, flattenLighting } from './image/preprocessing.js';
import { findGrid } from './layout/grid.js';
import { locatePage } from './layout/pageLocation.js';
import { locateRow } from './layout/rowLocation.js';
import { MAX_CHARACTER_GAP } from './layout/textLines.js';
import { describeMissingColumns, SKIPPED_BLOCK_NOTICE } from './result/notices.js';
import { assembleRows } from './result/rowAssembly.js';
import { identifyColumns } from './values/columnIdentification.js';
import { readSignNotes } from './values/signNoteReading.js';
import { readChosenColumns } from './values/tableReading.js';

const NO_TABLE = { rows: [], lcfPrinted: null, columns: [], columnChoice: null, notices: [] };

/** In digit heights. Blur can narrow a single space between columns to below MAX_CHARACTER_GAP. */
const BLURRED_CHARACTER_GAP = 0.42;

function describeColumn({ header, values, decimals, hasDirectionLetters }) {
  const formatValue = (value) =>
    hasDirectionLetters
      ? `${formatNumber(Math.abs(value), decimals)} ${value < 0 ? 'A' : 'F'}`
      : formatNumber(value, decimals);
  return { header, samples: values.filter((value) => value !== null).map(formatValue) };
}

/**
 * Whether a row may hold cells of different drafts. A second draft or TPC column suggests an
 * unseparated block. Blank opposite corners suggest columns that are one line out of step.
 */
function mayMixRows({ rows }, unresolved) {
  const areCornersBlank = (topIndex, bottomIndex) =>
    rows[0].at(topIndex).isBlank && rows.at(-1).at(bottomIndex).isBlank;
  const hasSecondBlock = unresolved.includes('draft') || unresolved.includes('tpc');
  return hasSecondBlock || areCornersBlank(0, -1) || areCornersBlank(-1, 0);
}

async function readTable(page, characterGap, { ocr, lbp = null, columnChoice: requestedChoice }) {
  const grid = await findGrid(page, characterGap, ocr);
  if (!grid || grid.rows.length < MIN_TABLE_ROWS) return NO_TABLE;

  const { status, columnChoice, unresolved, samples, groupSeparator } = await identifyColumns(
    page,
    { grid, lbp, columnChoice: requestedChoice },
    ocr,
  );
  const columns = samples.map(describeColumn);
  if (status === 'missing') {
    return { ...NO_TABLE, columns, notices: [describeMissingColumns(unresolved)] };
  }
  if (!columnChoice) return NO_TABLE;

  const table = {
    columns: await readChosenColumns(page, { grid, columnChoice, groupSeparator }, ocr),
    locations: grid.rows.map((cells) => locateRow(page, cells, columnChoice)),
    uncertainNames: mayMixRows(grid, unresolved) ? HYDRO_COLUMN_NAMES : unresolved,
  };
  const notes = await readSignNotes(
    page,
    { noteRegions: grid.noteRegions, columns: table.columns, lbp },
    ocr,
  );
  const { rows, lcfPrinted, notices } = assembleRows(table, { notes, lbp });
  if (rows.length === 0) return NO_TABLE;
  if (grid.isIncomplete) notices.push(SKIPPED_BLOCK_NOTICE);
  return { rows, lcfPrinted, columns, columnChoice, notices };
}

async function readTableWithRetry(page, options) {
  const table = await readTable(page, MAX_CHARACTER_GAP, options);
  if (table.rows.length > 0) return table;
  const retriedTable = await readTable(page, BLURRED_CHARACTER_GAP, options);
  return retriedTable.rows.length > 0 ? retriedTable : table;
}

/**
 * Reads the hydrostatic table in a picture. docs/recognition.md describes the result.
 *
 * @param {Uint8Array} imageBuffer
 * @param {{ ocr: object, lbp?: number, columnChoice?: object }} options
 * @throws {InputError} if the picture is damaged, or `columnChoice` names a column that it lacks
 */
export async function recognisePage(imageBuffer, options) {
  const image = await flattenLighting(await decodeImage(imageBuffer));
  const { page, rotation } = await locatePage(image, options.ocr);
  const table = page ? await readTableWithRetry(page, options) : NO_TABLE;
  return { ...table, image: { rotation } };
}
