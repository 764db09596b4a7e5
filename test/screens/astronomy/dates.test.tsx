import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../core/time/durations';
import { advanceTime, changePhone, closeApp, launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';
import { readGroup } from './readGroup';

const LAST_MINUTE_MS = Date.parse('2027-01-18T23:59:00+08:00');

async function chooseNationalDay() {
  await pressControl('Choose a date');
  await pressControl('January 2027');
  await pressControl('Aug');
  await pressControl(/Monday 9 August 2027/, 'radio');
}

async function openUncachedDateOffline() {
  await launchApp('/sun');
  await changePhone(() => phone.setConnected(false));
  await pressControl(/^Earliest sunrise/);
}

function getSelectedDateLabel() {
  return screen.getByRole('radio', { checked: true }).props.accessibilityLabel;
}

test('shows the sunset of a date months away, without a countdown or a marker', async () => {
  await launchApp('/sun');

  await chooseNationalDay();

  expect(readGroup(/^Sunset (at|in)/)).toBe('Sunset at 19:15 Mon 9 Aug · First light 06:44');
  expect(screen.queryByText('Now', { includeHiddenElements: true })).toBeNull();
});

test('returns to today from another date', async () => {
  await launchApp('/sun');
  await pressControl(/^Earliest sunrise/);

  await pressControl('Return to today');

  expect(getSelectedDateLabel()).toBe('Today, Monday 18 January 2027, Waxing Gibbous');
});

test('today rolls over at Singapore midnight', async () => {
  jest.setSystemTime(LAST_MINUTE_MS);
  await launchApp('/sun');
  await pressControl(/^Today/, 'radio');

  await advanceTime(MINUTE_MS);

  expect(getSelectedDateLabel()).toBe('Today, Tuesday 19 January 2027, Waxing Gibbous');
});

test('another date stays selected across midnight', async () => {
  jest.setSystemTime(LAST_MINUTE_MS);
  await launchApp('/sun');
  await pressControl(/Friday 22 January/, 'radio');

  await advanceTime(MINUTE_MS);

  expect(getSelectedDateLabel()).toBe('Friday 22 January 2027, Full Moon');
});

test.each([
  ['/sun', 'Through 2027'],
  ['/moon', 'Next phases'],
  ['/tides', 'Next very high tides'],
  ['/night-sky', 'Coming up'],
])('%s is complete offline 7 days after the last connection', async (path, lastCardTitle) => {
  await launchApp('/');
  await closeApp();
  phone.setConnected(false);
  jest.setSystemTime(Date.parse('2027-01-25T12:00:00+08:00'));

  await launchApp(path);

  expect(screen.getByText(lastCardTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('an uncached date says that it needs a connection', async () => {
  await openUncachedDateOffline();

  expect(screen.getByText('Connect to load the sun, moon and tides for Tue 2 Nov.')).toBeOnTheScreen();
});

test('an uncached date loads on reconnection', async () => {
  await openUncachedDateOffline();

  await changePhone(() => phone.setConnected(true));

  expect(readGroup('Sunrise')).toBe('Sunrise 06:46');
});

test('Retry loads a date whose request failed', async () => {
  await launchApp('/sun');
  const restoreRoute = phone.api.failRoute('/v1/astro');
  await pressControl(/^Earliest sunrise/);
  restoreRoute();

  await pressControl('Retry');

  expect(readGroup('Sunrise')).toBe('Sunrise 06:46');
});

test('Retry loads a card whose request failed', async () => {
  const restoreRoute = phone.api.failRoute('/v1/astro/year');
  await launchApp('/sun');
  restoreRoute();

  await pressControl(/Retry/);

  expect(screen.getByText('Through 2027')).toBeOnTheScreen();
});
