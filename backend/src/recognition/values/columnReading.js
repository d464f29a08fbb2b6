import { calculateShare } from '../arrays.js';
import { combineReadings } from './cellEvidence.js';
import { decideColumn } from './cellDecision.js';
import { WIDE_VIEW } from './formatReading.js';

/** Slower views of a cell, whose errors differ from each other's and from the first reading's. */
const SECOND_VIEWS = [{ height: 1.5, margin: 0.15, stretch: 0.85 }, WIDE_VIEW];
/** Bounds the time spent on an illegible column. */
const MAX_SECOND_READINGS = 80;
/** A column with more doubtful cells is so blurred that it may hide small errors in the rest. */
const MAX_DOUBTFUL_SHARE = 0.15;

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

  const decisions = decideCells();
  const isBlurred =
    uncertainIndexes.length === MAX_SECOND_READINGS ||
    calculateShare(decisions, ({ isDoubtful }) => isDoubtful) > MAX_DOUBTFUL_SHARE;
  if (!isBlurred) return decisions;
  return decisions.map((decision) => ({
    ...decision,
    isDoubtful: decision.isDoubtful || !decision.isLastDigitSure,
  }));
}
