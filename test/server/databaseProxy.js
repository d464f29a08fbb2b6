import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * A loopback TCP proxy to the database, to simulate outages without stopping PostgreSQL.
 * `disconnect` resets every connection, current and new. `stall` keeps them open but discards
 * their data, as a network partition does. `restore` forwards new connections again.
 */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let mode = 'forward';

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    return socket;
  }

  function forwardConnection(client) {
    const upstream = trackSocket(connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname));
    client.pipe(upstream).pipe(client);
    client.on('close', () => upstream.destroy());
    upstream.on('close', () => client.destroy());
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'forward') forwardConnection(client);
    else if (mode === 'stall') client.resume();
    else client.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    mode = 'disconnect';
    for (const socket of sockets) socket.destroy();
  }

  function stall() {
    mode = 'stall';
    for (const socket of sockets) socket.unpipe().resume();
  }

  function restore() {
    mode = 'forward';
  }

  async function stop() {
    disconnect();
    await once(server.close(), 'close');
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, disconnect, stall, restore, stop };
}
