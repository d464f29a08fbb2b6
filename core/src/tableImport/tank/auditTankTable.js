import { calculateMedian } from '../../numbers/statistics.js';
import { measurePrecision } from '../audit/precision.js';

/** A slope may deviate from its neighbours by this share of the tank's typical slope. */
const SLOPE_SHARE = 0.4;
/** The last step may be this many times as steep as the steepest other step. */
const LAST_SLOPE_FACTOR = 2;

const SPIKE_REASON = 'Volume is out of line with the soundings beside it';
const FALL_REASON = 'Volume falls as the sounding rises';

/**
 * A wrong volume makes the slope on one side of it steeper, and on the other flatter, than both
 * slopes beyond. At a knuckle of the tank the slopes change in one direction only.
 */
function isSpike(slopes, index, tolerance) {
  if (index === slopes.length) {
    const steepest = Math.max(...slopes.slice(0, -1));
    return steepest > 0 && slopes[index - 1] > LAST_SLOPE_FACTOR * steepest + tolerance;
  }
  const inner = [slopes[index - 1], slopes[index]];
  const outer = [slopes[index - 2], slopes[index + 1]].filter(Number.isFinite);
  return (
    outer.length > 0 &&
    Math.max(...inner) > Math.max(...outer) + tolerance &&
    Math.min(...inner) < Math.min(...outer) - tolerance
  );
}

function findVolumeDoubts(soundings, volumes) {
  const roundingError = 1.5 * measurePrecision(volumes).resolution;
  const widths = soundings.slice(1).map((sounding, step) => sounding - soundings[step]);
  const slopes = widths.map((width, step) => (volumes[step + 1] - volumes[step]) / width);
  const typicalSlope = calculateMedian(slopes.filter((slope) => slope > 0));

  const reasons = new Map();
  widths.forEach((width, step) => {
    const tolerance = SLOPE_SHARE * typicalSlope + roundingError / width;
    if (isSpike(slopes, step + 1, tolerance)) reasons.set(step + 1, SPIKE_REASON);
  });
  const spikeIndexes = new Set(reasons.keys());
  for (let index = 1; index < volumes.length; index += 1) {
    const isFall = volumes[index] < volumes[index - 1] - roundingError;
    if (!isFall || spikeIndexes.has(index) || spikeIndexes.has(index - 1)) continue;
    // The first volume has one neighbour, so it is never found as a spike.
    reasons.set(index === 1 ? 0 : index, FALL_REASON);
  }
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
