import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../ports';

export async function assertPortAvailable(port: number): Promise<void> {
  // macOS lets a loopback listener and a wildcard listener share a port, so both addresses are tried.
  for (const host of [LOOPBACK_HOST, undefined]) {
    const server = createServer().listen({ host, port });
    await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot listen on port ${port} (${cause.code}). Stop the process that uses it, such as another "npm run dev".`,
        { cause },
      );
    });
    await once(server.close(), 'close');
  }
}
