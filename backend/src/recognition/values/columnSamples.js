import { sampleEvenly } from '../arrays.js';
import { combineReadings } from './cellEvidence.js';
import { findGroupSeparator } from './columnFormat.js';
import { readColumnFormat } from './formatReading.js';

/**
 * Reads `rowCount` evenly spaced rows of every column of `grid`, in each of `views`.
 *
 * @returns {Promise<{ samples: object[], groupSeparator: string }>} `samples` are core's SourceColumns
 */
export async function readColumnSamples(page, grid, { rowCount, views }, ocr) {
  const sampleRows = sampleEvenly(grid.rows, rowCount);
  const texts = (await ocr.readNumbers(page, sampleRows.flat())).map(({ text }) => text);
  const groupSeparator = findGroupSeparator(texts);

  const samples = [];
  for (const [index, header] of grid.headers.entries()) {
    const regions = sampleRows.map((cells) => cells[index]);
    const format = await readColumnFormat(page, regions, groupSeparator, ocr);
    const readingsByView = [];
    for (const view of views) readingsByView.push(await ocr.readNumbers(page, regions, view));
    const values = regions.map((_, rowIndex) => {
      const { candidates, sign } = combineReadings(
        readingsByView.map((readings) => readings[rowIndex]),
        format,
      );
      return candidates.length > 0 ? (sign || 1) * candidates[0].magnitude : null;
    });
    samples.push({ header, values, ...format });
  }
  return { samples, groupSeparator };
}
