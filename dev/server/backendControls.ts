import type { Clock } from '../../core/time/clock';
import type { RecordedPush } from '../fakes/recordingPushSender';
import type { ControllableFeed } from '../feed/controllableFeed';

/** What tests and the control page can do to a running dev backend. */
export interface BackendControls {
  clock: Clock;
  /** The API serves an override after the next poll. */
  feed: ControllableFeed;
  pollFeed(): Promise<void>;
  /** Advances the clock and polls the feed. It runs no alert cycle. */
  advanceClock(durationMs: number): Promise<void>;
  /** Runs the cycle of the current 5-minute slot. If that has run, it advances the clock to the next slot first. */
  runAlertCycle(): Promise<void>;
  /** Oldest first. */
  listPushes(): RecordedPush[];
}
