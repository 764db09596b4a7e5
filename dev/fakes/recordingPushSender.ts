import type { DeliveryOptions, PushSender } from '../../core/alerts/pushGateway';
import type { Clock } from '../../core/time/clock';
import { formatTimestamp } from '../../core/time/singaporeTime';

export interface RecordedPush extends DeliveryOptions {
  /** Counts from 1 in the order of sending. */
  id: number;
  time: string;
  installId: string;
  title: string;
  body: string;
}

export interface RecordingPushSender extends PushSender {
  /** Oldest first. */
  listPushes(): RecordedPush[];
}

/** Keeps every push in memory instead of delivering it. */
export function createRecordingPushSender(clock: Clock): RecordingPushSender {
  const pushes: RecordedPush[] = [];
  return {
    async send(installId, title, body, deliveryOptions) {
      const time = formatTimestamp(clock.getNowMs());
      pushes.push({ id: pushes.length + 1, time, installId, title, body, ...deliveryOptions });
      return 'sent';
    },
    listPushes: () => [...pushes],
  };
}
