import { screen } from '@testing-library/react-native';
import { WEATHER_SOURCE_PATHS } from '../../../core/weather/weatherCache';
import { dragChart } from '../astronomy/chartActions';
import { readGroup } from '../astronomy/readGroup';
import { launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

test('shows sunrise, sunset, the moon phase and the next four tides without a tap', async () => {
  // A UV index of 7 would also be labelled "High".
  phone.api.routes['/v1/uv'].value = 4;
  await launchApp('/today');

  expect(
    ['Sunrise', 'Sunset', 'Waxing Gibbous', 'Low', 'High', 'Tue low', 'Tue high'].map(readGroup),
  ).toEqual([
    'Sunrise 07:13',
    'Sunset 19:17',
    'Waxing Gibbous 75% illuminated Full moon on Fri 22 Jan',
    'Low 13:09 1.0 m',
    'High 20:08 2.3 m',
    'Tue low 01:00 1.9 m',
    'Tue high 07:03 2.7 m',
  ]);
});

test('shows astronomy while every weather source is down', async () => {
  Object.values(WEATHER_SOURCE_PATHS).forEach((path) => phone.api.failRoute(path));

  await launchApp('/today');

  expect(screen.getByText('Sunset in 7 h 17 min')).toBeOnTheScreen();
});

test('moves the moon and the tide with a drag on the sun chart', async () => {
  await launchApp('/today');

  await dragChart('Sun chart', 22);

  expect(readGroup('At 22:00')).toBe('At 22:00 63° up NNW');
  expect(readGroup(/and falling/)).toBe('2.1 m and falling Low tide in 3 h');
});

test('opens a detail screen at the selected date', async () => {
  await launchApp('/today');
  await pressControl(/Saturday 23 January/, 'radio');

  await pressControl('Tide · Tanjong Pagar details');

  expect(screen).toHavePathname('/tides');
  expect(readGroup('Low 0.1 m at 18:16')).toBe('Low 0.1 m at 18:16 Sat 23 Jan · High at 11:14');
});

test('starts at today on the next visit from the map', async () => {
  await launchApp('/today');
  await pressControl(/Saturday 23 January/, 'radio');
  await pressControl('Back');

  await pressControl('Astronomy');

  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
});
