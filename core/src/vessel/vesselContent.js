import isEqual from 'fast-deep-equal';
import { VESSEL_CONTENT_FIELDS } from './vesselSchema.js';

/** Returns the fields that describe the ship, without id, source, revision and timestamps. */
export function getVesselContent(vessel) {
  return Object.fromEntries(VESSEL_CONTENT_FIELDS.map((field) => [field, vessel[field]]));
}

/** Compares two vessels parsed by vesselSchema. Key order is irrelevant. */
export function hasSameVesselContent(first, second) {
  return isEqual(getVesselContent(first), getVesselContent(second));
}
