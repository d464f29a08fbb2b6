import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { runStatement } from '../../dev/postgres.js';
import { fetchJson, getVessel, postImage, putVessel } from '../../test/server/httpClient.js';
import { startInProcessServer } from '../../test/server/inProcessServer.js';
import { buildVessel } from '../../test/server/vesselFixtures.js';
import {
  SERVER_TEST_TIMEOUTS,
  setUpSuiteServer,
  stopAfterTest,
} from '../../test/server/vitestSetup.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

const defaultServer = setUpSuiteServer();

function startServer(options) {
  return stopAfterTest(
    startInProcessServer({ databaseUrl: defaultServer.databaseUrl, ...options }),
  );
}

it('reports its health', async () => {
  const { status, body } = await fetchJson(`${defaultServer.url}/health`);

  expect({ status, body }).toEqual({ status: 200, body: { status: 'ok', database: 'ok' } });
});

it('sets security headers', async () => {
  const { headers } = await request(defaultServer.url).get('/health');

  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).not.toHaveProperty('x-powered-by');
});

it('logs an unexpected error and does not send it', async () => {
  const recogniser = { recognise: () => Promise.reject(new Error('internal detail')) };
  const server = await startServer({ recogniser });

  const { status, body } = await postImage(server.url);

  expect({ status, body }).toEqual({
    status: 500,
    body: { error: 'Internal server error', field: null },
  });
  expect(server.getOutput()).toContain('internal detail');
});

it('neither stores nor logs anything about the publisher', async () => {
  const server = await startServer({ env: { TRUSTED_PROXY_COUNT: '1' } });
  const vessel = buildVessel();

  await request(server.url)
    .put(`/vessels/${vessel.imo}`)
    .set({ 'X-Forwarded-For': '127.0.0.77', 'User-Agent': 'PublisherPhone' })
    .send(vessel)
    .expect(201);

  const rows = await runStatement(defaultServer.databaseUrl, 'SELECT * FROM vessel_revisions');
  expect(JSON.stringify(rows)).not.toMatch(/127\.0\.0\.|PublisherPhone/);
  expect(server.getOutput()).toBe('');
});

describe('CORS', () => {
  const ORIGIN = 'http://localhost:8081';

  async function getAllowedOrigin(server, origin) {
    const { headers } = await request(server.url)
      .options('/vessels/9123453')
      .set({ Origin: origin, 'Access-Control-Request-Method': 'PUT' });
    return headers['access-control-allow-origin'];
  }

  it('allows every origin by default', async () => {
    expect(await getAllowedOrigin(defaultServer, ORIGIN)).toBe('*');
  });

  it('allows only the origins in CORS_ORIGINS', async () => {
    const server = await startServer({ env: { CORS_ORIGINS: ORIGIN } });

    expect(await getAllowedOrigin(server, ORIGIN)).toBe(ORIGIN);
    expect(await getAllowedOrigin(server, 'http://localhost:9999')).toBeUndefined();
  });
});

describe('rate limits', () => {
  /** Sends one lookup with each X-Forwarded-For value, under a limit of one per client. */
  async function getLookupStatuses(trustedProxyCount, forwardedForValues) {
    const env = { RATE_LIMIT_VESSELS: '1', TRUSTED_PROXY_COUNT: String(trustedProxyCount) };
    const server = await startServer({ env });
    const statuses = [];
    for (const value of forwardedForValues) {
      const response = await request(server.url)
        .get('/vessels/9123453')
        .set('X-Forwarded-For', value);
      statuses.push(response.status);
    }
    return statuses;
  }

  it('answers a JSON 429 with Retry-After over the limit', async () => {
    const server = await startServer({ env: { RATE_LIMIT_VESSELS: '1' } });
    await getVessel(server.url, '9123453');

    const { status, headers, body } = await getVessel(server.url, '9123453');

    expect({ status, body }).toEqual({
      status: 429,
      body: { error: expect.any(String), field: null },
    });
    expect(headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it.each([
    ['RATE_LIMIT_PUBLISH', (url) => putVessel(url, buildVessel())],
    ['RATE_LIMIT_RECOGNITION', postImage],
  ])('applies %s without blocking lookups', async (variable, sendRequest) => {
    const server = await startServer({ env: { [variable]: '1' } });
    await sendRequest(server.url);

    expect((await sendRequest(server.url)).status).toBe(429);
    expect((await getVessel(server.url, '9123453')).status).toBe(404);
  });

  it('admits a 60-page booklet without a pause by default', async () => {
    const uploads = Array.from({ length: 60 }, () => postImage(defaultServer.url));

    const statuses = (await Promise.all(uploads)).map(({ status }) => status);

    expect(statuses).toEqual(Array(60).fill(200));
  });

  it('counts each client separately behind a trusted proxy', async () => {
    expect(await getLookupStatuses(1, ['127.0.0.2', '127.0.0.3', '127.0.0.2'])).toEqual([
      404, 404, 429,
    ]);
  });

  it('ignores addresses that the client prepends behind a trusted proxy', async () => {
    expect(await getLookupStatuses(1, ['127.0.0.2', '127.0.0.9, 127.0.0.2'])).toEqual([404, 429]);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(await getLookupStatuses(0, ['127.0.0.2', '127.0.0.3'])).toEqual([404, 429]);
  });
});
