import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../core/time/clock';
import { parseRequestInput } from '../../server/http/parseRequestInput';
import type { RecordingPushSender } from '../fakes/recordingPushSender';

const pushQuerySchema = z.object({
  installId: z.string().optional(),
  pushToken: z.string().optional(),
  afterId: z.coerce.number().int().default(0),
});

/** The dev app entries poll these routes to receive their pushes and to follow the adjustable clock. */
export function registerDevRoutes(app: FastifyInstance, clock: Clock, pushSender: RecordingPushSender): void {
  app.get('/dev/clock', () => ({ nowMs: clock.getNowMs() }));

  app.get('/dev/pushes', (request) => {
    const { installId, pushToken, afterId } = parseRequestInput(pushQuerySchema, request.query);
    return pushSender
      .listPushes()
      .filter((push) => push.id > afterId)
      .filter((push) => installId === undefined || push.installId === installId)
      .filter((push) => pushToken === undefined || push.pushToken === pushToken);
  });
}
