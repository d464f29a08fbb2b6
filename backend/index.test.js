import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { fetchJson, getRevisionNumbers, getVessel, putVessel } from '../test/server/httpClient.js';
import { startLoopbackServer } from '../test/server/inProcessServer.js';
import { acquireInsertLock } from '../test/server/insertLock.js';
import { startServerProcess } from '../test/server/serverProcess.js';
import { createTestDatabase } from '../test/server/testDatabase.js';
import { buildRows, buildVessel } from '../test/server/vesselFixtures.js';
import {
  SERVER_TEST_TIMEOUTS,
  createDatabaseForTest,
  stopAfterTest,
} from '../test/server/vitestSetup.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

function startServer(databaseUrl) {
  const env = { RECOGNITION_WORKERS: '1', RECOGNITION_THREADS: '1' };
  return startServerProcess({ databaseUrl, env });
}

describe('two processes started together on an empty database', () => {
  const PUBLISHER_COUNT = 6;
  let database;
  let servers = [];

  beforeAll(async () => {
    database = await createTestDatabase();
    servers = await Promise.all([startServer(database.url), startServer(database.url)]);
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database?.drop();
  });

  /** Every publisher has read the current record before any of them can insert. */
  async function racePublishes(vessel, query) {
    const lock = await acquireInsertLock(database.url);
    const publishes = Array.from({ length: PUBLISHER_COUNT }, (_, index) =>
      putVessel(servers[index % 2].url, { ...vessel, name: `Publisher ${index}` }, query),
    );
    await lock.waitForInserts(PUBLISHER_COUNT);
    await lock.release();
    return (await Promise.all(publishes)).sort((first, second) => first.status - second.status);
  }

  it('both migrate at the first attempt', async () => {
    for (const server of servers) {
      expect((await fetchJson(`${server.url}/health`)).body.database).toBe('ok');
      expect(server.getOutput()).not.toContain('Database unavailable');
    }
  });

  it("give one first publish a 201, and the rest a 409 with the winner's record", async () => {
    const [winner, ...losers] = await racePublishes(buildVessel());

    expect(winner.status).toBe(201);
    expect(losers).toMatchObject(
      Array(PUBLISHER_COUNT - 1).fill({ status: 409, body: winner.body }),
    );
  });

  it('accept one of the replacements that expect the same revision', async () => {
    const { body: vessel } = await putVessel(servers[0].url, buildVessel());

    const [winner, ...losers] = await racePublishes(vessel, '?replace=true&expectedRevision=1');

    expect(winner).toMatchObject({ status: 200, body: { revision: 2 } });
    expect(losers).toMatchObject(
      Array(PUBLISHER_COUNT - 1).fill({ status: 409, body: winner.body }),
    );
  });

  it('keep every unconditional replacement as a revision', async () => {
    const vessel = buildVessel();

    await racePublishes(vessel, '?replace=true');

    expect(await getRevisionNumbers(servers[0].url, vessel.imo)).toEqual([6, 5, 4, 3, 2, 1]);
  });
});

describe('a signal in the middle of a publish', () => {
  const OLD_VESSEL = buildVessel({ name: 'Old', rows: buildRows(300) });
  const NEW_VESSEL = { ...OLD_VESSEL, name: 'New', rows: buildRows(2000) };

  /** Resolves while the INSERT that replaces OLD_VESSEL is blocked in PostgreSQL. */
  async function startBlockedReplacement() {
    const databaseUrl = await createDatabaseForTest();
    const server = await stopAfterTest(startServer(databaseUrl));
    await putVessel(server.url, OLD_VESSEL);
    const lock = await acquireInsertLock(databaseUrl);
    const replacement = putVessel(server.url, NEW_VESSEL, '?replace=true').catch((error) => error);
    await lock.waitForInserts(1);
    return { databaseUrl, server, lock, replacement };
  }

  it('SIGKILL leaves the old or the new record, whole', async () => {
    const { databaseUrl, server, lock, replacement } = await startBlockedReplacement();

    await server.stop('SIGKILL');
    await lock.release();

    expect(await replacement).toBeInstanceOf(Error);
    const restartedServer = await stopAfterTest(startServer(databaseUrl));
    const { name, rows, revision } = (await getVessel(restartedServer.url, OLD_VESSEL.imo)).body;
    const history = await getRevisionNumbers(restartedServer.url, OLD_VESSEL.imo);
    expect({ name, rows, revision, history }).toBeOneOf([
      { name: 'Old', rows: OLD_VESSEL.rows, revision: 1, history: [1] },
      { name: 'New', rows: NEW_VESSEL.rows, revision: 2, history: [2, 1] },
    ]);
  });

  it('SIGTERM lets the publish finish, then exits with code 0', async () => {
    const { server, lock, replacement } = await startBlockedReplacement();

    const exitCodePromise = server.stop('SIGTERM');
    await expect.poll(server.getOutput, { timeout: 60_000 }).toContain('Server stopping');
    await lock.release();

    expect(await replacement).toMatchObject({ status: 200, body: { name: 'New' } });
    expect(await exitCodePromise).toBe(0);
  });
});

describe('a failed start', () => {
  it('exits with code 1 and names an invalid setting', async () => {
    await expect(startServer('not a URL')).rejects.toThrow(/code 1:.*DATABASE_URL: must be/s);
  });

  it('exits with code 1 and names a busy port', async () => {
    const databaseUrl = await createDatabaseForTest();
    const { port } = await stopAfterTest(startLoopbackServer(() => {}));

    await expect(startServerProcess({ databaseUrl, port })).rejects.toThrow(
      new RegExp(`code 1:.*EADDRINUSE.*${port}`, 's'),
    );
  });
});
