import { calculateSum } from '../numbers/statistics.js';
import { calculateTankContents } from './tankContents.js';

export const FUEL_NAMES = ['Fuel oil', 'Diesel oil'];
export const CONSUMABLE_NAMES = ['Fresh water', ...FUEL_NAMES, 'Lubricating oil'];
export const STANDARD_DEDUCTIBLE_NAMES = ['Ballast', ...CONSUMABLE_NAMES];

/** Returns null if any item has no weight. */
export function sumTonnes(items) {
  const weights = items.map(({ tonnes }) => tonnes);
  return weights.every(Number.isFinite) ? calculateSum(weights) : null;
}

/**
 * Returns `{ name, tonnes, tankContents }` for each deductible. One that has a `tankKind` weighs
 * the sum of those tanks, and has no weight while the vessel has no such tank.
 */
export function resolveDeductibles(vessel, reading, trim) {
  return reading.deductibles.map((deductible) => {
    const name = deductible.name.trim() || 'Other';
    if (!deductible.tankKind) return { name, tonnes: deductible.tonnes, tankContents: null };
    const tankContents = calculateTankContents(vessel, reading, deductible.tankKind, trim);
    return { name, tonnes: tankContents.length > 0 ? sumTonnes(tankContents) : null, tankContents };
  });
}
