import { roundToDecimals } from '../../../core/arithmetic';
import { floorToInterval, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import type { StationLayerKey, StationReading } from '../../../core/weather/schemas';
import type { RainModel } from './rainModel';
import { STATIONS_BY_LAYER } from './stations';
import { simulateSurfaceWeather, type SurfaceWeather } from './surfaceWeather';

const READING_INTERVAL_MS = 5 * MINUTE_MS;
const GAUGE_RESOLUTION_MM = 0.2;

function measureRainfallMm(rainRateMmPerHour: number): number {
  const rainfallMm = (rainRateMmPerHour * READING_INTERVAL_MS) / HOUR_MS;
  return roundToDecimals(Math.round(rainfallMm / GAUGE_RESOLUTION_MM) * GAUGE_RESOLUTION_MM, 1);
}

function measureLayer(
  layer: StationLayerKey,
  weather: SurfaceWeather,
): Pick<StationReading, 'value' | 'unit' | 'windDirectionDegrees'> {
  switch (layer) {
    case 'rainfall':
      return { value: measureRainfallMm(weather.rainRateMmPerHour), unit: 'mm' };
    case 'temperature':
      return { value: weather.temperatureCelsius, unit: '°C' };
    case 'humidity':
      return { value: weather.humidityPercent, unit: '%' };
    case 'visibility':
      return { value: weather.visibilityKm, unit: 'km' };
    case 'wind':
      return {
        value: weather.windSpeedKmh,
        unit: 'km/h',
        windDirectionDegrees: weather.windDirectionDegrees,
      };
  }
}

export function simulateReadings(
  rainModel: RainModel,
  layer: StationLayerKey,
  nowMs: number,
): StationReading[] {
  const timeMs = floorToInterval(nowMs, READING_INTERVAL_MS);
  const rainField = rainModel(timeMs);
  return STATIONS_BY_LAYER[layer].map((station) => ({
    ...station,
    layer,
    ...measureLayer(layer, simulateSurfaceWeather(rainField, station, timeMs)),
    timestamp: formatTimestamp(timeMs),
  }));
}
