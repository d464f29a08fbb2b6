import { vesselSchema, getVesselContent } from '@quartermean/core';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createVesselApi } from '../../frontend/src/services/vesselApi.js';
import { buildRecognitionResult } from '../fakeRecogniser.js';
import { createFakeVesselApi } from '../fakeVesselApi.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startInProcessServer } from './inProcessServer.js';
import { createTestDatabase } from './testDatabase.js';
import { buildRows, buildVessel, createImo } from './vesselFixtures.js';
import { SERVER_TEST_TIMEOUTS } from './vitestSetup.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

const IMAGE = new Blob(['image'], { type: 'image/jpeg' });

function startFakeApi() {
  const api = createFakeVesselApi();
  return { api, setAvailable: api.setAvailable };
}

async function startRealApi() {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const server = await startInProcessServer({ databaseUrl: proxy.url });
  return {
    api: createVesselApi({ baseUrl: server.url }),
    setAvailable: (isAvailable) => (isAvailable ? proxy.restore() : proxy.disconnect()),
    async stop() {
      await server.stop();
      await proxy.stop();
      await database.drop();
    },
  };
}

describe.each([
  ['the fake', startFakeApi],
  ['the real client and server', startRealApi],
])('VesselApi contract: %s', (_name, startApi) => {
  let api;
  let setAvailable;

  beforeAll(async () => {
    const implementation = await startApi();
    ({ api, setAvailable } = implementation);
    return implementation.stop;
  });

  async function publishTwoRevisions() {
    const vessel = buildVessel();
    const first = await api.publishVessel(vessel);
    const changed = { ...vessel, name: 'Renamed', rows: buildRows(4, 4) };
    const second = await api.publishVessel(changed, { expectedRevision: 1 });
    return { imo: vessel.imo, first: first.vessel, second: second.vessel };
  }

  it('returns null for an unpublished vessel', async () => {
    expect(await api.findVessel('9123453')).toBeNull();
  });

  it('rejects an IMO number with a wrong check digit', async () => {
    await expect(api.findVessel('9123456')).rejects.toMatchObject({
      kind: 'rejected',
      field: 'imo',
    });
  });

  it('publishes a new vessel as shared revision 1', async () => {
    const vessel = buildVessel();

    expect(await api.publishVessel(vessel)).toEqual({
      status: 'published',
      vessel: {
        ...getVesselContent(vesselSchema.parse(vessel)),
        id: vessel.id,
        source: 'shared',
        revision: 1,
        publishedAt: expect.any(String),
        updatedAt: expect.any(String),
      },
    });
  });

  it('finds the newest revision', async () => {
    const { imo, second } = await publishTwoRevisions();

    expect(await api.findVessel(imo)).toEqual({ ...second, name: 'Renamed', revision: 2 });
  });

  it('reports a conflict with the stored record', async () => {
    const { vessel: stored } = await api.publishVessel(buildVessel());

    const result = await api.publishVessel({ ...stored, name: 'Other' });

    expect(result).toEqual({ status: 'conflict', vessel: stored });
  });

  it('reports a conflict when the expected revision is no longer current', async () => {
    const { first, second } = await publishTwoRevisions();

    const result = await api.publishVessel({ ...first, name: 'Late' }, { expectedRevision: 1 });

    expect(result).toEqual({ status: 'conflict', vessel: second });
  });

  it('treats a retried first publish as published', async () => {
    const vessel = buildVessel({ name: ' Untrimmed ' });
    const { vessel: stored } = await api.publishVessel(vessel);

    expect(await api.publishVessel(vessel)).toEqual({ status: 'published', vessel: stored });
  });

  it('treats a retried replacement as published', async () => {
    const { second } = await publishTwoRevisions();

    const result = await api.publishVessel(second, { expectedRevision: 1 });

    expect(result).toEqual({ status: 'published', vessel: second });
  });

  it('rejects an inconsistent table and names the cell', async () => {
    const vessel = buildVessel();
    vessel.rows[1].tpc = 0;

    await expect(api.publishVessel(vessel)).rejects.toMatchObject({
      kind: 'rejected',
      field: 'rows.1.tpc',
      message: 'rows.1.tpc: TPC must be positive',
    });
  });

  it('lists revisions newest first', async () => {
    const { imo, first, second } = await publishTwoRevisions();

    expect(await api.listRevisions(imo)).toEqual([
      {
        revision: 2,
        publishedAt: second.publishedAt,
        name: 'Renamed',
        rowCount: 4,
        minDraft: 2,
        maxDraft: 14,
      },
      {
        revision: 1,
        publishedAt: first.publishedAt,
        name: first.name,
        rowCount: 3,
        minDraft: 2,
        maxDraft: 10,
      },
    ]);
  });

  it('lists no revisions for an unpublished vessel', async () => {
    expect(await api.listRevisions(createImo())).toEqual([]);
  });

  it('returns an earlier revision unchanged', async () => {
    const { imo, first } = await publishTwoRevisions();

    expect(await api.getRevision(imo, 1)).toEqual(first);
  });

  it('rejects a revision that does not exist', async () => {
    const { imo } = await publishTwoRevisions();

    await expect(api.getRevision(imo, 3)).rejects.toMatchObject({
      kind: 'rejected',
      field: 'revision',
    });
  });

  it('publishes an earlier revision again as a new one', async () => {
    const { first } = await publishTwoRevisions();

    const { vessel } = await api.publishVessel(first, { expectedRevision: 2 });

    expect(vessel).toMatchObject({ ...getVesselContent(first), revision: 3 });
  });

  it('passes the health check', async () => {
    await expect(api.checkHealth()).resolves.toBeUndefined();
  });

  it('returns the recognised table', async () => {
    expect(await api.recogniseTable(IMAGE, { lbp: 180 })).toEqual(buildRecognitionResult());
  });

  it('reports upload progress as a fraction', async () => {
    const onUploadProgress = vi.fn();

    await api.recogniseTable(IMAGE, { onUploadProgress });

    expect(onUploadProgress).toHaveBeenLastCalledWith(1);
  });

  it.each([
    ['findVessel', '9123453'],
    ['recogniseTable', IMAGE],
  ])('cancels %s when its signal is aborted', async (method, argument) => {
    const result = api[method](argument, { signal: AbortSignal.abort() });

    await expect(result).rejects.toMatchObject({ name: 'VesselApiError', kind: 'cancelled' });
  });

  it.each([
    ['checkHealth', []],
    ['findVessel', ['9123453']],
    ['publishVessel', [buildVessel()]],
    ['listRevisions', ['9123453']],
    ['getRevision', ['9123453', 1]],
  ])('makes %s unavailable during an outage', async (method, args) => {
    setAvailable(false);
    onTestFinished(() => setAvailable(true));

    await expect(api[method](...args)).rejects.toMatchObject({
      name: 'VesselApiError',
      kind: 'unavailable',
    });
  });
});
