import { getVesselContent } from '@quartermean/core';
import { expect, it, vi } from 'vitest';
import { getVessel, putVessel } from '../test/server/httpClient.js';
import { startInProcessServer } from '../test/server/inProcessServer.js';
import {
  SERVER_TEST_TIMEOUTS,
  createDatabaseForTest,
  stopAfterTest,
} from '../test/server/vitestSetup.js';
import { DEMO_VESSELS } from './demoVessels.js';
import { seedDemoVessels } from './seed.js';

vi.setConfig(SERVER_TEST_TIMEOUTS);

async function startSeededServer() {
  const databaseUrl = await createDatabaseForTest();
  const { url } = await stopAfterTest(startInProcessServer({ databaseUrl }));
  await seedDemoVessels(url);
  return url;
}

it('publishes the demo vessels', async () => {
  const url = await startSeededServer();

  const responses = await Promise.all(DEMO_VESSELS.map(({ imo }) => getVessel(url, imo)));

  expect(responses.map(({ body }) => getVesselContent(body))).toEqual(
    DEMO_VESSELS.map(getVesselContent),
  );
});

it('leaves IMO 9123453 unpublished', async () => {
  expect((await getVessel(await startSeededServer(), '9123453')).status).toBe(404);
});

it('keeps a record that was replaced since the last seeding', async () => {
  const url = await startSeededServer();
  const { body: edited } = await putVessel(
    url,
    { ...DEMO_VESSELS[0], name: 'Edited' },
    '?replace=true',
  );

  await seedDemoVessels(url);

  expect((await getVessel(url, edited.imo)).body).toMatchObject({ name: 'Edited', revision: 2 });
});
