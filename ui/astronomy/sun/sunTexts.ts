import type { AstroDay } from '../../../core/astronomy/astroDay';
import { formatEventTime, getMinutesBetween, getMinutesUntil } from '../../../core/astronomy/eventTime';
import { getLightPhase, type LightPhase } from '../../../core/astronomy/lightPhase';
import { getSunPosition } from '../../../core/astronomy/skyPosition';
import { getNextSunEvent } from '../../../core/astronomy/sunEvent';
import { MINUTE_MS } from '../../../core/time/durations';
import { formatDateLabel, formatDuration, formatSkyPosition, type Summary } from '../astronomyTexts';

const SUN_EVENT_LABELS = { sunrise: 'Sunrise', sunset: 'Sunset' };

const LIGHT_PHASE_LABELS: Record<LightPhase, string> = {
  daylight: 'Daylight',
  goldenHour: 'Golden hour',
  blueHour: 'Blue hour',
  nautical: 'Nautical twilight',
  astronomical: 'Astronomical twilight',
  night: 'Night',
};

export function formatDayLength(day: AstroDay): string {
  return formatDuration(getMinutesBetween(day.sunrise, day.sunset));
}

export function describeDayLengthChange(changeSeconds: number): string {
  if (changeSeconds === 0) {
    return 'Same as the day before';
  }
  return `${Math.abs(changeSeconds)} s ${changeSeconds > 0 ? 'longer' : 'shorter'} than the day before`;
}

export function summarizeSunDay(day: AstroDay, today: string): Summary {
  return {
    headline: `Sunset at ${formatEventTime(day.sunset)}`,
    detail: `${formatDateLabel(day.date, today)} · First light ${formatEventTime(day.civilDawn)}`,
  };
}

export function summarizeSunAtTime(day: AstroDay, timeMs: number): Summary {
  // Searching from the minute before keeps an event in the headline during its own minute.
  const event = getNextSunEvent(day, timeMs - MINUTE_MS);
  const minutesLeft = getMinutesUntil(event.time, timeMs);
  const label = SUN_EVENT_LABELS[event.type];
  const position = getSunPosition(day, timeMs);
  const positionText =
    position.isAboveHorizon || minutesLeft === 0
      ? formatSkyPosition(position)
      : `${Math.round(-position.altitudeDegrees)}° below`;
  return {
    headline: minutesLeft === 0 ? label : `${label} in ${formatDuration(minutesLeft)}`,
    detail: `${LIGHT_PHASE_LABELS[getLightPhase(day, timeMs)]} · ${positionText}`,
  };
}
