import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../core/time/durations';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import { LIGHT_COLORS } from '../../../theme/colors';
import { CHANGI } from '../../factories/coordinates';
import { createReading, createRegions, NOON_MS } from '../../factories/weather';
import { readGroup } from '../astronomy/readGroup';
import { changePhone, launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

test('shows the current weather', async () => {
  await launchApp('/today');

  expect(['29°', 'Humidity', 'Wind', 'Rain, 5 min', 'UV index', '24-hr PSI'].map(readGroup)).toEqual([
    'Singapore 12:00 29° H 32° L 24° Next 2 h Cloudy',
    'Humidity 78%',
    'Wind 12 km/h',
    'Rain, 5 min 0 mm',
    'UV index 7 High Forecast high: 8',
    '24-hr PSI 54 Moderate 1-hr PM2.5: 14 Normal',
  ]);
});

test('shows the station nearest to the chosen bookmark', async () => {
  phone.api.routes['/v1/layers/humidity'] = [
    createReading({ layer: 'humidity', value: 78 }),
    createReading({ layer: 'humidity', value: 91, stationId: 'S24', ...CHANGI }),
  ];
  await launchApp('/today', { bookmarks: [{ name: 'Home' }, { name: 'Airport', ...CHANGI }] });

  await pressControl('Airport', 'radio');

  expect(readGroup('Humidity')).toBe('Humidity 91%');
});

test('highlights PM2.5 above Normal while PSI is Moderate', async () => {
  phone.api.routes['/v1/regions'] = createRegions().map((region) => ({
    ...region,
    psi24h: 91,
    pm25_1h: 202,
  }));

  await launchApp('/today');

  expect(screen.getByText(/1-hr PM2.5: 202\sHigh/)).toHaveStyle({ color: LIGHT_COLORS.warningText });
});

test('marks only the card whose source failed', async () => {
  phone.api.failRoute('/v1/uv');

  await launchApp('/today');

  expect(readGroup('Data unavailable')).toBe('UV index – Forecast high: 8 Data unavailable');
});

test('greys out only the reading that is over an hour old', async () => {
  const timestamp = formatTimestamp(NOON_MS - 2 * HOUR_MS);
  phone.api.routes['/v1/layers/humidity'] = [createReading({ layer: 'humidity', value: 78, timestamp })];

  await launchApp('/today');

  expect(screen.getByText('78%')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
  expect(screen.getByText('29°')).toHaveStyle({ color: LIGHT_COLORS.textHeading });
});

test('shows one offline bar for all the cards', async () => {
  await launchApp('/today');

  await changePhone(() => phone.setConnected(false));

  expect(screen.getAllByText('Offline · updated 12:00')).toHaveLength(1);
});
