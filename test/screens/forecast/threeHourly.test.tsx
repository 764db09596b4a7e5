import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { createHourlyEntry } from '../../factories/weather';
import { phone } from '../support/phone';
import { openForecastTab } from './forecastScreen';

function serveHours(hours: Parameters<typeof createHourlyEntry>[0]) {
  phone.api.routes['/v1/forecast/hourly'] = createHourlyEntry(hours).data;
}

test('shows 16 rows', async () => {
  await openForecastTab('3-hourly');

  expect(screen.getAllByLabelText(/^\d\d:00 to \d\d:00/)).toHaveLength(16);
});

test('groups the rows by Singapore date', async () => {
  await openForecastTab('3-hourly');

  const titles = screen.getAllByRole('heading', { name: /day/ }).map(({ props }) => props.children);
  expect(titles).toEqual(['Today', 'Tuesday 19 Jan', 'Wednesday 20 Jan']);
});

test("shows a period's condition, temperature, rain and wind", async () => {
  serveHours([{ rain: 4.2, code: 95 }, { rain: 1.8 }, { rain: 0.4 }]);

  await openForecastTab('3-hourly');

  expect(screen.getByLabelText(/Thundery showers/)).toHaveTextContent(
    ['12–15', 'Thundery showers', '29°', '6.4', 'mm', '10', 'km/h'].join(''),
  );
});

test('shows dashes for a period without records', async () => {
  serveHours([null, null, null, ...Array(45).fill({})]);

  await openForecastTab('3-hourly');

  expect(screen.getByLabelText('12:00 to 15:00, no forecast')).toHaveTextContent(
    ['12–15', 'No forecast', '–', '–', '–'].join(''),
  );
});

test("labels the chart's days, temperature extremes and wettest period", async () => {
  serveHours([...Array(3).fill({ temp: 32 }), ...Array(45).fill({ temp: 26, rain: 0.5 })]);

  await openForecastTab('3-hourly');

  const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
  expect(labels).toEqual(['12:00', 'Tue', '12:00', 'Wed', '32°', '26°', '1.5 mm']);
});
