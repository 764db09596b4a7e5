import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { MINUTE_MS } from '../../../core/time/durations';
import { createDailyForecast } from '../../factories/weather';
import { advanceTime, launchApp } from '../support/launchApp';
import { phone } from '../support/phone';

test('shows seven day cards', async () => {
  await launchApp('/forecast');

  expect(screen.getAllByLabelText(/chance of rain/)).toHaveLength(7);
});

test("shows a day's condition, temperatures, rain chance and UV", async () => {
  await launchApp('/forecast');

  expect(
    screen.getByLabelText('Today, Thundery showers, 24° to 32°, 80% chance of rain, UV 8'),
  ).toHaveTextContent(['Today', 'Thundery showers', '24°', '32°', '80%', 'UV 8'].join(''));
});

test('moves "Today" to the next card at Singapore midnight', async () => {
  jest.setSystemTime(Date.parse('2027-01-18T23:59:00+08:00'));
  phone.api.routes['/v1/forecast/daily'] = [
    createDailyForecast({ date: '2027-01-18', code: 95 }),
    createDailyForecast({ date: '2027-01-19', code: 0 }),
  ];
  await launchApp('/forecast');

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText(/^Today, Fair/)).toBeOnTheScreen();
});

test('loads a newer forecast on pull to refresh', async () => {
  await launchApp('/forecast');
  phone.api.routes['/v1/forecast/daily'] = [createDailyForecast({ tMax: 35 })];

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');
  await advanceTime();

  expect(screen.getByText('35°')).toBeOnTheScreen();
});
