import { createSequence } from '../arithmetic';
import { floorToInterval, HOUR_MS } from '../time/durations';
import { type ConditionIconName, getConditionIconName } from '../weather/conditions';
import type { WeatherCache } from '../weather/weatherCache';
import { getUnexpiredRecords } from './forecastRecords';
import { summarizeWeather, type WeatherSummary } from './weatherSummary';

interface PeriodSeries {
  periodCount: number;
  hoursPerPeriod: number;
}

export const NEXT_48_HOURS: PeriodSeries = { periodCount: 16, hoursPerPeriod: 3 };
export const NEXT_3_HOURS: PeriodSeries = { periodCount: 3, hoursPerPeriod: 1 };

export interface PeriodWeather extends WeatherSummary {
  iconName: ConditionIconName;
  /** An hour of the period has no record, so `rainMm` is a lower bound. */
  isPartial: boolean;
}

export interface ForecastPeriod {
  startMs: number;
  endMs: number;
  /** Undefined when no hour of the period has a record. */
  weather: PeriodWeather | undefined;
}

/**
 * Returns consecutive periods from the first clock hour that starts at or after `nowMs`.
 * Records are matched by time, so a gap never moves a later record into an earlier period.
 */
export function listForecastPeriods(
  entry: WeatherCache['hourlyForecast'],
  nowMs: number,
  { periodCount, hoursPerPeriod }: PeriodSeries,
): ForecastPeriod[] {
  const recordsByHourMs = new Map(
    getUnexpiredRecords(entry, nowMs).map((record) => [
      floorToInterval(Date.parse(record.time), HOUR_MS),
      record,
    ]),
  );
  const firstHourMs = Math.ceil(nowMs / HOUR_MS) * HOUR_MS;
  const durationMs = hoursPerPeriod * HOUR_MS;

  function createPeriod(startMs: number): ForecastPeriod {
    const hoursMs = createSequence(startMs, HOUR_MS, hoursPerPeriod);
    const records = hoursMs.flatMap((hourMs) => recordsByHourMs.get(hourMs) ?? []);
    const summary = summarizeWeather(records);
    return {
      startMs,
      endMs: startMs + durationMs,
      weather: summary && {
        ...summary,
        iconName: getConditionIconName(summary.condition, startMs + durationMs / 2),
        isPartial: records.length < hoursPerPeriod,
      },
    };
  }

  return createSequence(firstHourMs, durationMs, periodCount).map(createPeriod);
}

export function hasAnyWeather(periods: readonly ForecastPeriod[]): boolean {
  return periods.some(({ weather }) => weather !== undefined);
}
