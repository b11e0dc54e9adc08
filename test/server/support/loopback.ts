import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';

async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Serves `listener` until the current test ends. Resolves to its origin. */
export async function serveOnLoopback(listener: RequestListener): Promise<string> {
  const server = createHttpServer(listener);
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

/** A TCP proxy in front of PostgreSQL, so that a test can cut connections and leave it running. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  let isConnected = true;

  const server = createServer((client) => {
    if (!isConnected) return client.destroy();
    const upstream = connect(target);
    client.on('error', () => upstream.destroy()).pipe(upstream);
    upstream.on('error', () => client.destroy()).pipe(client);
    sockets.push(client, upstream);
  });
  onTestFinished(() => void server.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** Destroys every connection and refuses new ones. */
    disconnect() {
      isConnected = false;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    reconnect() {
      isConnected = true;
    },
  };
}
