import type { ForecastPeriod } from '../../../core/forecast/forecastPeriods';
import { HOUR_MS } from '../../../core/time/durations';
import { formatSingaporeTime, formatTimeOfDay } from '../../../core/time/singaporeTime';

interface ChartTick {
  x: number;
  label: string;
  isMidnight: boolean;
}

/** Returns a tick at each noon, and one at each midnight that names the day that it starts. */
export function createChartTicks(periods: readonly ForecastPeriod[], width: number): ChartTick[] {
  const startMs = Math.min(...periods.map((period) => period.startMs));
  const endMs = Math.max(...periods.map((period) => period.endMs));
  const ticks: ChartTick[] = [];
  for (let timeMs = startMs; timeMs < endMs; timeMs += HOUR_MS) {
    const x = ((timeMs - startMs) / (endMs - startMs)) * width;
    const timeOfDay = formatTimeOfDay(timeMs);
    if (timeOfDay === '00:00') {
      ticks.push({ x, label: formatSingaporeTime(timeMs, 'ddd'), isMidnight: true });
    } else if (timeOfDay === '12:00') {
      ticks.push({ x, label: timeOfDay, isMidnight: false });
    }
  }
  return ticks;
}
