import { HYDRO_COLUMN_NAMES } from '@quartermean/core';
import { calculateShare } from '../arrays.js';
import { locateCells } from './cellRegions.js';
import { readHeaders } from './headers.js';
import { calculateLabelAgreement } from './labels.js';

const MIN_HEADER_AGREEMENT = 0.5;
const MIN_VALUE_AGREEMENT = 0.75;
/** How much a quantity may change from the top of one block to the top of the next. */
const MAX_VALUE_RATIO = 2;

/** Compares digits only, so two texts match if both their size and their precision do. */
function isSameQuantity(firstText, secondText) {
  const [first, second] = [firstText, secondText].map((text) => Number(text.replace(/\D/g, '')));
  return Math.max(first, second) < MAX_VALUE_RATIO * Math.min(first, second);
}

/** Returns the number of columns after which the `headers`, or the first row's `texts`, repeat. */
export function findBlockWidth(headers, texts) {
  for (let width = HYDRO_COLUMN_NAMES.length; width <= headers.length / 2; width += 1) {
    if (headers.length % width !== 0) continue;
    const headerAgreement = calculateLabelAgreement(headers.slice(width), headers);
    const valueAgreement = calculateShare(texts.slice(width), (text, index) =>
      isSameQuantity(text, texts[index]),
    );
    if (headerAgreement >= MIN_HEADER_AGREEMENT || valueAgreement >= MIN_VALUE_AGREEMENT)
      return width;
  }
  return headers.length;
}

/** Builds the grid of a table that has a line for each draft. Side-by-side blocks are stacked. */
export async function buildUprightGrid(page, { lines, bodyLines, columns }, ocr) {
  const { headers, headerLines } = await readHeaders(
    page,
    { lines, firstBodyLine: bodyLines[0], columns },
    ocr,
  );
  const cellsByLine = bodyLines.map((line) => locateCells(page, line, columns));
  const firstReadings = await ocr.readNumbers(page, cellsByLine[0]);
  const blockWidth = findBlockWidth(
    headers,
    firstReadings.map(({ text }) => text),
  );

  const rows = [];
  for (let start = 0; start < columns.length; start += blockWidth) {
    rows.push(...cellsByLine.map((cells) => cells.slice(start, start + blockWidth)));
  }
  return {
    headers: headers.slice(0, blockWidth),
    rows,
    tableLines: [...headerLines, ...bodyLines],
    isIncomplete: false,
  };
}
