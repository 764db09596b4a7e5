import { type Coordinate, findNearestItem } from '../geography/coordinate';
import {
  type ConditionIconName,
  formatNowcastText,
  getConditionIconName,
  getNowcastCondition,
  isNightTime,
} from './conditions';
import { getFreshness } from './dataAge';
import { REGIONS } from './regions';
import type { NowcastArea, StationLayerKey } from './schemas';
import { getValidNowcastAreas, getVisibleReadings, isUnexpired } from './visibleRecords';
import type { WeatherCache } from './weatherCache';

export interface Measurement {
  value: number;
  timeMs: number;
  isStale: boolean;
}

export interface StationMeasurement extends Measurement {
  windDirectionDegrees?: number | null;
}

export interface Nowcast extends NowcastArea {
  /** `forecast` as it is displayed and spoken. */
  text: string;
  iconName: ConditionIconName;
  isStale: boolean;
}

/** The figures for one coordinate. One that is missing or expired is undefined. */
export interface CurrentConditions {
  temperature?: Measurement;
  humidity?: Measurement;
  rainfall?: Measurement;
  wind?: StationMeasurement;
  psi24h?: Measurement;
  pm25?: Measurement;
  uv?: Measurement;
  nowcast?: Nowcast;
}

function createMeasurement(value: number, timestamp: string, nowMs: number): Measurement {
  const timeMs = Date.parse(timestamp);
  return { value, timeMs, isStale: getFreshness(timeMs, nowMs) !== 'fresh' };
}

/** Returns the nowcasts that are still valid at `nowMs`. */
export function listNowcasts(entry: WeatherCache['nowcast'], nowMs: number): Nowcast[] {
  if (entry === undefined) {
    return [];
  }
  return getValidNowcastAreas(entry.data, nowMs).map((area) => ({
    ...area,
    text: formatNowcastText(area.forecast),
    iconName: getConditionIconName(getNowcastCondition(area.forecast), nowMs),
    isStale: getFreshness(entry.fetchedAtMs, nowMs) !== 'fresh',
  }));
}

function getUv(entry: WeatherCache['uv'], nowMs: number): Measurement | undefined {
  if (entry === undefined || !isUnexpired(entry.data, nowMs)) {
    return undefined;
  }
  // UV is published in daylight only, so at night the latest reading is the previous evening's.
  if (isNightTime(nowMs)) {
    return { value: 0, timeMs: nowMs, isStale: false };
  }
  return createMeasurement(entry.data.value, entry.data.timestamp, nowMs);
}

/** Takes each figure from the station, area or region nearest to `coordinate` that has a value. */
export function getCurrentConditions(
  weather: WeatherCache,
  coordinate: Coordinate,
  nowMs: number,
): CurrentConditions {
  function findStationMeasurement(layer: StationLayerKey): StationMeasurement | undefined {
    const readings = getVisibleReadings(weather[layer]?.data ?? [], nowMs);
    const freshReadings = readings.filter(
      ({ timestamp }) => getFreshness(Date.parse(timestamp), nowMs) === 'fresh',
    );
    const reading = findNearestItem(freshReadings, coordinate) ?? findNearestItem(readings, coordinate);
    return (
      reading && {
        ...createMeasurement(reading.value, reading.timestamp, nowMs),
        windDirectionDegrees: reading.windDirectionDegrees,
      }
    );
  }

  const regions = (weather.regions?.data ?? [])
    .filter((regionIndex) => isUnexpired(regionIndex, nowMs))
    .map((regionIndex) => ({ ...regionIndex, ...REGIONS[regionIndex.region] }));
  const region = findNearestItem(regions, coordinate);

  return {
    temperature: findStationMeasurement('temperature'),
    humidity: findStationMeasurement('humidity'),
    rainfall: findStationMeasurement('rainfall'),
    wind: findStationMeasurement('wind'),
    psi24h: region && createMeasurement(region.psi24h, region.timestamp, nowMs),
    pm25: region && createMeasurement(region.pm25_1h, region.timestamp, nowMs),
    uv: getUv(weather.uv, nowMs),
    nowcast: findNearestItem(listNowcasts(weather.nowcast, nowMs), coordinate),
  };
}
