import { calculateShare } from '../arrays.js';
import { locateCells } from './cellRegions.js';

const SAMPLE_COUNT = 4;

/** Returns 'numbers', 'labels', or 'noise' for the edge of the page, punch holes and the like. */
async function classifyColumn(page, lines, columns, index, ocr) {
  const cells = lines
    .map((line) => locateCells(page, line, columns)[index])
    .filter(({ isBlank }) => !isBlank);
  const samples = cells.slice(0, SAMPLE_COUNT);
  const isCommon = (pattern, readings) =>
    calculateShare(readings, ({ text }) => pattern.test(text)) >= 0.5;

  const textReadings = await ocr.readText(page, samples);
  if (isCommon(/\d.?\d|^\d$/, textReadings)) return 'numbers';
  // Blurred digits can pass for letters, but letters do not read as a well-formed number.
  if (isCommon(/^-?\d+[.,]?\d{2,}$/, await ocr.readNumbers(page, samples))) return 'numbers';
  return isCommon(/[a-z].*[a-z]|\b[mt]3?\b/i, textReadings) ? 'labels' : 'noise';
}

/**
 * Separates the columns of numbers from what lies on either side of them.
 *
 * @returns {Promise<{ labelColumns: object[], columns: object[] }>} only a transposed table has
 *   `labelColumns`
 */
export async function classifyColumns(page, lines, spans, ocr) {
  const labelColumns = [];
  let start = 0;
  for (; start < spans.length; start += 1) {
    const kind = await classifyColumn(page, lines, spans, start, ocr);
    if (kind === 'numbers') break;
    if (kind === 'labels') labelColumns.push(spans[start]);
  }
  let end = spans.length;
  while (end > start && (await classifyColumn(page, lines, spans, end - 1, ocr)) !== 'numbers')
    end -= 1;
  return { labelColumns, columns: spans.slice(start, end) };
}
