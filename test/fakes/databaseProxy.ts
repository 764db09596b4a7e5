import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './httpServer';

/** A TCP proxy in front of PostgreSQL, for simulating an outage. It closes with the current test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isAccepting = true;

  const server = createServer((client) => {
    if (!isAccepting) {
      client.destroy();
      return;
    }
    clients.add(client);
    pipeline(client, connect(Number(port || 5432), hostname), client, () => clients.delete(client));
  });

  function startOutage(): void {
    isAccepting = false;
    clients.forEach((client) => client.destroy());
  }

  function endOutage(): void {
    isAccepting = true;
  }

  onTestFinished(() => {
    startOutage();
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  return { url: proxyUrl.href, startOutage, endOutage };
}
