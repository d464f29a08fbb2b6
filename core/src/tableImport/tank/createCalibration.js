import { InputError } from '../../InputError.js';
import { RANGES, isInRange } from '../../limits.js';
import { describeRange, formatExactNumber } from '../../numbers/formatting.js';
import { getFirstIssue } from '../../schemaFields.js';
import { calibrationSchema } from '../../vessel/vesselSchema.js';
import { UNITS_PER_METRE, divideValue } from '../columns/units.js';

function assertInRange(value, range, describeSubject) {
  if (value == null) throw new InputError(`${describeSubject()} is missing.`);
  if (!isInRange(value, range)) {
    throw new InputError(`${describeSubject()} must be ${describeRange(range)}.`);
  }
}

/** Validates an axis and returns its indexes in ascending order of value. */
function orderAxis(values, range, describeEntry) {
  values.forEach((value, index) =>
    assertInRange(value, range, () => `The ${describeEntry(index)}`),
  );
  const order = [...values.keys()].sort((first, second) => values[first] - values[second]);
  const repeated = order.find((index, rank) => values[index] === values[order[rank - 1]]);
  if (repeated !== undefined) throw new InputError(`The ${describeEntry(repeated)} is repeated.`);
  return order;
}

/**
 * Converts a table from readTankTable to a stored calibration: soundings in metres, and trims
 * ascending and + by the stern.
 *
 * @param {{ soundings: number[], trims: number[], volumes: (number|null)[][] }} table
 * @param {{ soundingUnit: 'm'|'cm'|'mm', sternSign: 1|-1|null }} confirmed `sternSign` may be null
 *   for a table at even keel only.
 * @throws {InputError} Naming the sounding and trim at fault, as printed.
 */
export function createCalibration(table, { soundingUnit, sternSign }) {
  if (!soundingUnit) throw new InputError('Choose the unit of the soundings.');
  if (!sternSign && table.trims.some(Boolean)) {
    throw new InputError('Choose which sign means trim by the stern.');
  }
  const describeSounding = (index) =>
    `sounding ${formatExactNumber(table.soundings[index])} ${soundingUnit}`;
  const describeTrim = (index) => `trim ${formatExactNumber(table.trims[index])} m`;

  const soundings = table.soundings.map((value) =>
    divideValue(value, UNITS_PER_METRE[soundingUnit]),
  );
  const trims = table.trims.map((trim) => trim && trim * sternSign);
  const soundingOrder = orderAxis(soundings, RANGES.sounding, describeSounding);
  const trimOrder = orderAxis(trims, RANGES.trim, describeTrim);
  const getVolume = (soundingIndex, trimIndex) => {
    const volume = table.volumes[soundingIndex][trimIndex];
    assertInRange(
      volume,
      RANGES.volume,
      () => `The volume at ${describeSounding(soundingIndex)} and ${describeTrim(trimIndex)}`,
    );
    return volume;
  };

  const { data, error } = calibrationSchema.safeParse({
    soundings: soundingOrder.map((index) => soundings[index]),
    trims: trimOrder.map((index) => trims[index]),
    volumes: soundingOrder.map((soundingIndex) =>
      trimOrder.map((trimIndex) => getVolume(soundingIndex, trimIndex)),
    ),
  });
  if (error) throw new InputError(`The table ${getFirstIssue(error).message}.`);
  return data;
}
