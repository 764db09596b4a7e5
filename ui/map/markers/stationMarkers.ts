import { formatCompassPoint } from '../../../core/geography/angles';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { getFreshness } from '../../../core/weather/dataAge';
import { formatDecimal, formatInteger, formatTemperature } from '../../../core/weather/formatValues';
import type { StationLayerKey, StationReading } from '../../../core/weather/schemas';
import { getVisibleReadings, type MeasuredReading } from '../../../core/weather/visibleRecords';
import { getWindArrowDegrees } from '../../../core/weather/wind';
import type { ColorToken } from '../../../theme/colors';
import type { Marker, MarkerAppearance } from './marker';

const WARM_CELSIUS = 28;
const HOT_CELSIUS = 31;
/** Airports report 9.999 km for "10 km or more". */
const UNLIMITED_VISIBILITY_KM = 9.999;

interface ReadingDescription extends Partial<MarkerAppearance> {
  valueText: string;
  qualifier?: string;
}

function getTemperatureColor(celsius: number): ColorToken {
  if (celsius >= HOT_CELSIUS) {
    return 'temperatureHigh';
  }
  return celsius >= WARM_CELSIUS ? 'temperatureText' : 'temperatureLow';
}

function describeTemperature({ value }: MeasuredReading): ReadingDescription {
  return {
    label: formatTemperature(value),
    valueText: `${formatDecimal(value)}°C`,
    color: getTemperatureColor(Math.round(value)),
  };
}

function describeHumidity({ value }: MeasuredReading): ReadingDescription {
  return { label: formatInteger(value), valueText: formatInteger(value, '%'), color: 'textAccent' };
}

function describeVisibility({ value }: MeasuredReading): ReadingDescription {
  return value >= UNLIMITED_VISIBILITY_KM
    ? { label: '10+', valueText: '10 km or more' }
    : { label: formatDecimal(value), valueText: `${formatDecimal(value)} km` };
}

/** Ninety values do not fit on the island, so a dry gauge is a dot and the wettest ones take priority. */
function describeRainfall({ value }: MeasuredReading): ReadingDescription {
  const label = formatDecimal(value);
  return {
    kind: label === '0' ? 'dot' : 'bubble',
    label,
    valueText: `${label} mm`,
    qualifier: 'in 5 min',
    color: 'textAccent',
    priority: value,
  };
}

function describeWind({ value, windDirectionDegrees }: MeasuredReading): ReadingDescription {
  const speed = { label: formatInteger(value), valueText: formatInteger(value, ' km/h') };
  const rotationDegrees = getWindArrowDegrees(value, windDirectionDegrees);
  if (rotationDegrees === undefined || typeof windDirectionDegrees !== 'number') {
    return speed;
  }
  return {
    ...speed,
    kind: 'wind',
    imageName: 'windArrow',
    rotationDegrees,
    qualifier: `from ${formatCompassPoint(windDirectionDegrees)}`,
  };
}

const DESCRIBERS: Record<StationLayerKey, (reading: MeasuredReading) => ReadingDescription> = {
  temperature: describeTemperature,
  humidity: describeHumidity,
  visibility: describeVisibility,
  rainfall: describeRainfall,
  wind: describeWind,
};

export function createStationMarkers(
  layer: StationLayerKey,
  readings: StationReading[],
  nowMs: number,
): Marker[] {
  return getVisibleReadings(readings, nowMs).map((reading) => {
    const { valueText, qualifier, ...appearance } = DESCRIBERS[layer](reading);
    const timeMs = Date.parse(reading.timestamp);
    const timeText = formatTimeOfDay(timeMs);
    return {
      id: reading.stationId,
      lat: reading.lat,
      lon: reading.lon,
      kind: 'bubble',
      imageName: 'stationBubble',
      ...appearance,
      timeMs,
      isStale: getFreshness(timeMs, nowMs) === 'stale',
      callout: {
        title: reading.name,
        value: valueText,
        detail: qualifier ? `${qualifier} · ${timeText}` : timeText,
      },
    };
  });
}
