import { describe, expect, it, vi } from 'vitest';
import { startDatabaseProxy } from '../../test/server/databaseProxy.js';
import {
  fetchJson,
  getRevisionNumbers,
  getVessel,
  postImage,
  putVessel,
} from '../../test/server/httpClient.js';
import { startInProcessServer } from '../../test/server/inProcessServer.js';
import { acquireInsertLock } from '../../test/server/insertLock.js';
import { buildVessel } from '../../test/server/vesselFixtures.js';
import {
  SERVER_TEST_TIMEOUTS,
  createDatabaseForTest,
  stopAfterTest,
} from '../../test/server/vitestSetup.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

const POLL_OPTIONS = { timeout: 60_000, interval: 250 };
const VESSEL = buildVessel();

/** Starts a server that reaches its database through a proxy, and publishes VESSEL. */
async function startProxiedServer() {
  const databaseUrl = await createDatabaseForTest();
  const proxy = await stopAfterTest(startDatabaseProxy(databaseUrl));
  const server = await stopAfterTest(startInProcessServer({ databaseUrl: proxy.url }));
  await putVessel(server.url, VESSEL);
  return { databaseUrl, proxy, server };
}

describe.each([
  ['drops its connections', 'disconnect'],
  ['stops responding', 'stall'],
])('when PostgreSQL %s', (_description, outage) => {
  it('answers 503 with Retry-After', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy[outage]();

    // One request takes the pooled connection, and the other has to open a new one.
    const responses = await Promise.all([
      getVessel(server.url, VESSEL.imo),
      putVessel(server.url, VESSEL),
    ]);

    for (const { status, headers, body } of responses) {
      expect(status).toBe(503);
      expect(headers.get('Retry-After')).toBe('5');
      expect(body).toEqual({ error: 'The vessel database is unavailable', field: null });
    }
  });

  it('recovers without a restart', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy[outage]();
    expect((await getVessel(server.url, VESSEL.imo)).status).toBe(503);

    proxy.restore();

    await expect
      .poll(() => getVessel(server.url, VESSEL.imo), POLL_OPTIONS)
      .toMatchObject({ status: 200 });
  });
});

describe('during an outage', () => {
  it('reports degraded health with status 200', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy.disconnect();

    expect(await fetchJson(`${server.url}/health`)).toMatchObject({
      status: 200,
      body: { status: 'degraded', database: 'unavailable' },
    });
  });

  it('still recognises tables', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy.disconnect();

    expect((await postImage(server.url)).body.rows).toHaveLength(3);
  });
});

it('adds one revision when a publish is retried after its connection dropped', async () => {
  const { databaseUrl, proxy, server } = await startProxiedServer();
  const replaceVessel = () => putVessel(server.url, { ...VESSEL, name: 'New' }, '?replace=true');
  const lock = await acquireInsertLock(databaseUrl);
  const interruptedPublish = replaceVessel();
  await lock.waitForInserts(1);

  proxy.disconnect();
  expect((await interruptedPublish).status).toBe(503);
  await lock.release();
  proxy.restore();

  await expect.poll(replaceVessel, POLL_OPTIONS).toMatchObject({ status: 200 });
  expect(await getRevisionNumbers(server.url, VESSEL.imo)).toEqual([2, 1]);
});

it('starts while PostgreSQL is down and migrates once it is back', async () => {
  const proxy = await stopAfterTest(startDatabaseProxy(await createDatabaseForTest()));
  proxy.disconnect();
  const server = await stopAfterTest(startInProcessServer({ databaseUrl: proxy.url }));
  expect((await putVessel(server.url, VESSEL)).status).toBe(503);

  proxy.restore();

  await expect
    .poll(() => putVessel(server.url, VESSEL), POLL_OPTIONS)
    .toMatchObject({ status: 201 });
});

it('migrates without an error when several servers start at the same instant', async () => {
  const databaseUrl = await createDatabaseForTest();

  const servers = await Promise.all(
    Array.from({ length: 4 }, () => stopAfterTest(startInProcessServer({ databaseUrl }))),
  );

  expect(servers.map((server) => server.getOutput())).toEqual(['', '', '', '']);
});
