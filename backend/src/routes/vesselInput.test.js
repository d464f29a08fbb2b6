import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { fetchJson, getVessel, putRawBody, putVessel } from '../../../test/server/httpClient.js';
import { buildTanks, buildVessel } from '../../../test/server/vesselFixtures.js';
import { SERVER_TEST_TIMEOUTS, setUpSuiteServer } from '../../../test/server/vitestSetup.js';
import { MAX_VESSEL_BYTES } from '../limits.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

const VESSEL = buildVessel({
  marks2: { fwdDist: 1, midDist: 0, aftDist: -1 },
  marks2FromDraft: 8,
  breadth: 30,
  tanks: buildTanks({ tankCount: 1, soundingCount: 2, trimCount: 2 }),
});

const NESTING_DEPTH = 50_000;
const NESTED_ARRAYS = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const NESTED_OBJECTS = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;

const MALFORMED_VALUES = [
  ...['null', 'true', '""', '"12"', '[]', '[null]', '{}', '{"length":2}', '{"__proto__":{"a":1}}'],
  ...['"a\\u0000b"', '"\\ud800"', JSON.stringify('x'.repeat(10_000))],
  ...['1e999', '-1e999', '1e308', '5e-324', '-0', '-1', '2147483648', '9'.repeat(400)],
  NESTED_ARRAYS,
  NESTED_OBJECTS,
];

const server = setUpSuiteServer({ env: { RATE_LIMIT_PUBLISH: '3000' } });

function putBody(body, headers) {
  return putRawBody(`${server.url}/vessels/${VESSEL.imo}?replace=true`, body, headers);
}

/** Returns the dotted path of every value in `value`, containers included. */
function listFields(value, prefix = '') {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    `${prefix}${key}`,
    ...listFields(child, `${prefix}${key}.`),
  ]);
}

/** Serialises VESSEL with the JSON text `valueJson` at `field`. */
function buildBodyWith(field, valueJson) {
  const vessel = structuredClone(VESSEL);
  const keys = field.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], vessel);
  parent[keys.at(-1)] = 'PLACEHOLDER';
  return JSON.stringify(vessel).replace('"PLACEHOLDER"', () => valueJson);
}

describe('a malformed field', () => {
  it.each([
    ['a string for a number', 'lbp', '"180"'],
    ['a NUL character', 'name', '"a\\u0000b"'],
    ['an unpaired surrogate', 'tanks.0.name', '"\\ud800"'],
    ['an infinite number', 'rows.2.mtc', '1e999'],
    ['a huge number', 'rows.2.displacement', '1e308'],
    ['a negative volume', 'tanks.0.calibration.volumes.1.0', '-1'],
    ['deep nesting', 'marks', NESTED_ARRAYS],
    ['an IMO number that differs from the path', 'imo', '"9123453"'],
    ['no IMO number', 'imo', 'null'],
  ])('gets a 400 for %s in %s', async (_description, field, valueJson) => {
    const { status, body } = await putBody(buildBodyWith(field, valueJson));

    expect({ status, body }).toEqual({
      status: 400,
      body: { error: expect.stringContaining(`${field}: `), field },
    });
  });

  it('never gets a 5xx', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...listFields(VESSEL)),
      fc.oneof(
        { arbitrary: fc.constantFrom(...MALFORMED_VALUES), weight: 3 },
        fc.json({ stringUnit: 'binary' }),
      ),
      async (field, valueJson) => {
        expect((await putBody(buildBodyWith(field, valueJson))).status).toBeOneOf([200, 201, 400]);
      },
    );

    await fc.assert(property, { seed: 6, numRuns: 600 });
  });

  it('leaves nothing stored', async () => {
    const vessel = buildVessel({ lbp: 0 });

    await putVessel(server.url, vessel);

    expect((await getVessel(server.url, vessel.imo)).status).toBe(404);
  });
});

describe('a malformed body', () => {
  const vesselJson = JSON.stringify(VESSEL);
  const oversizedJson = vesselJson.padEnd(MAX_VESSEL_BYTES + 1);
  const gzip = { 'Content-Encoding': 'gzip' };

  it.each([
    ['no content', 400, ''],
    ['truncated JSON', 400, vesselJson.slice(0, -1)],
    ['null', 400, 'null'],
    ['nested arrays', 400, NESTED_ARRAYS],
    ['binary data', 400, Buffer.from([0xff, 0x00, 0xfe])],
    ['corrupt gzip', 400, vesselJson, gzip],
    ['an oversized body', 413, oversizedJson],
    ['a body that is oversized once inflated', 413, gzipSync(oversizedJson), gzip],
    ['another media type', 415, vesselJson, { 'Content-Type': 'text/plain' }],
    ['an unknown charset', 415, vesselJson, { 'Content-Type': 'application/json; charset=x' }],
  ])('with %s gets a JSON %i', async (_description, expectedStatus, requestBody, headers = {}) => {
    const { status, body } = await putBody(requestBody, headers);

    expect(status).toBe(expectedStatus);
    expect(Object.keys(body)).toEqual(['error', 'field']);
  });

  it('gets a 413 if its numbers exceed the limit once written in full', async () => {
    const tanks = buildTanks({ tankCount: 10, soundingCount: 5000, trimCount: 25 });
    tanks[0].calibration.volumes.forEach((row) => row.fill(100_000));
    const body = JSON.stringify({ ...VESSEL, tanks }).replaceAll(',100000', ',1e5');

    expect(await putBody(body)).toMatchObject({
      status: 413,
      body: { error: 'The vessel exceeds the limit of 8 MB' },
    });
  });
});

describe('a malformed URL', () => {
  it.each([
    ['/vessels/9123456', 'imo'],
    ['/vessels/912345%00', 'imo'],
    ['/vessels/%E0', null],
    ['/vessels/9123453/revisions/0', 'revision'],
    ['/vessels/9123453/revisions/99999999999', 'revision'],
  ])('gets a 400 for the path %s', async (path, field) => {
    expect(await fetchJson(server.url + path)).toMatchObject({ status: 400, body: { field } });
  });

  it.each([
    ['?replace=maybe', 'replace'],
    ['?replace=true&replace=true', 'replace'],
    ['?replace=true&expectedRevision=', 'expectedRevision'],
    ['?replace=true&expectedRevision=1.5', 'expectedRevision'],
  ])('gets a 400 for the query %s', async (query, field) => {
    expect(await putVessel(server.url, VESSEL, query)).toMatchObject({
      status: 400,
      body: { field },
    });
  });
});
