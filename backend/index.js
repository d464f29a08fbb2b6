import pino from 'pino';
import { createApp } from './src/app.js';
import { openDatabase } from './src/database.js';
import { startHttpServer } from './src/httpServer.js';
import { createRecogniser } from './src/recognition/index.js';
import { readSettings } from './src/settings.js';

/** Longer than the app's 15 s request timeout, so no client is still waiting when it expires. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = pino();

function exitWithError(message) {
  logger.fatal(message);
  process.exit(1);
}

async function startServer() {
  const settings = readSettings(process.env);
  logger.level = settings.logLevel;

  const recogniser = createRecogniser({ ...settings.recognition, logger });
  const database = await openDatabase({ url: settings.databaseUrl, logger });
  const app = createApp({ settings, database, recogniser, logger });
  const httpServer = await startHttpServer(app, settings);

  let isStopping = false;
  async function stopServer(signal) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Server stopping');
    setTimeout(() => exitWithError('Shutdown timed out'), SHUTDOWN_TIMEOUT_MS);
    await httpServer.close();
    await Promise.all([recogniser.close(), database.close()]);
    process.exit(0);
  }
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);

  logger.info({ port: httpServer.port }, 'Server listening');
}

try {
  await startServer();
} catch (error) {
  exitWithError(`Server failed to start: ${error.message}`);
}
