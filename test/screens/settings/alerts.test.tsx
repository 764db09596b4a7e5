import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { isSwitchOn, launchApp, pressControl, setSwitch } from '../support/launchApp';
import { phone } from '../support/phone';

const BLOCKED_MESSAGE = 'Notifications blocked — open system settings';

test('opens Bookmarks from the Rain alerts row', async () => {
  await launchApp('/settings');

  await pressControl('Rain alerts');

  expect(screen.getByRole('heading', { name: 'Bookmarks' })).toBeOnTheScreen();
});

test.each([
  [0, 'Off'],
  [1, '1 place'],
  [2, '2 places'],
])('summarizes %i rain alerts as "%s"', async (alertCount, expectedText) => {
  const bookmarks = [{ rainAlert: false }, ...Array(alertCount).fill({ rainAlert: true })];

  await launchApp('/settings', { bookmarks });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe.each([
  ['PSI haze alert', { psiAlert: true, hotspotAlert: false }],
  ['Hotspot alert', { psiAlert: false, hotspotAlert: true }],
])('%s', (label, expectedSubscription) => {
  test('subscribes when switched on', async () => {
    await launchApp('/settings');

    await setSwitch(label, true);

    expect(phone.api.subscription).toMatchObject(expectedSubscription);
  });

  test('stays on under the blocked notice when permission is denied', async () => {
    phone.notificationPermission.answer = 'denied';
    await launchApp('/settings');

    await setSwitch(label, true);

    expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
    expect(isSwitchOn(label)).toBe(true);
  });
});

test('deletes the subscription when the last alert is switched off', async () => {
  await launchApp('/settings');
  await setSwitch('PSI haze alert', true);

  await setSwitch('PSI haze alert', false);

  expect(phone.api.countRequests('DELETE /v1/subscription')).toBe(1);
});

test('opens the system settings from the blocked notice', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  phone.notificationPermission.status = 'denied';
  await launchApp('/settings', { settings: { psiAlert: true } });

  await pressControl(BLOCKED_MESSAGE);

  expect(openSettings).toHaveBeenCalledTimes(1);
});
