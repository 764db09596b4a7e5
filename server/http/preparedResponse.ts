import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A JSON response that is serialized, compressed and hashed once, then sent to any number of clients. */
export interface PreparedResponse {
  body: Buffer;
  gzipBody: Buffer;
  contentHash: string;
}

export function calculateContentHash(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 20);
}

export function prepareJsonResponse(value: unknown): PreparedResponse {
  const body = Buffer.from(JSON.stringify(value));
  return { body, gzipBody: gzipSync(body), contentHash: calculateContentHash(body) };
}

export function sendPreparedResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { body, gzipBody, contentHash }: PreparedResponse,
): FastifyReply {
  // The ETag is weak because both encodings share it.
  reply
    .header('etag', `W/"${contentHash}"`)
    .header('cache-control', 'no-cache')
    .header('vary', 'accept-encoding');
  if (request.headers['if-none-match']?.includes(contentHash)) {
    return reply.code(304).send();
  }
  reply.type('application/json; charset=utf-8');
  if (negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) === null) {
    return reply.send(body);
  }
  return reply.header('content-encoding', 'gzip').send(gzipBody);
}
