import { json } from 'node:stream/consumers';
import { startHttpServer } from './httpServer';

/** Records each request and answers with `response`, which a test may change. */
export async function startFakePushRelay(response: number | 'hang' = 200) {
  const relay = { url: '', response, requests: Array<{ path?: string; body: unknown }>() };
  relay.url = await startHttpServer(async (request, reply) => {
    relay.requests.push({ path: request.url, body: await json(request) });
    if (relay.response !== 'hang') {
      reply.writeHead(relay.response).end();
    }
  });
  return relay;
}
