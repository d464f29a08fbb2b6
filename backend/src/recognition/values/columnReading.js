import { combineReadings } from './cellEvidence.js';
import { decideColumn } from './cellDecision.js';

/** Slower views of a cell, whose errors differ from each other's and from the first reading's. */
const SECOND_VIEWS = [
  { height: 1.7, margin: 0.9, stretch: 1.25 },
  { height: 2.1, margin: 0.6, stretch: 1.2 },
];
/** Bounds the time spent on an illegible page. Cells past it keep one reading and stay doubtful. */
const MAX_SECOND_READINGS = 60;

/**
 * Reads one column, and then reads each uncertain cell again in other views.
 *
 * @param {{ regions: object[], positions: number[], format: object, isSigned: boolean }} column
 * @returns {Promise<import('./cellDecision.js').CellDecision[]>}
 */
export async function readColumn(page, column, ocr) {
  const { regions, format } = column;
  const readingLists = (await ocr.readNumbers(page, regions)).map((reading) => [reading]);
  const decideCells = () =>
    decideColumn(
      readingLists.map((readings) => combineReadings(readings, format)),
      column,
    );

  const uncertainIndexes = decideCells()
    .flatMap(({ isCertain }, index) => (isCertain ? [] : [index]))
    .slice(0, MAX_SECOND_READINGS);
  for (const view of SECOND_VIEWS) {
    const readings = await ocr.readNumbers(
      page,
      uncertainIndexes.map((index) => regions[index]),
      view,
    );
    uncertainIndexes.forEach((cellIndex, index) => readingLists[cellIndex].push(readings[index]));
  }
  return decideCells().map((decision, index) =>
    uncertainIndexes.length === MAX_SECOND_READINGS && !uncertainIndexes.includes(index)
      ? { ...decision, isDoubtful: !decision.isCertain }
      : decision,
  );
}
