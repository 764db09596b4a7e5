import { screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '../../../core/time/durations';
import { createNowcastArea } from '../../factories/weather';
import { changePhone, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';
import { openForecastTab, resumeOffline } from './forecastScreen';

const TUAS = { lat: 1.295, lon: 103.635 };

beforeEach(() => {
  phone.api.routes['/v1/nowcast'] = [
    createNowcastArea({ area: 'Bishan' }),
    createNowcastArea({ area: 'Bedok', lat: 1.321, lon: 103.924 }),
    createNowcastArea({ area: 'Yishun', lat: 1.418, lon: 103.839 }),
    createNowcastArea({ area: 'Tuas', ...TUAS, forecast: 'Thundery Showers' }),
  ];
});

function getNowcastCard() {
  return within(screen.getByTestId('nowcast-card'));
}

function getNextHoursCard() {
  return within(screen.getByTestId('next-hours-card'));
}

test("shows the nowcast of the island's centre, with its period", async () => {
  await openForecastTab('Now');

  expect(screen.getByTestId('nowcast-card')).toHaveTextContent(
    ['Next 2 hours', 'Cloudy', 'Bishan', '12:00 to 14:00'].join(''),
  );
});

test('shows the nowcast of the bookmark that is chosen', async () => {
  await openForecastTab('Now', { bookmarks: [{ name: 'Home' }, { name: 'Shipyard', ...TUAS }] });

  await pressControl('Shipyard', 'radio');

  expect(getNowcastCard().getByText('Thundery Showers')).toBeOnTheScreen();
});

test('shows the nowcast at the GPS position after "My location" is chosen', async () => {
  await openForecastTab('Now');

  await pressControl('My location', 'radio');

  expect(getNowcastCard().getByText('Bedok')).toBeOnTheScreen();
});

test('shows the next three hours', async () => {
  jest.setSystemTime(Date.parse('2027-01-18T12:40:00+08:00'));

  await openForecastTab('Now');

  const times = getNextHoursCard()
    .getAllByText(/:00$/)
    .map(({ props }) => props.children);
  expect(times).toEqual(['13:00', '14:00', '15:00']);
});

test('lists every area of a group that is expanded', async () => {
  await openForecastTab('Now');

  await pressControl('Bishan, Bedok and 1 more');

  expect(screen.getByText('Yishun')).toBeOnTheScreen();
});

test('collapses a group on a second press', async () => {
  await openForecastTab('Now');
  await pressControl('Cloudy');

  await pressControl('Cloudy');

  expect(screen.queryByText('Yishun')).toBeNull();
});

test('removes a nowcast when its period ends', async () => {
  await openForecastTab('Now');

  await resumeOffline(2 * HOUR_MS);

  expect(getNowcastCard().getByText('No recent forecast')).toBeOnTheScreen();
  expect(screen.queryByText('Around the island')).toBeNull();
});

test('shows the next hours when the nowcast fails', async () => {
  phone.api.failRoute('/v1/nowcast');

  await openForecastTab('Now');

  expect(getNextHoursCard().getAllByText('29°')).toHaveLength(3);
});

test('reports a failed hourly forecast only in its own card', async () => {
  await openForecastTab('Now');
  await changePhone(() => phone.setInForeground(false));
  phone.api.failRoute('/v1/forecast/hourly');

  await changePhone(() => phone.setInForeground(true));

  const noticePattern = /Data unavailable|Offline/;
  expect(getNextHoursCard().getAllByText(noticePattern)).toHaveLength(2);
  expect(screen.getAllByText(noticePattern)).toHaveLength(2);
});
