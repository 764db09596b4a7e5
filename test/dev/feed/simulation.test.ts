import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { calculateMean } from '../../../core/arithmetic';
import { translateCoordinate } from '../../../core/geography/coordinate';
import { MINUTE_MS } from '../../../core/time/durations';
import { getNowcastCondition } from '../../../core/weather/conditions';
import {
  dailyForecastSchema,
  hotspotCountSchema,
  hourlyForecastSchema,
  nowcastAreaSchema,
  regionIndexSchema,
  stationLayerKeySchema,
  stationReadingSchema,
  uvReadingSchema,
} from '../../../core/weather/schemas';
import { calculateMotionVector } from '../../../core/weather/wind';
import { createConvectiveRainField } from '../../../dev/feed/simulation/convectiveRain';
import { NOWCAST_AREAS } from '../../../dev/feed/simulation/nowcastAreas';
import { createSimulatedSources } from '../../../dev/feed/simulation/simulatedSources';
import { NOON_MS } from '../../factories/weather';

const sources = createSimulatedSources('simulated');

function assertAtAnyTime(assertion: (timeMs: number) => void, runCount = 100): void {
  const timeArbitrary = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2100-01-01') });
  fc.assert(fc.property(timeArbitrary, assertion), { seed: 1, numRuns: runCount });
}

test.each([
  ...stationLayerKeySchema.options.map((layer) => [layer, stationReadingSchema.array().min(3)] as const),
  ['regions', regionIndexSchema.array().length(5)],
  ['nowcast', nowcastAreaSchema.array().length(47)],
  ['daily', dailyForecastSchema.array().length(8)],
  ['hourly', hourlyForecastSchema.array().length(72)],
  ['hotspots', hotspotCountSchema],
  ['uv', uvReadingSchema],
] as const)('publishes valid %s records at any time', (key, schema) => {
  assertAtAnyTime((timeMs) => {
    expect(schema.safeParse(sources[key](timeMs)).error).toBeUndefined();
  }, 15);
});

test('rains on part of the island at any time', () => {
  assertAtAnyTime((timeMs) => {
    const levels = NOWCAST_AREAS.map(createConvectiveRainField(timeMs));

    expect(levels.some((level) => level > 0)).toBe(true);
    expect(levels.filter((level) => level >= 9).length).toBeLessThan(30);
  });
});

test('moves the rain with the station wind', () => {
  const { dx, dy } = calculateMotionVector(sources.wind(NOON_MS));
  const earlierField = createConvectiveRainField(NOON_MS);
  const laterField = createConvectiveRainField(NOON_MS + 10 * MINUTE_MS);
  const getMeanError = (eastKm: number, northKm: number) =>
    calculateMean(
      NOWCAST_AREAS.map((area) =>
        Math.abs(laterField(translateCoordinate(area, { eastKm, northKm })) - earlierField(area)),
      ),
    );

  expect(getMeanError(dx / 1000, dy / 1000)).toBeLessThan(getMeanError(0, 0));
});

test('renders 217 x 120 PNG frames', async () => {
  const image = await sources.radar(NOON_MS)[0].loadImage();

  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 217, height: 120 });
});

test('keeps the image of a frame unchanged as it ages', async () => {
  const newestImage = await sources.radar(NOON_MS)[5].loadImage();
  const oldestImage = await sources.radar(NOON_MS + 25 * MINUTE_MS)[0].loadImage();

  expect(oldestImage.equals(newestImage)).toBe(true);
});

test('measures rain at exactly the gauges under radar level 10 or more', () => {
  const rainField = createConvectiveRainField(NOON_MS);
  const gauges = sources.rainfall(NOON_MS);

  const wetGauges = gauges.filter(({ value }) => value !== 0);

  expect(wetGauges).not.toEqual([]);
  expect(wetGauges).toEqual(gauges.filter((gauge) => rainField(gauge) >= 10));
});

test.each(['temperature', 'visibility'] as const)('lowers the %s under rain', (layer) => {
  const [dryReading] = createSimulatedSources('dry')[layer](NOON_MS);
  const [wetReading] = createSimulatedSources('everywhere')[layer](NOON_MS);

  expect(dryReading.value - wetReading.value).toBeGreaterThan(3);
});

test.each([
  ['dry', 0],
  ['everywhere', 0.4],
] as const)('in rain mode "%s" every gauge reads %d mm', (rainMode, expectedMm) => {
  const gauges = createSimulatedSources(rainMode).rainfall(NOON_MS);

  expect(new Set(gauges.map(({ value }) => value))).toEqual(new Set([expectedMm]));
});

test('publishes a mix of known nowcast texts', () => {
  assertAtAnyTime((timeMs) => {
    const conditions = new Set(sources.nowcast(timeMs).map(({ forecast }) => getNowcastCondition(forecast)));

    expect(conditions.size).toBeGreaterThanOrEqual(3);
    expect(conditions).not.toContain('unknown');
  });
});

test('starts the hourly forecast at the current hour', () => {
  expect(sources.hourly(NOON_MS + 59 * MINUTE_MS)[0].time).toBe('2027-01-18T12:00:00+08:00');
});

test('starts the daily forecast on the Singapore date', () => {
  expect(sources.daily(Date.parse('2027-01-18T00:01:00+08:00'))[0].date).toBe('2027-01-18');
});

test('has no UV at night', () => {
  expect(sources.uv(Date.parse('2027-01-18T21:00:00+08:00')).value).toBe(0);
});

test('stays below the haze alert thresholds', () => {
  assertAtAnyTime((timeMs) => {
    expect(Math.max(...sources.regions(timeMs).map(({ psi24h }) => psi24h))).toBeLessThan(90);
    expect(sources.hotspots(timeMs)?.count).toBeLessThan(120);
  });
});
