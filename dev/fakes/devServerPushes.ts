import { z } from 'zod';
import { startPolling } from './devServerPolling';

const devPushSchema = z.object({
  id: z.number(),
  title: z.string(),
  body: z.string(),
  deepLink: z.string(),
  channelId: z.string(),
});
type DevPush = z.infer<typeof devPushSchema>;

/** Delivers each push that the dev server sends to `pushToken` from now on. */
export function subscribeToDevPushes(
  apiUrl: string,
  pushToken: string,
  onPush: (push: DevPush) => void,
): void {
  // The first response lists earlier pushes, so it delivers none.
  let lastPushId = Infinity;
  void startPolling(`${apiUrl}/dev/pushes?pushToken=${pushToken}`, z.array(devPushSchema), (pushes) => {
    pushes.filter(({ id }) => id > lastPushId).forEach(onPush);
    lastPushId = pushes.at(-1)?.id ?? 0;
  });
}
