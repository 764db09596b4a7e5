import type { AstroDay } from '../../../core/astronomy/astroDay';
import { TIDE_DATE_RANGE } from '../../../core/astronomy/dateRange';
import { formatEventTime, getMinutesUntil } from '../../../core/astronomy/eventTime';
import { findTideExtremes, formatTideHeight, type Tide, type TideCycle } from '../../../core/astronomy/tide';
import { getTideLevel } from '../../../core/astronomy/tideLevel';
import { getYear } from '../../../core/time/calendar';
import { formatDateLabel, formatDuration, type Summary } from '../astronomyTexts';

export const TIDE_TYPE_LABELS: Record<Tide['type'], string> = { high: 'High', low: 'Low' };

export const NO_TIDES_SUMMARY: Summary = {
  headline: 'No tide times for this date',
  detail: `Tide predictions cover ${getYear(TIDE_DATE_RANGE.firstDate)} to ${getYear(TIDE_DATE_RANGE.lastDate)}.`,
};

export const TIDE_CYCLE_SUMMARIES: Record<TideCycle, Summary> = {
  spring: { headline: 'Spring tide', detail: 'Higher highs and lower lows' },
  springToNeap: { headline: 'Easing to neap tide', detail: 'The range is shrinking' },
  neap: { headline: 'Neap tide', detail: 'A smaller rise and fall' },
  neapToSpring: { headline: 'Building to spring tide', detail: 'The range is growing' },
};

/** Returns "Low 0.1 m at 18:16". */
export function describeTide({ type, height, time }: Tide): string {
  return `${TIDE_TYPE_LABELS[type]} ${formatTideHeight(height)} at ${formatEventTime(time)}`;
}

export function summarizeTideDay(day: AstroDay, today: string): Summary {
  const extremes = findTideExtremes(day.tides);
  if (extremes === undefined) {
    return NO_TIDES_SUMMARY;
  }
  return {
    headline: describeTide(extremes.lowest),
    detail: `${formatDateLabel(day.date, today)} · High at ${formatEventTime(extremes.highest.time)}`,
  };
}

export function summarizeTideAtTime(day: AstroDay, timeMs: number): Summary {
  const level = getTideLevel(day, timeMs);
  if (level === undefined) {
    return NO_TIDES_SUMMARY;
  }
  const { heightMeters, trend, nextTide } = level;
  const turningTide = day.tides.find(({ time }) => getMinutesUntil(time, timeMs) === 0);
  const stateText = turningTide === undefined ? `and ${trend}` : `at ${turningTide.type} tide`;
  return {
    headline: `${formatTideHeight(heightMeters)} ${stateText}`,
    detail: `${TIDE_TYPE_LABELS[nextTide.type]} tide in ${formatDuration(getMinutesUntil(nextTide.time, timeMs))}`,
  };
}
