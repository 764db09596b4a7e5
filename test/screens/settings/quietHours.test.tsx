import { screen } from '@testing-library/react-native';
import { launchApp, setSwitch } from '../support/launchApp';
import { phone } from '../support/phone';
import { pickTime, readDisplayedTime } from './nativeTimePicker';

const START_FIELD = /^Quiet hours start/;
const END_FIELD = /^Quiet hours end/;
const QUIET_SETTINGS = { psiAlert: true, quietStart: '23:15', quietEnd: '06:30' };

beforeEach(() => {
  phone.notificationPermission.status = 'granted';
});

test('starts with 22:00 to 07:00 when switched on', async () => {
  await launchApp('/settings', { settings: { psiAlert: true } });

  await setSwitch('Quiet hours', true);

  expect(phone.api.subscription?.quiet).toEqual({ start: '22:00', end: '07:00' });
});

test('removes the quiet hours when switched off', async () => {
  await launchApp('/settings', { settings: QUIET_SETTINGS });

  await setSwitch('Quiet hours', false);

  expect(phone.api.subscription?.quiet).toBeNull();
});

test('opens the picker at the saved Singapore time, on a 24-hour clock', async () => {
  await launchApp('/settings', { settings: QUIET_SETTINGS });

  expect(await readDisplayedTime(START_FIELD)).toBe('23:15');
});

test('sends a picked start to the server in Singapore time', async () => {
  await launchApp('/settings', { settings: QUIET_SETTINGS });

  await pickTime(START_FIELD, '2025-01-01T13:45:00Z');

  expect(phone.api.subscription?.quiet).toEqual({ start: '21:45', end: '06:30' });
});

test('shows a picked end of midnight as 00:00', async () => {
  await launchApp('/settings', { settings: QUIET_SETTINGS });

  await pickTime(END_FIELD, '2025-01-01T00:00:00+08:00');

  expect(screen.getByRole('button', { name: END_FIELD })).toHaveTextContent('00:00');
});

test('discards the time of a cancelled picker', async () => {
  await launchApp('/settings', { settings: QUIET_SETTINGS });

  await pickTime(START_FIELD, '2025-01-01T21:45:00+08:00', { isCancelled: true });

  expect(await readDisplayedTime(START_FIELD)).toBe('23:15');
});

test.each([
  ['start', START_FIELD, '06:30'],
  ['end', END_FIELD, '23:15'],
])('refuses a new %s that equals the other time', async (_boundary, fieldName, timeOfDay) => {
  await launchApp('/settings', { settings: QUIET_SETTINGS });

  await pickTime(fieldName, `2025-01-01T${timeOfDay}:00+08:00`);

  expect(screen.getByText('Choose different start and end times')).toBeOnTheScreen();
  expect(phone.api.subscription?.quiet).toEqual({ start: '23:15', end: '06:30' });
});
