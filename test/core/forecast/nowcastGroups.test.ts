import { expect, test } from 'vitest';
import { groupNowcasts, summarizeAreas } from '../../../core/forecast/nowcastGroups';
import { listNowcasts } from '../../../core/weather/currentConditions';
import { createNowcastArea, NOON_MS } from '../../factories/weather';

function createGroups(forecastsByArea: Record<string, string>) {
  const data = Object.entries(forecastsByArea).map(([area, forecast]) =>
    createNowcastArea({ area, forecast }),
  );
  return groupNowcasts(listNowcasts({ data, fetchedAtMs: NOON_MS }, NOON_MS));
}

test('lists the areas with the same text alphabetically', () => {
  expect(createGroups({ Tuas: 'Cloudy', Bedok: 'Cloudy' })).toEqual([
    { text: 'Cloudy', iconName: 'cloudy', areas: ['Bedok', 'Tuas'] },
  ]);
});

test('ignores the "(Day)" suffix when grouping', () => {
  expect(createGroups({ Bedok: 'Fair (Day)', Tuas: 'Fair' })).toMatchObject([{ text: 'Fair' }]);
});

test('puts the most severe group first', () => {
  const groups = createGroups({ Bedok: 'Cloudy', City: 'Cloudy', Tuas: 'Thundery Showers' });

  expect(groups.map(({ text }) => text)).toEqual(['Thundery Showers', 'Cloudy']);
});

test('puts the larger of two equally severe groups first', () => {
  const groups = createGroups({ Bedok: 'Light Showers', City: 'Showers', Tuas: 'Showers' });

  expect(groups.map(({ text }) => text)).toEqual(['Showers', 'Light Showers']);
});

test('keeps an unknown text, with the neutral icon', () => {
  expect(createGroups({ Tuas: 'Waterspouts' })).toMatchObject([{ text: 'Waterspouts', iconName: 'unknown' }]);
});

test('names both areas of a group of two', () => {
  expect(summarizeAreas(['Bedok', 'City'], 'Tuas')).toBe('Bedok, City');
});

test('counts the areas after the second', () => {
  expect(summarizeAreas(['Bedok', 'City', 'Mandai', 'Yishun'], 'Tuas')).toBe('Bedok, City and 2 more');
});

test('names the local area first', () => {
  expect(summarizeAreas(['Bedok', 'City', 'Tuas'], 'Tuas')).toBe('Tuas, Bedok and 1 more');
});
