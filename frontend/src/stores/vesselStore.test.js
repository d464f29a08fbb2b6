import { beforeEach, expect, test } from 'vitest';
import { buildSurvey, buildVessel } from '../../../test/builders.js';
import { createMemoryStorage } from '../../../test/memoryStorage.js';
import { openStores } from '../../../test/openStores.js';

const localVessel = buildVessel();

let vessels;

beforeEach(async () => {
  ({ vessels } = await openStores(createMemoryStorage()));
  await vessels.saveRecord(localVessel);
});

test('does not let a fetched record overwrite a differing copy', async () => {
  await vessels.cacheShared(buildVessel({ lbp: 170, source: 'shared' }));
  expect(vessels.getRecord(localVessel.id)).toEqual(localVessel);
});

test('keeps two ships apart that were published with the same id', async () => {
  await vessels.cacheShared(buildVessel({ imo: '9123453', source: 'shared' }));
  expect(vessels.getState().summaries.map(({ imo }) => imo)).toEqual([localVessel.imo, '9123453']);
});

test('matches an imported survey to a vessel by IMO number', () => {
  expect(vessels.ensureVesselForSurvey(buildSurvey({ vesselId: 'other-device' }))).toBe(
    localVessel.id,
  );
});

test('creates an absent vessel once for two of her surveys', () => {
  const survey = buildSurvey({ vessel: buildVessel({ id: 'barge', imo: null }) });
  [survey, survey].forEach(vessels.ensureVesselForSurvey);
  expect(vessels.getState().summaries.map(({ id }) => id)).toEqual([localVessel.id, 'barge']);
});
