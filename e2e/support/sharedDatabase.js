import { randomInt } from 'node:crypto';
import { isValidImo } from '@quartermean/core';
import { buildVessel } from '../../test/builders.js';
import { API_URL } from './environment.js';

/** Tests share one database, so each takes a number of its own. */
export function createUniqueImo() {
  const prefix = randomInt(100_000, 900_000);
  return Array.from({ length: 10 }, (_, digit) => `${prefix}${digit}`).find(isValidImo);
}

export async function publishVessel(overrides) {
  const vessel = buildVessel({ imo: createUniqueImo(), ...overrides });
  const response = await fetch(`${API_URL}/vessels/${vessel.imo}?replace=true`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(vessel),
  });
  if (!response.ok) throw new Error(`PUT /vessels/${vessel.imo} returned ${response.status}`);
  return vessel;
}

export async function fetchSharedVessel(imo) {
  return (await fetch(`${API_URL}/vessels/${imo}`)).json();
}
