import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { LOOPBACK_HOST } from '../ports';

const PREVIEW_ROOT = path.join(__dirname, '../preview');
const OUTPUT_DIRECTORY = path.join(PREVIEW_ROOT, 'build');

/** Playwright's global setup: bundles and serves the preview, and passes its address on in PREVIEW_URL. */
export default async function servePreview(): Promise<() => Promise<void>> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: PREVIEW_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: LOOPBACK_HOST, port: 0 });
  return () => server.close();
}
