import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

function connectToDatabase(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/') ? net.connect(`${host}/.s.PGSQL.${port}`) : net.connect(port, host);
}

/** Starts a TCP proxy in front of `database`, which can simulate an outage, until the test ends. */
export async function startDatabaseProxy(database) {
  const sockets = new Set();
  let isAvailable = true;

  const server = net.createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connectToDatabase(database.url), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Drops all connections, and every new one until `restore` is called. */
  function interruptConnections() {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  /** Like `interrupt`, but the existing connections stay open and never get an answer. */
  function stallConnections() {
    isAvailable = false;
    sockets.forEach((socket) => socket.unpipe());
  }

  onTestFinished(() => {
    interruptConnections();
    server.close();
  });

  const url = new URL(database.url);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    interrupt: interruptConnections,
    stall: stallConnections,
    restore: () => (isAvailable = true),
  };
}
