import type { AstroDay } from '../../../core/astronomy/astroDay';
import { listTimesOfDate } from '../../../core/time/calendar';
import { DAY_MS, MINUTE_MS } from '../../../core/time/durations';
import { getStartOfDayMs } from '../../../core/time/singaporeTime';
import type { ChartDefinition, ChartGeometry, ChartPoint } from './chartDefinition';

const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

export function createChartGeometry(
  definition: ChartDefinition,
  day: AstroDay,
  width: number,
): ChartGeometry {
  const { height, valueRange, getValue } = definition;
  const startMs = getStartOfDayMs(day.date);
  const getX = (timeMs: number): number => ((timeMs - startMs) / DAY_MS) * width;
  const getY = (value: number): number =>
    ((valueRange.max - value) / (valueRange.max - valueRange.min)) * height;
  const points = listTimesOfDate(day.date, SAMPLE_INTERVAL_MS).map((timeMs): ChartPoint => [
    getX(timeMs),
    getY(getValue(day, timeMs)),
  ]);
  return { width, height, points, getX, getY };
}
