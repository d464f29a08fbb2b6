import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startInProcessServer } from './inProcessServer.js';
import { createTestDatabase } from './testDatabase.js';

/** For `vi.setConfig`: long enough for a loaded two-core machine. */
export const SERVER_TEST_TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

/** Runs a server for the enclosing suite. The returned object is filled in by `beforeAll`. */
export function setUpSuiteServer(options = {}) {
  const server = {};
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
    const databaseUrl = database.url;
    Object.assign(server, { databaseUrl }, await startInProcessServer({ ...options, databaseUrl }));
  });

  afterAll(async () => {
    await server.stop?.();
    await database?.drop();
  });

  return server;
}

/** Resolves to the URL of an empty database that is dropped when the current test finishes. */
export async function createDatabaseForTest() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database.url;
}

/** Resolves to the started server or proxy, and stops it when the current test finishes. */
export async function stopAfterTest(startPromise) {
  const resource = await startPromise;
  onTestFinished(() => resource.stop());
  return resource;
}
