import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { BEDOK_JETTY, JOHOR_BAHRU } from '../../factories/coordinates';
import { pressDialogButton } from '../support/dialogs';
import { advanceTime, closeApp, isSwitchOn, launchApp, pressControl, setSwitch } from '../support/launchApp';
import { dragMapTo, listFeatures, longPressMap, panMapTo } from '../support/nativeMap';
import { phone } from '../support/phone';

const FULL_LIST = Array(20).fill({});

async function saveAs(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

async function saveLongPressedPoint(coordinate, name) {
  await launchApp();
  await longPressMap(coordinate);
  await pressControl('Save location');
  await saveAs(name);
}

const listPinCoordinates = () => listFeatures('user-markers').map(({ geometry }) => geometry.coordinates);

test('saves a long-pressed point', async () => {
  await saveLongPressedPoint(BEDOK_JETTY, 'Jetty');

  expect(listPinCoordinates()).toEqual([[103.9418, 1.3063]]);
});

test('lists a new bookmark with its rain alert off', async () => {
  await saveLongPressedPoint(SINGAPORE_CENTER, 'Office');

  await pressControl('Bookmarks');

  expect(isSwitchOn('Rain alert for Office')).toBe(false);
});

test('keeps a new bookmark across a restart', async () => {
  await saveLongPressedPoint(SINGAPORE_CENTER, '  Office ');

  await closeApp();
  await launchApp('/bookmarks');

  expect(screen.getByText('Office')).toBeOnTheScreen();
});

test('refuses a long press in Johor', async () => {
  await launchApp();

  await longPressMap(JOHOR_BAHRU);

  expect(screen.getByText('Choose a place in Singapore')).toBeOnTheScreen();
});

test('does not offer to save a point in Johor', async () => {
  await launchApp();

  await longPressMap(JOHOR_BAHRU);

  expect(screen.queryByText('Save location')).toBeNull();
});

test('saves the point that the picker was dragged to', async () => {
  await launchApp('/bookmarks');
  await pressControl('Add');

  await panMapTo(BEDOK_JETTY);
  await saveAs('Jetty');

  expect(listPinCoordinates()).toEqual([[103.9418, 1.3063]]);
});

test('saves nothing when the picker is dragged to Johor', async () => {
  await launchApp('/bookmarks/new');

  await panMapTo(JOHOR_BAHRU);
  await saveAs('City Square');

  expect(listPinCoordinates()).toEqual([]);
});

test('subscribes a bookmark that is saved with its rain alert on', async () => {
  await launchApp('/bookmarks/new');

  await setSwitch('Rain alert', true);
  await saveAs('Office');

  expect(phone.api.subscription.bookmarks).toMatchObject([{ name: 'Office' }]);
});

test.each([
  ['blank', '  ', 'Enter a name for this place'],
  ['41-character', 'a'.repeat(41), 'Use 40 characters or fewer'],
])('explains why a %s name cannot be saved', async (_description, name, expectedMessage) => {
  await launchApp('/bookmarks/new');

  await saveAs(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('announces a name error to screen readers', async () => {
  await launchApp('/bookmarks/new');

  await saveAs('');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name for this place');
});

test('refuses a 21st bookmark from the map', async () => {
  await launchApp('/', { bookmarks: FULL_LIST });

  await longPressMap(BEDOK_JETTY);

  expect(screen.getByText('Limit of 20 places reached')).toBeOnTheScreen();
});

test('refuses a 21st bookmark from the list', async () => {
  await launchApp('/bookmarks', { bookmarks: FULL_LIST });

  await pressControl('Add');

  expect(screen.getByText('Limit of 20 places reached')).toBeOnTheScreen();
});

test.each([
  ['Cancel', true],
  ['Discard', false],
])(
  'asks before dropping a typed name: after %s, the picker being open is %s',
  async (answer, expectedIsOpen) => {
    await launchApp('/bookmarks/new');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Offi');
    await pressControl('Cancel');

    await pressDialogButton(answer);

    expect(screen.queryByDisplayValue('Offi') !== null).toBe(expectedIsOpen);
  },
);

test('saves the point under the pin while the map is still moving', async () => {
  await launchApp('/bookmarks/new');

  await dragMapTo(BEDOK_JETTY);
  await saveAs('Jetty');

  expect(listPinCoordinates()).toEqual([[103.9418, 1.3063]]);
});

test('warns on the map when a new bookmark cannot be stored', async () => {
  phone.isDiskFull = true;

  await saveLongPressedPoint(BEDOK_JETTY, 'Jetty');
  await advanceTime();

  expect(screen.getByText(/Changes aren't saved yet/)).toBeOnTheScreen();
});

test("warns on the map when a new bookmark's alert is blocked", async () => {
  phone.notificationPermission.answer = 'denied';
  await launchApp('/bookmarks/new');

  await setSwitch('Rain alert', true);
  await saveAs('Office');

  expect(screen.getByText('Notifications blocked — open system settings')).toBeOnTheScreen();
});
