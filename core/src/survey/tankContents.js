import { findInterval, interpolateLinearly } from '../numbers/interpolation.js';
import { formatDraftRange } from '../numbers/formatting.js';
import { TANK_KINDS } from '../vessel/tanks.js';

const NOT_SOUNDED = { volume: null, error: null };

/** Returns the entry of `tank` in `reading`, or the entry of a tank that is not yet sounded. */
function getTankEntry(reading, tank) {
  return (
    reading.tankEntries?.find(({ tankId }) => tankId === tank.id) ?? {
      tankId: tank.id,
      mode: tank.calibration ? 'sounding' : 'volume',
      value: null,
      density: TANK_KINDS[tank.kind].defaultDensity,
    }
  );
}

function createOutsideTableResult(quantity, axis) {
  const range = formatDraftRange({ from: axis[0], to: axis.at(-1) });
  return { volume: null, error: `${quantity} outside the tank table (${range})` };
}

/** Bilinear interpolation of the volume (m³) at `sounding` (m) and `trim` (m, + by the stern). */
function interpolateVolume({ soundings, trims, volumes }, sounding, trim) {
  const row = findInterval(soundings, sounding);
  if (!row) return createOutsideTableResult('Sounding', soundings);
  if (trim === null) return { volume: null, error: 'Enter the six drafts: the trim is needed' };
  const column = findInterval(trims, trim);
  if (!column) return createOutsideTableResult('Trim', trims);

  const [lower, upper] = [volumes[row.lowerIndex], volumes[row.upperIndex]].map((byTrim) =>
    interpolateLinearly(byTrim[column.lowerIndex], byTrim[column.upperIndex], column.fraction),
  );
  return { volume: interpolateLinearly(lower, upper, row.fraction), error: null };
}

function calculateVolume({ capacity, calibration }, { mode, value }, trim) {
  if (mode === 'empty') return { volume: 0, error: null };
  if (mode === 'full') {
    return { volume: capacity, error: capacity === null ? 'This tank has no capacity set' : null };
  }
  if (value === null) return NOT_SOUNDED;
  if (mode === 'volume') return { volume: value, error: null };
  if (!calibration) return { volume: null, error: 'This tank has no calibration table' };
  return interpolateVolume(calibration, value, trim);
}

function calculateTonnes(volume, density) {
  if (volume === 0) return 0;
  return volume === null || density === null ? null : volume * density;
}

/**
 * Weighs each tank of `kind`. `tonnes` is null, never 0, until the tank can be weighed.
 *
 * @returns {{ tank, entry, volume: number|null, tonnes: number|null, error: string|null }[]}
 */
export function calculateTankContents(vessel, reading, kind, trim) {
  return vessel.tanks
    .filter((tank) => tank.kind === kind)
    .map((tank) => {
      const entry = getTankEntry(reading, tank);
      const { volume, error } = calculateVolume(tank, entry, trim);
      return { tank, entry, volume, tonnes: calculateTonnes(volume, entry.density), error };
    });
}
