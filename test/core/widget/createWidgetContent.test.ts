import { expect, test } from 'vitest';
import { getCurrentLocation } from '../../../core/location/currentLocation';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { createWidgetContent } from '../../../core/widget/createWidgetContent';
import { NOON_MS } from '../../factories/weather';
import { createWidgetSources, OFFICE_LOCATION } from '../../factories/widget';

const SOURCES = createWidgetSources();

test('shows the temperature, nowcast and PSI of the location', () => {
  expect(createWidgetContent(SOURCES, OFFICE_LOCATION, NOON_MS)).toMatchObject({
    locationName: 'Office',
    iconName: 'cloudy',
    temperature: { text: '29°', isStale: false },
    nowcast: { text: 'Cloudy', isStale: false },
    psi: { text: '54', label: '24-hr PSI', bandLabel: 'Moderate', isStale: false },
  });
});

test('gives the time of the observation, not of the update', () => {
  expect(createWidgetContent(SOURCES, OFFICE_LOCATION, NOON_MS + 20 * MINUTE_MS)).toMatchObject({
    updateTime: { text: '12:00', dateTimeText: '18 Jan, 12:00', isStale: false },
  });
});

test('names a GPS position after its nowcast area', () => {
  const location = getCurrentLocation({ lat: 1.35, lon: 103.84 }, []);

  expect(createWidgetContent(SOURCES, location, NOON_MS).locationName).toBe('Bishan');
});

test('describes the weather for a screen reader', () => {
  expect(createWidgetContent(SOURCES, OFFICE_LOCATION, NOON_MS).accessibilityLabel).toBe(
    'Office. 29 degrees. Cloudy. 24-hr PSI: 54, Moderate. Updated 18 Jan, 12:00.',
  );
});

test.each([
  [100, false],
  [101, true],
])('a PSI of %i has isUnhealthy %s', (psi, isUnhealthy) => {
  const content = createWidgetContent(createWidgetSources({ psi }), OFFICE_LOCATION, NOON_MS);

  expect(content).toMatchObject({ psi: { isUnhealthy } });
});

test('marks data over an hour old as stale, and states its age', () => {
  expect(createWidgetContent(SOURCES, OFFICE_LOCATION, NOON_MS + 61 * MINUTE_MS)).toMatchObject({
    temperature: { text: '29°', isStale: true },
    nowcast: { text: 'Cloudy', isStale: true },
    updateTime: { text: '1h ago', isStale: true },
  });
});

test('gives a stale PSI its own time beside a fresh temperature', () => {
  const { regions } = createWidgetSources({ timeMs: NOON_MS - 3 * HOUR_MS });

  expect(createWidgetContent({ ...SOURCES, regions }, OFFICE_LOCATION, NOON_MS)).toMatchObject({
    temperature: { isStale: false },
    psi: { label: 'PSI at 09:00', isStale: true },
  });
});

test('replaces a nowcast that has ended with a prompt', () => {
  expect(createWidgetContent(SOURCES, OFFICE_LOCATION, NOON_MS + 2 * HOUR_MS)).toMatchObject({
    iconName: 'unknown',
    nowcast: { text: 'Tap to refresh' },
  });
});

test.each([
  ['temperature', { temperature: { text: '–' }, psi: { text: '54' } }],
  ['regions', { temperature: { text: '29°' }, psi: { text: '–', bandLabel: 'No data' } }],
  ['nowcast', { temperature: { text: '29°' }, nowcast: { text: 'No forecast' } }],
])('shows the other figures without the %s source', (sourceKey, expectedContent) => {
  const sources = { ...SOURCES, [sourceKey]: undefined };

  expect(createWidgetContent(sources, OFFICE_LOCATION, NOON_MS)).toMatchObject(expectedContent);
});

test('shows no figure once everything has expired', () => {
  expect(createWidgetContent(SOURCES, OFFICE_LOCATION, NOON_MS + 25 * HOUR_MS)).toMatchObject({
    kind: 'message',
    title: 'Out of date',
    hint: 'Tap to refresh',
  });
});

test('asks the user to open the app when nothing has been fetched', () => {
  expect(createWidgetContent({}, OFFICE_LOCATION, NOON_MS)).toMatchObject({
    kind: 'message',
    title: 'No weather yet',
    hint: 'Tap to open Raintree',
  });
});
