import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { assertPortAvailable } from '../../../dev/launcher/assertPortAvailable';

test('names a port that is in use', async () => {
  const app = fastify();
  onTestFinished(() => app.close());
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));

  await expect(assertPortAvailable(Number(port))).rejects.toThrow(
    `Cannot listen on port ${port} (EADDRINUSE)`,
  );
});
