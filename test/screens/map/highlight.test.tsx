import { screen } from '@testing-library/react-native';
import { speak, stop } from 'expo-speech';
import { launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

const SENTENCE = '29°C, Cloudy, PSI 54, UV 7';

test('shows temperature, nowcast, PSI and UV in the marquee', async () => {
  await launchApp();

  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test('leaves a missing part out of the marquee', async () => {
  phone.api.failRoute('/v1/regions');

  await launchApp();

  expect(screen.getByText('29°C, Cloudy, UV 7')).toBeOnTheScreen();
});

test.each([
  ['the GPS position', 'granted', [{ name: 'Office' }], 'Bishan'],
  ['the first bookmark', 'denied', [{ name: 'Office' }, { name: 'Home' }], 'Office'],
  ['the island centre', 'denied', [], 'Singapore'],
])('describes %s', async (_description, permissionStatus, bookmarks, expectedLabel) => {
  phone.locationPermission.status = permissionStatus;

  await launchApp('/', { bookmarks });

  expect(
    screen.getByRole('button', { name: `Weather Today, ${expectedLabel}: ${SENTENCE}` }),
  ).toBeOnTheScreen();
});

test('speaks the marquee sentence', async () => {
  await launchApp();

  await pressControl('Read the weather aloud');

  expect(speak).toHaveBeenCalledWith(SENTENCE, expect.anything());
});

test('stops speaking on a second press', async () => {
  await launchApp();
  await pressControl('Read the weather aloud');

  await pressControl('Stop reading');

  expect(stop).toHaveBeenCalledTimes(1);
});

test('says so when the speech engine fails', async () => {
  speak.mockImplementationOnce((_text, { onError }) => onError(new Error('No engine')));
  await launchApp();

  await pressControl('Read the weather aloud');

  expect(screen.getByText("Couldn't read aloud on this phone")).toBeOnTheScreen();
});

test('hides the speaker when text-to-speech is off', async () => {
  await launchApp('/', { settings: { tts: false } });

  expect(screen.queryByRole('button', { name: 'Read the weather aloud' })).toBeNull();
});

test('hides the sentence when the marquee is off', async () => {
  await launchApp('/', { settings: { marquee: false } });

  expect(screen.queryByText(SENTENCE)).toBeNull();
});

test('keeps the speaker when the marquee is off', async () => {
  await launchApp('/', { settings: { marquee: false } });

  expect(screen.getByRole('button', { name: 'Read the weather aloud' })).toBeOnTheScreen();
});

test('leaves an old figure out of a current sentence', async () => {
  phone.api.routes['/v1/uv'] = { value: 1, timestamp: '2027-01-18T09:00:00+08:00' };

  await launchApp();

  expect(screen.getByText('29°C, Cloudy, PSI 54')).toBeOnTheScreen();
});

test("opens Weather Today for the marquee's own location", async () => {
  await launchApp('/today', { bookmarks: [{ name: 'Home' }, { name: 'Office' }] });
  await pressControl('Office', 'radio');
  await pressControl('Back');

  await pressControl(/^Weather Today, Home/);

  expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
});
