import { once } from 'node:events';
import { createServer } from 'node:http';

/** Above the usual 60 s of load balancers, so that they close an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Resolves once `app` is listening. `close` lets the requests in progress finish. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen({ host, port }), 'listening');

  async function close() {
    // server.close() ends only the connections that are idle at the time of the call.
    const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(timer);
  }

  return { port: server.address().port, close };
}
