import { floorToInterval, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import type { NowcastArea } from '../../../core/weather/schemas';
import { NOWCAST_AREAS } from './nowcastAreas';
import { forecastRainRateMmPerHour, getOutlook } from './outlook';
import type { RainModel } from './rainModel';
import { simulateSurfaceWeather } from './surfaceWeather';

const PUBLICATION_INTERVAL_MS = 30 * MINUTE_MS;
const VALIDITY_MS = 2 * HOUR_MS;

/** Each text describes the rain until the next publication, so that it matches the radar on screen. */
export function simulateNowcast(rainModel: RainModel, nowMs: number): NowcastArea[] {
  const startMs = floorToInterval(nowMs, PUBLICATION_INTERVAL_MS);
  const startField = rainModel(startMs);
  const endField = rainModel(startMs + PUBLICATION_INTERVAL_MS);
  return NOWCAST_AREAS.map((area) => {
    const rainRateMmPerHour = forecastRainRateMmPerHour([startField, endField], area);
    const { cloudCover } = simulateSurfaceWeather(startField, area, startMs);
    return {
      ...area,
      forecast: getOutlook(rainRateMmPerHour, cloudCover, startMs).nowcastText,
      validFrom: formatTimestamp(startMs),
      validTo: formatTimestamp(startMs + VALIDITY_MS),
    };
  });
}
