import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../support/launchApp';
import { readGroup } from './readGroup';

test.each([
  ['Day length', 'Day length 2 s longer than the day before 12 h 4 min'],
  ['First light', 'First light 06:51'],
  ['Rises', 'Rises 111° ESE'],
  ['Sets', 'Sets 250° WSW'],
  ['Latest sunset', 'Latest sunset Sat 13 Feb 19:21'],
])('Sun shows "%s"', async (label, expectedText) => {
  await launchApp('/sun');

  expect(readGroup(label)).toBe(expectedText);
});

test('Sun lists the periods of light', async () => {
  await launchApp('/sun');

  expect(screen.getAllByLabelText(/, morning /).map(({ props }) => props['aria-label'])).toEqual([
    'Golden hour, morning 07:00–07:43, evening 18:47–19:30',
    'Blue hour, morning 06:51–07:00, evening 19:30–19:39',
    'Civil, morning 06:51–07:13, evening 19:17–19:39',
    'Nautical, morning 06:26–06:51, evening 19:39–20:04',
    'Astronomical, morning 06:00–06:26, evening 20:04–20:30',
  ]);
});

test('Moon shows its figures', async () => {
  await launchApp('/moon');

  expect(['Age', 'Distance', 'Moonrise'].map(readGroup)).toEqual([
    'Age 10.3 days',
    'Distance 369,020 km',
    'Moonrise 14:55 ENE',
  ]);
});

test('Moon lists the next four phases', async () => {
  await launchApp('/moon');

  expect(['Full Moon', 'Last Quarter', 'New Moon', 'First Quarter'].map(readGroup)).toEqual([
    'Full Moon Fri 22 Jan, 20:18 In 4 days',
    'Last Quarter Fri 29 Jan, 18:56 In 11 days',
    'New Moon Sat 6 Feb, 23:57 In 19 days',
    'First Quarter Sun 14 Feb, 15:59 In 27 days',
  ]);
});

test('Moon shows a dash on a date without a moonrise', async () => {
  jest.setSystemTime(Date.parse('2027-01-28T12:00:00+08:00'));

  await launchApp('/moon');

  expect(readGroup('Moonrise')).toBe('Moonrise – Next day');
});

test('Tides lists 7 dates across the end of a month', async () => {
  jest.setSystemTime(Date.parse('2027-01-28T12:00:00+08:00'));

  await launchApp('/tides');

  const rowLabels = screen.getAllByLabelText(/, High \d/).map(({ props }) => props.accessibilityLabel);
  expect(rowLabels.map((label) => label.split(',')[0]).join(', ')).toBe(
    'Thu 28 Jan, Fri 29 Jan, Sat 30 Jan, Sun 31 Jan, Mon 1 Feb, Tue 2 Feb, Wed 3 Feb',
  );
});

test('Tides names the stage of the cycle', async () => {
  await launchApp('/tides');

  expect(readGroup('Neap tide')).toBe('Neap tide A smaller rise and fall');
});

test('Tides names the next spring tide', async () => {
  await launchApp('/tides');

  expect(readGroup('Next spring tide')).toBe('Next spring tide Sat 23 Jan');
});

test('Tides names the following spring tide on the first date of one', async () => {
  jest.setSystemTime(Date.parse('2027-01-23T12:00:00+08:00'));

  await launchApp('/tides');

  expect(readGroup('Next spring tide')).toBe('Next spring tide Sun 7 Feb');
});

test('Tides marks each very low tide as daylight or dark', async () => {
  await launchApp('/tides');

  await pressControl('Show all 14');

  expect(['15:32', '19:45'].map(readGroup)).toEqual([
    'Thu 18 Feb 15:32 Daylight 0.5 m',
    'Mon 25 Jan 19:45 Dark 0.3 m',
  ]);
});

test('Tides says when a date is outside the table', async () => {
  jest.setSystemTime(Date.parse('2037-01-01T12:00:00+08:00'));

  await launchApp('/tides');

  expect(screen.getByText('Tide predictions cover 2025 to 2036.')).toBeOnTheScreen();
});

test('Night sky says when and where each planet can be seen', async () => {
  await launchApp('/night-sky');

  expect(['21:23', '03:03', 'Mercury'].map(readGroup)).toEqual([
    'From 21:23 5° up, ENE',
    'Highest 03:03 77° up, N',
    'Mercury Too close to the sun Not visible',
  ]);
});

test('Night sky features an eclipse that is in progress after midnight', async () => {
  jest.setSystemTime(Date.parse('2029-01-01T00:30:00+08:00'));

  await launchApp('/night-sky');

  expect(screen.getAllByText(/eclipse$|planets? tonight/)[0]).toHaveTextContent('Total lunar eclipse');
});

test('Night sky opens the date of a coming event', async () => {
  await launchApp('/night-sky');

  await pressControl(/^Total lunar eclipse/);

  expect(screen.getByText('Night of Sun 31 Dec 2028')).toBeOnTheScreen();
});
