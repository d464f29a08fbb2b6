import { randomUUID } from 'node:crypto';
import { createStores } from '../frontend/src/stores/createStores.js';

/** Builds the app's stores over `keyValueStore`, as a start of the app does. */
export async function openStores(keyValueStore) {
  const stores = createStores({ keyValueStore, vesselApi: null, createId: randomUUID });
  await stores.loadSummaries();
  return stores;
}
