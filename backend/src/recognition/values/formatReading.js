import { sampleEvenly } from '../arrays.js';
import { findColumnFormat, measureMarkProbability } from './columnFormat.js';

/** A wide view, in which a blurred decimal mark shows best. */
export const WIDE_VIEW = { height: 2.3, margin: 0.25, stretch: 1.6 };
const WIDE_SAMPLE_COUNT = 6;

/** Reads `regions` of one column. If most show no decimal mark, a wider view looks for it. */
export async function readColumnFormat(page, regions, groupSeparator, ocr) {
  const readAlternatives = async (cells, view) =>
    (await ocr.readNumbers(page, cells, view)).map((reading) => reading.getAlternatives());

  let alternativeLists = await readAlternatives(regions);
  if (measureMarkProbability(alternativeLists) < 0.5) {
    alternativeLists = await readAlternatives(sampleEvenly(regions, WIDE_SAMPLE_COUNT), WIDE_VIEW);
  }
  return findColumnFormat(alternativeLists, groupSeparator);
}
