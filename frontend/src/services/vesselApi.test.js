import { text } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { startLoopbackServer } from '../../../test/server/inProcessServer.js';
import { buildVessel } from '../../../test/server/vesselFixtures.js';
import { SERVER_TEST_TIMEOUTS, stopAfterTest } from '../../../test/server/vitestSetup.js';
import { createVesselApi } from './vesselApi.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

const VESSEL = buildVessel({ revision: 1 });
const IMAGE = new Blob(['image']);
const ROW = { draft: 5, displacement: 10000, tpc: 20.1, lcf: -1.2, mtc: 150.3 };
const LOGIN_PAGE = '<html><body>Port Wi-Fi: please sign in</body></html>';
const UNAVAILABLE = { name: 'VesselApiError', kind: 'unavailable' };

const CALLS = [
  ['findVessel', [VESSEL.imo]],
  ['publishVessel', [VESSEL]],
  ['listRevisions', [VESSEL.imo]],
  ['getRevision', [VESSEL.imo, 1]],
  ['checkHealth', []],
  ['recogniseTable', [IMAGE]],
];

async function createApiWithHandler(handler, options) {
  const { url } = await stopAfterTest(startLoopbackServer(handler));
  return createVesselApi({ baseUrl: url, ...options });
}

function createApiWithResponse(status, body) {
  return createApiWithHandler((_request, response) => {
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

describe.each(CALLS)('%s', (method, args) => {
  it.each([
    ['a login page', 200, LOGIN_PAGE],
    ['a login page', 404, LOGIN_PAGE],
    ['a login page', 409, LOGIN_PAGE],
    ["a gateway's JSON", 403, { error: 'Forbidden' }],
    ["a gateway's JSON", 404, { error: 'Not found' }],
    ['an unknown route', 404, { error: 'No such route', field: null }],
    ['a rate limit', 429, { error: 'Too many requests', field: null }],
    ['a server error', 500, { error: 'Internal server error', field: null }],
    ['an empty body', 200, ''],
    ['truncated JSON', 200, JSON.stringify(VESSEL).slice(0, -20)],
    ['rows of the wrong type', 200, { ...VESSEL, rows: ['5.0', '6.0'] }],
  ])('is unavailable for %s with status %i', async (_description, status, body) => {
    const api = await createApiWithResponse(status, body);

    await expect(api[method](...args)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('is unavailable when the connection is reset', async () => {
    const api = await createApiWithHandler((request) => request.socket.destroy());

    await expect(api[method](...args)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('is unavailable without a request when baseUrl is null', async () => {
    const result = createVesselApi({ baseUrl: null })[method](...args);

    await expect(result).rejects.toMatchObject({
      ...UNAVAILABLE,
      message: 'No server address is set',
    });
  });
});

it('is unavailable when the request times out', async () => {
  const api = await createApiWithHandler(() => {}, { timeoutMs: 200 });

  await expect(api.findVessel(VESSEL.imo)).rejects.toMatchObject(UNAVAILABLE);
});

it('cancels a request in progress', async () => {
  const controller = new AbortController();
  const api = await createApiWithHandler(() => controller.abort());

  const result = api.findVessel(VESSEL.imo, { signal: controller.signal });

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});

it.each([
  ['another IMO number', { imo: '9123453' }],
  ['an inconsistent table', { rows: [ROW, ROW] }],
])('does not accept a vessel with %s', async (_description, changes) => {
  const api = await createApiWithResponse(200, { ...VESSEL, ...changes });

  await expect(api.findVessel(VESSEL.imo)).rejects.toMatchObject(UNAVAILABLE);
});

it('does not accept a revision other than the one requested', async () => {
  const api = await createApiWithResponse(200, VESSEL);

  await expect(api.getRevision(VESSEL.imo, 2)).rejects.toMatchObject(UNAVAILABLE);
});

it('applies defaults to a recognition response that has only rows', async () => {
  const api = await createApiWithResponse(200, { rows: [ROW] });

  expect(await api.recogniseTable(IMAGE)).toEqual({
    rows: [{ ...ROW, lcfAsPrinted: -1.2, doubtful: [], box: null }],
    lcfPrinted: null,
    columns: [],
    columnChoice: null,
    notices: [],
    image: { rotation: 0 },
  });
});

it('sends lbp and columnChoice as multipart fields', async () => {
  const columnChoice = { draft: 0, displacement: 2, tpc: 3, lcf: 5, mtc: 4 };
  let requestBody;
  const api = await createApiWithHandler(async (request, response) => {
    requestBody = await text(request);
    response.end(JSON.stringify({ rows: [] }));
  });

  await api.recogniseTable(IMAGE, { lbp: 123.175, columnChoice });

  expect(requestBody).toContain('name="lbp"\r\n\r\n123.175\r\n');
  expect(requestBody).toContain(`name="columnChoice"\r\n\r\n${JSON.stringify(columnChoice)}\r\n`);
});
