import { expect, it } from 'vitest';
import { startLoopbackServer } from '../test/server/inProcessServer.js';
import { stopAfterTest } from '../test/server/vitestSetup.js';
import { selectPort } from './ports.js';

async function occupyPort() {
  return (await stopAfterTest(startLoopbackServer(() => {}))).port;
}

it('selects a later port when the default is busy', async () => {
  const defaultPort = await occupyPort();

  expect(await selectPort({ environment: {}, variable: 'PORT', defaultPort })).toBeGreaterThan(
    defaultPort,
  );
});

it('rejects a busy port that was set explicitly', async () => {
  const port = await occupyPort();

  const result = selectPort({ environment: { PORT: String(port) }, variable: 'PORT' });

  await expect(result).rejects.toThrow(`Port ${port} is in use`);
});

it('rejects a value that is not a port number', async () => {
  const result = selectPort({ environment: { APP_PORT: 'web' }, variable: 'APP_PORT' });

  await expect(result).rejects.toThrow('APP_PORT must be an integer');
});
