import { beforeEach, describe, expect, test } from 'vitest';
import { DEMO_VESSELS } from '../../../dev/demoVessels.js';
import { SIGNATURE, buildCompleteSurvey } from '../../../test/builders.js';
import { createMemoryStorage } from '../../../test/memoryStorage.js';
import { openStores } from '../../../test/openStores.js';
import { updateRow } from '../lib/tableEdits.js';
import { convertVesselToForm } from '../lib/vesselForm.js';

const vessel = { ...DEMO_VESSELS[2], tanks: DEMO_VESSELS[1].tanks };
const survey = buildCompleteSurvey({
  id: 'a',
  vessel,
  logo: { pngBase64: 'A'.repeat(40_000) },
  signatures: { vessel: SIGNATURE, surveyor: null },
});
const SURVEY_KEY = 'quartermean:record:survey:a';

const isBlobKey = (key) => key.includes(':blob:');
const listBlobKeys = () => [...storage.values.keys()].filter(isBlobKey);
const reloadSurvey = async (id = 'a') => (await openStores(storage)).surveys.loadRecord(id);

let storage;
let stores;

beforeEach(async () => {
  storage = createMemoryStorage();
  stores = await openStores(storage);
  await stores.surveys.saveRecord(survey);
  storage.writtenBytes = 0;
});

test('reloads a survey whole', async () => {
  expect(await reloadSurvey()).toEqual(survey);
});

test('lists surveys without reading a blob', async () => {
  await openStores(storage);
  expect(storage.readKeys.filter(isBlobKey)).toEqual([]);
});

test('writes under 10 KB for a keystroke', async () => {
  await stores.surveys.updateContent('a', { port: 'S' });
  expect(storage.writtenBytes).toBeLessThan(10_000);
});

test('keeps the last of several edits that were not awaited', async () => {
  await Promise.all(['S', 'Sa', 'San'].map((port) => stores.surveys.updateContent('a', { port })));
  expect((await reloadSurvey()).port).toBe('San');
});

test('stores the table of a second survey of the ship only once', async () => {
  const blobKeys = listBlobKeys();
  await stores.surveys.startSurvey(vessel);
  expect(listBlobKeys()).toEqual(blobKeys);
});

test('keeps a table that a survey uses when its vessel is deleted', async () => {
  await stores.vessels.saveRecord(vessel);
  await stores.vessels.removeRecord(vessel.id);
  expect(await reloadSurvey()).toEqual(survey);
});

test('removes every blob with the last record', async () => {
  await stores.surveys.removeRecord('a');
  expect(storage.values.size).toBe(0);
});

describe('a vessel form', () => {
  const form = convertVesselToForm(vessel);
  const editCell = (tpc) => ({
    ...form,
    rows: updateRow(form.rows, 700, { tpc, isLcfUnconfirmed: true }),
  });

  beforeEach(async () => {
    await stores.vesselForms.saveRecord(form);
    storage.writtenBytes = 0;
  });

  test('reloads with an incomplete row', async () => {
    await stores.vesselForms.saveRecord(editCell(null));
    expect(await (await openStores(storage)).vesselForms.loadRecord(form.id)).toEqual(
      editCell(null),
    );
  });

  test('writes under 10 KB for a cell edit', async () => {
    await stores.vesselForms.saveRecord(editCell(1));
    expect(storage.writtenBytes).toBeLessThan(10_000);
  });

  test('does not accumulate superseded chunks', async () => {
    const blobCount = listBlobKeys().length;
    for (let tpc = 1; tpc <= 300; tpc += 1) await stores.vesselForms.saveRecord(editCell(tpc));
    expect(listBlobKeys().length).toBeLessThanOrEqual(blobCount + 50);
  });
});

describe('a failed write', () => {
  const changes = { vesselSnapshot: DEMO_VESSELS[0] };

  test.each([
    ['a blob', isBlobKey],
    ['the record', (key) => key === SURVEY_KEY],
  ])('of %s leaves the previous survey whole', async (_, failWrite) => {
    storage.failWrite = failWrite;
    await stores.surveys.updateContent('a', changes);
    expect(await reloadSurvey()).toEqual(survey);
  });

  test('stays reported after another record is written', async () => {
    storage.failWrite = (key) => key === SURVEY_KEY;
    await stores.surveys.updateContent('a', changes);
    await stores.vessels.saveRecord(vessel);
    expect(stores.writeQueue.getState().error.message).toMatch(/full/);
  });

  test('keeps the previous blobs although the store reads back the unwritten value', async () => {
    const { getItem, setItem } = storage;
    const cache = new Map();
    storage.getItem = async (key) => cache.get(key) ?? getItem(key);
    storage.setItem = (key, text) => {
      cache.set(key, text);
      return setItem(key, text);
    };
    storage.failWrite = (key) => key === SURVEY_KEY;
    await stores.surveys.updateContent('a', changes);
    await stores.writeQueue.retryWrites();

    cache.clear();
    expect(await reloadSurvey()).toEqual(survey);
  });

  test('is completed by a retry', async () => {
    storage.failWrite = (key) => key === SURVEY_KEY;
    await stores.surveys.updateContent('a', changes);
    storage.failWrite = () => false;
    await stores.writeQueue.retryWrites();
    expect((await reloadSurvey()).vesselSnapshot).toEqual(DEMO_VESSELS[0]);
    expect(stores.writeQueue.getState().error).toBeNull();
  });
});

describe.each([
  ['is truncated', (text) => text.slice(0, -3)],
  ['has a newer version', (text) => text.replace('"version":1', '"version":2')],
])('a record that %s', (_, corruptText) => {
  beforeEach(async () => {
    storage.values.set(SURVEY_KEY, corruptText(storage.values.get(SURVEY_KEY)));
    stores = await openStores(storage);
  });

  test('is reported', () => {
    expect(stores.surveys.getState()).toMatchObject({ summaries: [], damagedIds: ['a'] });
  });

  test('is kept with its blobs through a cleanup', async () => {
    const entries = [...storage.values];
    await stores.writeQueue.retryWrites();
    expect([...storage.values]).toEqual(entries);
  });

  test('is not overwritten by an import with its id', async () => {
    expect((await stores.surveys.importSurvey(survey, { shouldReplace: false })).id).not.toBe('a');
  });
});

test('refuses a survey whose table has a changed digit', async () => {
  const tableKey = JSON.parse(storage.values.get(SURVEY_KEY)).data.vesselSnapshot.rows;
  storage.values.set(tableKey, storage.values.get(tableKey).replace('58.07', '58.08'));
  expect(await reloadSurvey()).toBeNull();
});
