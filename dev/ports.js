import { once } from 'node:events';
import { createServer } from 'node:net';

const MAX_PORT = 65_535;

/** macOS lets the wildcard address (undefined) be bound while loopback is taken on that port. */
const PROBE_HOSTS = [undefined, '127.0.0.1'];

async function isPortFree(port) {
  for (const host of PROBE_HOSTS) {
    const server = createServer();
    try {
      await once(server.listen({ host, port }), 'listening');
    } catch (error) {
      if (error.code === 'EADDRINUSE') return false;
      throw error;
    }
    await once(server.close(), 'close');
  }
  return true;
}

/**
 * Returns the port in `environment[variable]`, which must be free. If the variable is unset,
 * returns the first free port from `defaultPort` upward.
 */
export async function selectPort({ environment, variable, defaultPort }) {
  if (!environment[variable]) {
    let port = defaultPort;
    while (!(await isPortFree(port))) port += 1;
    if (port !== defaultPort) console.log(`Port ${defaultPort} is in use; using ${port}.`);
    return port;
  }

  const port = Number(environment[variable]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${variable} must be an integer from 1 to ${MAX_PORT}.`);
  }
  if (!(await isPortFree(port))) {
    throw new Error(`Port ${port} is in use. Stop the program on it, or change ${variable}.`);
  }
  return port;
}
