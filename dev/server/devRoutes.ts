import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../core/time/clock';
import { parseRequestInput } from '../../server/http/parseRequestInput';
import type { RecordingPushSender } from '../fakes/recordingPushSender';
import { testStoreStateSchema } from '../fakes/testStoreState';

const pushQuerySchema = z.object({
  installId: z.string().optional(),
  pushToken: z.string().optional(),
  afterId: z.coerce.number().int().default(0),
});

/** These routes give the dev app entries their pushes, the adjustable clock and the test store's state. */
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

  let testStoreState = testStoreStateSchema.parse({});
  app.get('/dev/store', () => testStoreState);
  app.put('/dev/store', (request) => {
    testStoreState = parseRequestInput(testStoreStateSchema, request.body);
    return testStoreState;
  });
}
