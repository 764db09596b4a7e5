import { screen } from '@testing-library/react-native';
import { setNotificationChannelAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { MINUTE_MS } from '../../../core/time/durations';
import {
  advanceTime,
  changePhone,
  isSwitchOn,
  launchApp,
  pressControl,
  setSwitch,
} from '../support/launchApp';
import { phone } from '../support/phone';

const BLOCKED_MESSAGE = 'Notifications blocked — open system settings';

async function turnOnRainAlert() {
  await launchApp('/bookmarks', { bookmarks: [{ name: 'Office' }] });
  await setSwitch('Rain alert for Office', true);
}

test('registers the bookmark with the device token', async () => {
  await turnOnRainAlert();

  expect(phone.api.subscription).toMatchObject({
    pushToken: 'token-1',
    platform: Platform.OS,
    bookmarks: [{ name: 'Office' }],
  });
});

test('authorises with a secret of 64 hex characters', async () => {
  const handleRequest = jest.fn();
  phone.api.routes['/v1/subscription'] = handleRequest;

  await turnOnRainAlert();

  expect(handleRequest.mock.lastCall[0].headers.get('Authorization')).toMatch(/^Bearer [0-9a-f]{64}$/);
});

test.each(['rain', 'haze'])('creates the %s notification channel', async (channelId) => {
  await turnOnRainAlert();

  expect(setNotificationChannelAsync).toHaveBeenCalledWith(channelId, expect.anything());
});

test('shows the rain state that the server reports', async () => {
  phone.api.rainState = 'raining';

  await turnOnRainAlert();

  expect(screen.getByText('Raining')).toBeOnTheScreen();
});

test('shows "No data" once the rain state is over 20 minutes old', async () => {
  await turnOnRainAlert();

  await changePhone(() => phone.setConnected(false));
  await advanceTime(21 * MINUTE_MS);

  expect(screen.getByText('No data')).toBeOnTheScreen();
});

test('keeps the switch on when permission is denied', async () => {
  phone.notificationPermission.answer = 'denied';

  await turnOnRainAlert();

  expect(isSwitchOn('Rain alert for Office')).toBe(true);
});

test('links to the system settings when permission is denied', async () => {
  phone.notificationPermission.answer = 'denied';
  await turnOnRainAlert();

  await pressControl(BLOCKED_MESSAGE);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('clears the blocked notice on return from the system settings', async () => {
  phone.notificationPermission.answer = 'denied';
  await turnOnRainAlert();

  await changePhone(() => phone.setInForeground(false));
  phone.notificationPermission.status = 'granted';
  await changePhone(() => phone.setInForeground(true));

  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
});

test('says that alerts will update later when the server is unreachable', async () => {
  phone.api.isReachable = false;

  await turnOnRainAlert();

  expect(screen.getByText("Alerts will update when you're back online")).toBeOnTheScreen();
});

test('offers Retry when the server refuses the subscription', async () => {
  const restoreRoute = phone.api.failRoute('/v1/subscription');
  await turnOnRainAlert();

  restoreRoute();
  await pressControl("Alerts couldn't be updated");

  expect(phone.api.subscription.bookmarks).toHaveLength(1);
});

test('says that a change is not saved on a full disk', async () => {
  phone.isDiskFull = true;

  await turnOnRainAlert();
  await advanceTime();

  expect(screen.getByText("Changes aren't saved yet. Free some storage on your phone.")).toBeOnTheScreen();
});

test('says when quiet hours end', async () => {
  await launchApp('/bookmarks', { bookmarks: [{}], settings: { quietStart: '11:00', quietEnd: '07:00' } });

  expect(screen.getByText('Quiet until 07:00')).toBeOnTheScreen();
});

test('updates the rain state when a push arrives', async () => {
  await turnOnRainAlert();
  phone.api.rainState = 'raining';

  await changePhone(() => phone.events.emit('notification'));

  expect(screen.getByText('Raining')).toBeOnTheScreen();
});

test('asks for permission from the blocked notice when it has never been asked', async () => {
  await launchApp('/bookmarks', { bookmarks: [{ rainAlert: true }] });

  await pressControl(BLOCKED_MESSAGE);

  expect(phone.api.subscription.bookmarks).toHaveLength(1);
});
