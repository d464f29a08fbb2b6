import { calculateMedian } from '../../numbers/statistics.js';
import { measureCurveSteps } from '../audit/curveSteps.js';
import { findOutliers } from '../audit/outliers.js';
import { measurePrecision } from '../audit/precision.js';

/** A step may deviate from its neighbours by this share of the tank's typical step. */
const STEP_SHARE = 0.4;

function findVolumeDoubts(soundings, volumes) {
  const { resolution } = measurePrecision(volumes);
  const getWidth = (step) => soundings[step + 1] - soundings[step];
  const rises = volumes.slice(1).map((volume, step) => volume - volumes[step]);
  const slopes = rises.map((rise, step) => rise / getWidth(step));
  const typicalSlope = calculateMedian(slopes.filter((slope) => slope > 0)) || 0;
  const steps = measureCurveSteps(
    soundings,
    volumes,
    resolution,
    (step) => STEP_SHARE * typicalSlope * getWidth(step),
  );

  const reasons = new Map(
    findOutliers(steps).outliers.map(({ index }) => [
      index,
      'Volume is out of line with the soundings beside it',
    ]),
  );
  rises.forEach((rise, step) => {
    // A fall of one unit in the last digit is rounding.
    if (rise < -1.5 * resolution && !reasons.has(step) && !reasons.has(step + 1)) {
      reasons.set(step + 1, 'Volume falls as the sounding rises');
    }
  });
  return [...reasons].map(([index, reason]) => ({ index, reason }));
}

/**
 * Finds the volumes of a table from readTankTable that spike, or fall as the sounding rises. Null
 * cells are ignored.
 *
 * @returns {{ soundingIndex: number, trimIndex: number, reason: string }[]} In sounding order.
 */
export function auditTankTable({ soundings, trims, volumes }) {
  return trims
    .flatMap((_, trimIndex) => {
      const indexes = [...soundings.keys()].filter((index) => volumes[index][trimIndex] != null);
      if (indexes.length < 2) return [];
      return findVolumeDoubts(
        indexes.map((index) => soundings[index]),
        indexes.map((index) => volumes[index][trimIndex]),
      ).map(({ index, reason }) => ({ soundingIndex: indexes[index], trimIndex, reason }));
    })
    .sort((first, second) => first.soundingIndex - second.soundingIndex);
}
