import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { afterAll, beforeEach } from 'vitest';

function connectToDatabase(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect({ host, port, noDelay: true });
}

function replaceAddress(databaseUrl, port) {
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return url.toString();
}

/** Starts a TCP proxy to PostgreSQL on loopback for one test file. An outage ends before the next test. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isAvailable = true;

  // The port stays bound during an outage, so that no other process can take it.
  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connectToDatabase(databaseUrl), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  /** Drops the open connections and refuses new ones. */
  function startOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  function endOutage() {
    isAvailable = true;
  }

  beforeEach(endOutage);
  afterAll(() => {
    proxy.close();
  });

  return { databaseUrl: replaceAddress(databaseUrl, proxy.address().port), startOutage, endOutage };
}
