import { screen } from '@testing-library/react-native';
import { BEDOK_JETTY, JOHOR_BAHRU } from '../../factories/coordinates';
import { changePhone, launchApp, pressControl } from '../support/launchApp';
import { finishLoadingMap, getInitialCamera, getLastCameraStop, panMapTo } from '../support/nativeMap';
import { phone } from '../support/phone';

async function startFollowing() {
  await launchApp();
  await finishLoadingMap();
  await panMapTo(BEDOK_JETTY);
  jest.clearAllMocks();
  await pressControl('Follow GPS', 'switch');
}

test('does not ask for location permission at launch', async () => {
  await launchApp();

  expect(phone.locationPermission.promptCount).toBe(0);
});

test('shows a toast when location permission is denied', async () => {
  phone.locationPermission.answer = 'denied';

  await startFollowing();

  expect(screen.getByText('Location off — showing all of Singapore')).toBeOnTheScreen();
});

test('fits the whole island when location permission is denied', async () => {
  phone.locationPermission.answer = 'denied';

  await startFollowing();

  expect(getLastCameraStop()).toMatchObject(getInitialCamera());
});

test('treats disabled location services as location off', async () => {
  phone.areLocationServicesOn = false;

  await startFollowing();

  expect(screen.getByText('Location off — showing all of Singapore')).toBeOnTheScreen();
});

test('moves the camera with the phone', async () => {
  await startFollowing();

  await changePhone(() => phone.setPosition({ lat: 1.33, lon: 103.74 }));

  expect(getLastCameraStop().center).toEqual([103.74, 1.33]);
});

test('falls back to the whole island when the phone leaves Singapore', async () => {
  await startFollowing();

  await changePhone(() => phone.setPosition(JOHOR_BAHRU));

  expect(getLastCameraStop()).toMatchObject(getInitialCamera());
});

test.each([
  ['a pan', () => panMapTo(JOHOR_BAHRU)],
  ['Fit', () => pressControl('Fit to Singapore')],
])('stops following after %s', async (_description, performAction) => {
  await startFollowing();

  await performAction();

  expect(screen.getByRole('switch', { name: 'Follow GPS' })).not.toBeChecked();
});

test.each([
  ['in the background', () => changePhone(() => phone.setInForeground(false))],
  ['under another screen', () => pressControl('Bookmarks')],
])('stops the GPS %s', async (_description, leaveMap) => {
  await startFollowing();

  await leaveMap();

  expect(phone.isGpsRunning()).toBe(false);
});

test('restarts the GPS on returning to the map', async () => {
  await startFollowing();
  await pressControl('Bookmarks');

  await pressControl('Back');

  expect(phone.isGpsRunning()).toBe(true);
});
