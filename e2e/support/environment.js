import { once } from 'node:events';
import express from 'express';
import { exportApp } from '../../test/exportApp.js';
import { findChromium } from '../../test/server/chromium.js';
import { startServerProcess } from '../../test/server/serverProcess.js';
import { createTestDatabase } from '../../test/server/testDatabase.js';

const API_PORT = Number(process.env.E2E_PORT ?? 4310);
const APP_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}

/** Serves the production web build and the real server on a new database. Returns the stop function. */
export async function startEnvironment() {
  const root =
    process.env.E2E_WEB_ROOT ??
    exportApp({ name: 'e2e', apiUrl: API_URL, args: ['--platform', 'web'] });
  const webServer = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(APP_PORT, '127.0.0.1');
  await once(webServer, 'listening');

  const database = await createTestDatabase();
  const apiServer = await startServerProcess({
    databaseUrl: database.url,
    port: API_PORT,
    env: { CORS_ORIGINS: APP_URL },
  });

  return async function stopEnvironment() {
    webServer.close();
    await apiServer.stop();
    await database.drop();
  };
}
