import { LIMITS } from '@quartermean/core';
import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { getRevisionNumbers, getVessel, putVessel } from '../../../test/server/httpClient.js';
import { buildRows, buildTanks, buildVessel } from '../../../test/server/vesselFixtures.js';
import { SERVER_TEST_TIMEOUTS, setUpSuiteServer } from '../../../test/server/vitestSetup.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

const server = setUpSuiteServer();

async function publishNewVessel(overrides) {
  return (await putVessel(server.url, buildVessel(overrides))).body;
}

describe('PUT /vessels/:imo', () => {
  it('answers 201 to a first publish', async () => {
    expect((await putVessel(server.url, buildVessel())).status).toBe(201);
  });

  it('sets the source, the revision and the dates itself', async () => {
    const clientDate = '1999-01-01T00:00:00.000Z';

    const stored = await publishNewVessel({
      revision: 7,
      publishedAt: clientDate,
      updatedAt: clientDate,
    });

    expect(stored).toMatchObject({ source: 'shared', revision: 1, updatedAt: stored.publishedAt });
    expect(Date.parse(stored.publishedAt)).toBeGreaterThan(Date.parse(clientDate));
  });

  it('generates an id if none is sent', async () => {
    expect((await publishNewVessel({ id: undefined })).id).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('keeps the stored id if a replacement has none', async () => {
    const stored = await publishNewVessel();

    const { body } = await putVessel(
      server.url,
      { ...stored, id: null, lbp: 181 },
      '?replace=true',
    );

    expect(body).toMatchObject({ id: stored.id, revision: 2 });
  });

  it('discards unknown fields', async () => {
    const stored = await publishNewVessel({ surveyor: 'Surveyor name' });

    expect(stored.revision).toBe(1);
    expect(stored).not.toHaveProperty('surveyor');
  });

  it.each([
    ['different', { name: 'Other' }],
    ['identical', {}],
  ])('answers 409 with the stored record to %s data', async (_description, changes) => {
    const stored = await publishNewVessel();

    const { status, body } = await putVessel(server.url, { ...stored, ...changes });

    expect({ status, body }).toEqual({ status: 409, body: stored });
  });

  it('replaces the record with replace=true', async () => {
    const stored = await publishNewVessel();

    const { status } = await putVessel(server.url, { ...stored, name: 'Other' }, '?replace=true');

    expect(status).toBe(200);
    expect((await getVessel(server.url, stored.imo)).body).toMatchObject({
      name: 'Other',
      revision: 2,
    });
  });

  it('keeps the record with replace=false', async () => {
    const stored = await publishNewVessel();

    const { status } = await putVessel(server.url, { ...stored, name: 'Other' }, '?replace=false');

    expect(status).toBe(409);
  });

  it('creates an absent record with replace=true', async () => {
    expect((await putVessel(server.url, buildVessel(), '?replace=true')).status).toBe(201);
  });

  it('adds no revision for identical data in another key order', async () => {
    const stored = await publishNewVessel();
    const marks = Object.fromEntries(Object.entries(stored.marks).reverse());

    const { status } = await putVessel(server.url, { ...stored, marks }, '?replace=true');

    expect(status).toBe(200);
    expect(await getRevisionNumbers(server.url, stored.imo)).toEqual([1]);
  });

  it.each(["O'Brien $1 :name ? \\u0000", '"); DROP TABLE vessel_revisions; --', '長江 Ψ 🚢'])(
    'stores the name %s as text',
    async (name) => {
      const { imo } = await publishNewVessel({ name });

      expect((await getVessel(server.url, imo)).body.name).toBe(name);
    },
  );

  it('stores numbers at full precision', async () => {
    const lbp = 180 + 1 / 3;
    const { imo } = await publishNewVessel({ lbp });

    expect((await getVessel(server.url, imo)).body.lbp).toBe(lbp);
  });

  it('admits 5,000 rows with 30 full tank tables', async () => {
    const rows = buildRows(LIMITS.tableRows, 0.005);
    const tanks = buildTanks({ tankCount: 30, soundingCount: 2000, trimCount: 12 });
    const { imo } = await publishNewVessel({ rows, tanks });

    const { body } = await getVessel(server.url, imo);

    expect(body.rows).toEqual(rows);
    expect(body.tanks.at(-1)).toEqual(tanks.at(-1));
  });
});

describe('GET /vessels/:imo', () => {
  it('answers 404 naming the imo field for an unpublished vessel', async () => {
    expect(await getVessel(server.url, '9123453')).toMatchObject({
      status: 404,
      body: { field: 'imo' },
    });
  });

  it.each(['gzip', 'br'])('compresses with %s', async (encoding) => {
    const { imo } = await publishNewVessel({ rows: buildRows(300) });

    const response = await request(server.url)
      .get(`/vessels/${imo}`)
      .set('Accept-Encoding', encoding);

    expect(response.headers['content-encoding']).toBe(encoding);
  });

  it('tells caches to revalidate', async () => {
    const { imo } = await publishNewVessel();

    expect((await getVessel(server.url, imo)).headers.get('Cache-Control')).toBe('no-cache');
  });

  it('answers 304 while the ETag is current', async () => {
    const { imo } = await publishNewVessel();
    const etag = (await getVessel(server.url, imo)).headers.get('ETag');

    const response = await request(server.url).get(`/vessels/${imo}`).set('If-None-Match', etag);

    expect(response.status).toBe(304);
  });

  it('sends the new record once the ETag is outdated', async () => {
    const stored = await publishNewVessel();
    const etag = (await getVessel(server.url, stored.imo)).headers.get('ETag');
    await putVessel(server.url, { ...stored, lbp: 181 }, '?replace=true');

    const response = await request(server.url)
      .get(`/vessels/${stored.imo}`)
      .set('If-None-Match', etag);

    expect(response.body.lbp).toBe(181);
  });
});

it('has no route that deletes a vessel', async () => {
  const { imo } = await publishNewVessel();

  await request(server.url).delete(`/vessels/${imo}`).expect(404);

  expect((await getVessel(server.url, imo)).status).toBe(200);
});
