import { addDays, getSingaporeDate } from '../time/singaporeTime';
import type { HotspotCount } from '../weather/schemas';
import type { AlertInput, AlertResult } from './cycle';
import { createHotspotNotification } from './notifications';

export const HOTSPOT_ALERT_THRESHOLD = 120;

export interface HotspotAlertState {
  /** The date of the newest count that was sent or dropped. */
  lastCountDate: string | null;
  /** The Singapore date of the last push. */
  lastSentDate: string | null;
  /** A count that is sent when quiet hours end. */
  heldCount: HotspotCount | null;
}

export const INITIAL_HOTSPOT_ALERT_STATE: HotspotAlertState = {
  lastCountDate: null,
  lastSentDate: null,
  heldCount: null,
};

interface HotspotAlertInput extends AlertInput<HotspotAlertState> {
  hotspots: HotspotCount | undefined;
}

function selectPendingCount({ hotspots, state, nowMs }: HotspotAlertInput): HotspotCount | null {
  if (hotspots === undefined) {
    return state.heldCount;
  }
  const isAboveThreshold = hotspots.count > HOTSPOT_ALERT_THRESHOLD;
  // The feed may revise a count while it is held.
  if (hotspots.date === state.heldCount?.date) {
    return isAboveThreshold ? hotspots : null;
  }
  const isNew = state.lastCountDate === null || hotspots.date > state.lastCountDate;
  if (!isAboveThreshold || !isNew) {
    return state.heldCount;
  }
  const yesterday = addDays(getSingaporeDate(nowMs), -1);
  return hotspots.date >= yesterday ? hotspots : state.heldCount;
}

export function evaluateHotspotAlert(input: HotspotAlertInput): AlertResult<HotspotAlertState> {
  const { state, nowMs, isQuiet } = input;
  const pendingCount = selectPendingCount(input);
  if (pendingCount === null) {
    return { state: { ...state, heldCount: null }, notification: null };
  }
  const today = getSingaporeDate(nowMs);
  const hasSentToday = state.lastSentDate === today;
  if (isQuiet && !hasSentToday) {
    return { state: { ...state, heldCount: pendingCount }, notification: null };
  }
  return {
    state: { lastCountDate: pendingCount.date, lastSentDate: today, heldCount: null },
    notification: hasSentToday ? null : createHotspotNotification(pendingCount),
  };
}
