import {
  auditTable,
  buildRows,
  chooseColumns,
  formatNumber,
  HYDRO_COLUMN_NAMES,
} from '@quartermean/core';
import { decodeImage, flattenLighting } from './image/preprocessing.js';
import { findGrid } from './layout/grid.js';
import { locatePage } from './layout/pageLocation.js';
import { calculateRowBox } from './layout/rowBox.js';
import { readColumnSamples } from './values/columnSamples.js';
import { readChosenColumns } from './values/tableReading.js';

export async function recognisePage(
  imageBuffer,
  { ocr, lbp = null, columnChoice: userChoice, debug = {} },
) {
  const image = await flattenLighting(await decodeImage(imageBuffer));
  const { page, rotation } = await locatePage(image, ocr);
  const empty = {
    rows: [],
    lcfPrinted: null,
    columns: [],
    columnChoice: null,
    notices: [],
    image: { rotation },
  };
  const grid = page && (await findGrid(page, ocr));
  Object.assign(debug, { page, grid });
  if (!grid || grid.rows.length < 2) return empty;
  const { columns, decimalMark } = await readColumnSamples(page, grid, ocr);
  const context = { notes: grid.notes, lbp };
  const { columnChoice, unresolved } = userChoice
    ? { columnChoice: userChoice, unresolved: [] }
    : chooseColumns(columns, context);
  Object.assign(debug, { columns, unresolved });
  if (!columnChoice) return empty;
  const { rowIndexes, cells, formats } = await readChosenColumns(
    page,
    { grid, columnChoice, decimalMark },
    ocr,
  );
  const full = [];
  for (const name of HYDRO_COLUMN_NAMES)
    full[columnChoice[name]] = {
      header: grid.headers[columnChoice[name]],
      values: cells[name].map(({ value }) => value),
      hasDirectionLetters: formats[name].hasDirectionLetters,
    };
  const built = buildRows(full, columnChoice, context);
  debug.cells = cells;
  const rows = built.rows
    .map((row, index) => ({
      ...row,
      doubtful: HYDRO_COLUMN_NAMES.filter(
        (name) => cells[name][index].isDoubtful || unresolved.includes(name),
      ),
      box: calculateRowBox(page, grid.rows[rowIndexes[index]]),
    }))
    .filter((row) => HYDRO_COLUMN_NAMES.every((name) => Number.isFinite(row[name])))
    .sort((first, second) => first.draft - second.draft);
  for (const { draft, column } of auditTable(rows))
    for (const row of rows)
      if (row.draft === draft && !row.doubtful.includes(column)) row.doubtful.push(column);
  return {
    ...empty,
    ...built,
    rows,
    columnChoice,
    columns: columns.map(({ header, values, decimals }) => ({
      header,
      samples: values.map((value) => formatNumber(value, decimals)),
    })),
  };
}
