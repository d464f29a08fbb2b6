import pino from 'pino';
import { createApp } from '../../backend/src/app.js';
import { openDatabase } from '../../backend/src/database.js';
import { startHttpServer } from '../../backend/src/httpServer.js';
import { readSettings } from '../../backend/src/settings.js';
import { createFakeRecogniser } from '../fakeRecogniser.js';

/** Serves the request handler `listener` on a free loopback port. */
export async function startLoopbackServer(listener) {
  const { port, close } = await startHttpServer(listener, { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}`, port, stop: close };
}

/** Runs the real app and database in this process, with a fake recogniser by default. */
export async function startInProcessServer({
  databaseUrl,
  env = {},
  recogniser = createFakeRecogniser(),
}) {
  let output = '';
  const logger = pino({ level: 'debug' }, { write: (line) => (output += line) });
  const settings = readSettings({ ...env, DATABASE_URL: databaseUrl });
  const database = await openDatabase({ url: databaseUrl, logger });
  const server = await startLoopbackServer(createApp({ settings, database, recogniser, logger }));

  async function stop() {
    await server.stop();
    await database.close();
  }

  return { url: server.url, stop, getOutput: () => output };
}
