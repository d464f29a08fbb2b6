import { roundToDecimals } from '../../numbers/rounding.js';
import { HYDRO_COLUMN_NAMES } from '../../table/columns.js';
import { isHole } from '../../table/coverage.js';
import { calculateFiniteMedian, sampleEvenly } from '../sampling.js';
import { findCurveDoubts } from './curveDoubts.js';
import { calculateExpectedRise, findDisplacementDoubts } from './displacementDoubts.js';
import { findDraftDoubts } from './draftDoubts.js';
import { measurePrecision } from './precision.js';

const BIAS_SAMPLE_SIZE = 60;
const MIN_BIAS_ROWS = 5;
/** A fresh-water or moulded TPC is up to 3% off the slope of the displacement throughout. */
const MAX_TPC_BIAS = 0.035;

function measureTpcBias(rows) {
  if (rows.length < MIN_BIAS_ROWS) return 1;
  const sample = sampleEvenly(rows, BIAS_SAMPLE_SIZE);
  const ratios = sample.slice(1).map((to, index) => {
    const from = sample[index];
    return (to.displacement - from.displacement) / calculateExpectedRise(from, to);
  });
  const bias = calculateFiniteMedian(ratios);
  return Math.abs(bias - 1) <= MAX_TPC_BIAS ? bias : 1;
}

function measureProfile(rows) {
  const precisions = Object.fromEntries(
    HYDRO_COLUMN_NAMES.map((name) => [name, measurePrecision(rows.map((row) => row[name]))]),
  );
  return { precisions, tpcBias: measureTpcBias(rows) };
}

function splitAtHoles(rows) {
  const sections = [];
  rows.forEach((row, index) => {
    if (index === 0 || isHole(rows, rows[index - 1], row)) sections.push([]);
    sections.at(-1).push(row);
  });
  return sections;
}

/** Displacement is checked against corrected TPCs, so that a wrong TPC is doubted only once. */
function findSectionDoubts(rows, profile) {
  const curveDoubts = findCurveDoubts(rows, profile.precisions);
  const correctedRows = [...rows];
  for (const { index, column, expected } of curveDoubts) {
    if (column === 'tpc') correctedRows[index] = { ...rows[index], tpc: expected };
  }
  return [...findDisplacementDoubts(correctedRows, profile), ...curveDoubts];
}

/**
 * Finds the cells that are probably mistyped or misread.
 *
 * @param {object[]} rows Complete HydroRows in ascending order of draft; a draft may repeat. The
 *   LCF may be in any one signed convention.
 * @returns {{ draft: number, column: string, suggested: number, reason: string }[]} In draft order.
 */
export function auditTable(rows) {
  if (rows.length < 2) return [];
  const profile = measureProfile(rows);
  const describeDoubts = (sourceRows, doubts) =>
    doubts.map(({ index, column, expected, reason }) => ({
      draft: sourceRows[index].draft,
      column,
      suggested: roundToDecimals(expected, profile.precisions[column].decimals),
      reason,
    }));

  const draftDoubts = findDraftDoubts(rows, profile);
  const misplacedIndexes = new Set(draftDoubts.map(({ index }) => index));
  const sections = splitAtHoles(rows.filter((_, index) => !misplacedIndexes.has(index)));
  return [
    ...describeDoubts(rows, draftDoubts),
    ...sections.flatMap((section) => describeDoubts(section, findSectionDoubts(section, profile))),
  ].sort((first, second) => first.draft - second.draft);
}
