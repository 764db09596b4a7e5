import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import type { StationLayerKey } from '../../../core/weather/schemas';
import { loadPlaybackSources } from '../../../dev/feed/recording/playback';
import { createHourlyForecast, createReading, NOON_MS } from '../../factories/weather';
import { writeRecording } from '../writeRecording';

function createRecordedReading(timeOfDay: string, value: number, layer: StationLayerKey = 'rainfall') {
  return createReading({ layer, value, timestamp: `2021-09-27T${timeOfDay}:00+08:00` });
}

const READINGS = [
  createRecordedReading('14:00', 1),
  createRecordedReading('15:00', 2),
  createRecordedReading('16:00', 3),
];
const RECORDING_START_MS = Date.parse('2021-09-27T14:00:00+08:00');

function playRecording(files: Parameters<typeof writeRecording>[0], timeMs?: number) {
  return loadPlaybackSources({ directory: writeRecording(files), timeMs }, NOON_MS);
}

test('shifts the midpoint to the present by default', () => {
  const sources = playRecording({ 'readings.json': READINGS });

  expect(sources.rainfall?.(NOON_MS)).toMatchObject([{ value: 2, timestamp: '2027-01-18T12:00:00+08:00' }]);
});

test('starts after the midpoint when a source has no earlier record', () => {
  const sources = playRecording({
    'readings.json': [...READINGS, createRecordedReading('15:43', 31, 'temperature')],
  });

  expect(sources.temperature?.(NOON_MS)).toMatchObject([{ value: 31 }]);
});

test('plays onward from the chosen time', () => {
  const sources = playRecording({ 'readings.json': READINGS }, RECORDING_START_MS);

  expect(sources.rainfall?.(NOON_MS + 59 * MINUTE_MS)).toMatchObject([{ value: 1 }]);
  expect(sources.rainfall?.(NOON_MS + HOUR_MS)).toMatchObject([{ value: 2 }]);
});

test('accepts records in any order', () => {
  const sources = playRecording({ 'readings.json': READINGS.toReversed() });

  expect(sources.rainfall?.(NOON_MS)).toMatchObject([{ value: 2 }]);
});

test('provides only the sources that the recording has', () => {
  expect(Object.keys(playRecording({ 'readings.json': READINGS }))).toEqual(['rainfall']);
});

test('keeps hourly forecasts on the hour', () => {
  const hours = [
    createHourlyForecast(RECORDING_START_MS),
    createHourlyForecast(RECORDING_START_MS + HOUR_MS),
  ];

  const sources = playRecording({ 'hourly.json': hours });

  expect(sources.hourly?.(NOON_MS)).toMatchObject([
    { time: '2027-01-18T12:00:00+08:00' },
    { time: '2027-01-18T13:00:00+08:00' },
  ]);
});

test('re-dates the hotspot count that was current', () => {
  const sources = playRecording({
    'readings.json': READINGS,
    'hotspots.json': [
      { date: '2021-09-26', region: 'Sumatra', count: 11 },
      { date: '2021-09-27', region: 'Sumatra', count: 230 },
    ],
  });

  expect(sources.hotspots?.(NOON_MS)).toEqual({ date: '2027-01-17', region: 'Sumatra', count: 11 });
});

test('skips a malformed record with a warning', () => {
  const warnSpy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warnSpy.mockRestore());

  const sources = playRecording({ 'readings.json': [...READINGS, { stationId: 'S99' }] });

  expect(sources.rainfall?.(NOON_MS)).toMatchObject([{ stationId: 'S07' }]);
  expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining('Skipped record 3'));
});

test('rejects a time outside the recording', () => {
  expect(() => playRecording({ 'readings.json': READINGS }, NOON_MS)).toThrow(
    'FEED_RECORDING_TIME must be from 2021-09-27T14:00:00+08:00 to 2021-09-27T16:00:00+08:00',
  );
});

test('rejects a missing directory', () => {
  const directory = `${writeRecording({})}/missing`;

  expect(() => loadPlaybackSources({ directory }, NOON_MS)).toThrow('/missing" does not exist');
});

test('rejects a directory without records', () => {
  expect(() => playRecording({})).toThrow('has no record in radar.json');
});

test('names a file that is not JSON', () => {
  expect(() => playRecording({ 'regions.json': '<html>' })).toThrow('regions.json" as JSON');
});
