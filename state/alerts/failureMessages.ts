import type { SyncStatus } from './alertsSlice';

export const SAVE_FAILURE_MESSAGE = "Changes aren't saved yet. Free some storage on your phone.";

export const SYNC_FAILURE_MESSAGES = {
  blocked: 'Notifications blocked — open system settings',
  unreachable: "Alerts will update when you're back online",
  refused: "Alerts couldn't be updated",
};

export function isSyncFailure(syncStatus: SyncStatus): syncStatus is keyof typeof SYNC_FAILURE_MESSAGES {
  return syncStatus in SYNC_FAILURE_MESSAGES;
}
