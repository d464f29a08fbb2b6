import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { DEMO_VESSELS } from './demoVessels.js';
import { selectPort } from './ports.js';
import { createDatabaseIfMissing, describeDatabaseError, getDatabaseUrl } from './postgres.js';
import { spawnExpo, spawnServer } from './processes.js';
import { seedDemoVessels } from './seed.js';
import { waitUntil } from './waitUntil.js';

const OPTIONS = { localhost: { type: 'boolean' }, clear: { type: 'boolean' } };

const runningChildren = new Set();
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  const exits = [...runningChildren].map((child) => once(child, 'exit'));
  for (const child of runningChildren) child.kill();
  await Promise.all(exits);
  process.exit(exitCode);
}

/** `onExit` is called only if the child exits by itself. */
function trackChild(child, onExit) {
  runningChildren.add(child);
  child.once('exit', (exitCode) => {
    runningChildren.delete(child);
    if (!isStopping) onExit(exitCode);
  });
}

/** Resolves to false, after printing the cause and the fix, if PostgreSQL cannot be used. */
async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
    return true;
  } catch (error) {
    console.error(`\n${describeDatabaseError(error, databaseUrl)}`);
    console.error('Until then the app runs offline, without the shared vessel database.\n');
    return false;
  }
}

async function seedWhenAvailable(serverUrl) {
  await waitUntil(async () => {
    const response = await fetch(`${serverUrl}/health`);
    return (await response.json()).database === 'ok';
  });
  await seedDemoVessels(serverUrl);
  const lines = DEMO_VESSELS.map(({ imo, name, lbp }) => `  IMO ${imo}  ${name} (LBP ${lbp} m)`);
  console.log(`Demo vessels on ${serverUrl}\n${lines.join('\n')}\n`);
}

async function startAll() {
  const { localhost: isLocalhostOnly, clear } = parseArgs({ options: OPTIONS }).values;
  const environment = process.env;
  const serverPort = await selectPort({ environment, variable: 'PORT', defaultPort: 4000 });
  const appPort = await selectPort({ environment, variable: 'APP_PORT', defaultPort: 8081 });
  const serverUrl = `http://localhost:${serverPort}`;
  const appUrl = `http://localhost:${appPort}`;
  // On a phone, the app replaces a loopback host name with the host that served its bundle.
  const apiUrl = environment.EXPO_PUBLIC_API_URL || serverUrl;

  const databaseUrl = getDatabaseUrl();
  const hasDatabase = await prepareDatabase(databaseUrl);

  const server = spawnServer({ port: serverPort, databaseUrl, isLocalhostOnly });
  trackChild(server, () => console.error('The server has exited. The app runs offline.'));
  const expo = spawnExpo({ port: appPort, apiUrl, isLocalhostOnly, shouldClearCache: clear });
  // On a terminal Expo reads Ctrl-C as a key and exits, and this process gets no signal.
  trackChild(expo, (exitCode) => stopAll(exitCode ?? 1));

  await waitUntil(async () => (await fetch(`${appUrl}/status`)).ok);
  console.log(`\nQuartermean is running. Ctrl-C stops it.\n  App  ${appUrl}\n  API  ${apiUrl}\n`);

  if (!hasDatabase) await waitUntil(() => createDatabaseIfMissing(databaseUrl).then(() => true));
  await seedWhenAvailable(serverUrl);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

try {
  await startAll();
} catch (error) {
  console.error(error.message);
  await stopAll(1);
}
