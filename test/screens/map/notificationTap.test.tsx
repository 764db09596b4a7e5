import { screen } from '@testing-library/react-native';
import { createBookmarkDeepLink, createLayerDeepLink } from '../../../core/deepLinks';
import { createBookmark } from '../../../dev/harness/userDataSeed';
import { BEDOK_JETTY, JOHOR_BAHRU } from '../../factories/coordinates';
import { changePhone, launchApp, pressControl } from '../support/launchApp';
import { finishLoadingMap, getLastCameraStop, panMapTo } from '../support/nativeMap';
import { phone } from '../support/phone';

const JETTY = createBookmark({ ...BEDOK_JETTY, name: 'Jetty', rainAlert: true });
const JETTY_LINK = createBookmarkDeepLink(JETTY.id);

function tapNotification(deepLink: string) {
  return changePhone(() => phone.events.emit('notificationTap', deepLink));
}

beforeEach(() => {
  phone.notificationPermission.status = 'granted';
  phone.api.rainState = 'raining';
});

test("opens the bookmark's callout from a cold start", async () => {
  phone.launchDeepLink = JETTY_LINK;

  await launchApp('/', { bookmarks: [JETTY] });

  expect(screen.getByTestId('callout')).toHaveTextContent(/Jetty.*Raining.*Cloudy/);
});

test('centres the map on the bookmark', async () => {
  await launchApp('/', { bookmarks: [JETTY] });
  await finishLoadingMap();

  await tapNotification(JETTY_LINK);

  expect(getLastCameraStop().center).toEqual([103.9418, 1.3063]);
});

test('returns to the map from another screen', async () => {
  await launchApp('/', { bookmarks: [JETTY] });
  await pressControl('Bookmarks');

  await tapNotification(JETTY_LINK);

  expect(screen.getByTestId('callout')).toHaveTextContent(/Jetty/);
});

test('opens the same bookmark a second time', async () => {
  await launchApp('/', { bookmarks: [JETTY] });
  await tapNotification(JETTY_LINK);
  await panMapTo(JOHOR_BAHRU);

  await tapNotification(JETTY_LINK);

  expect(screen.getByTestId('callout')).toHaveTextContent(/Jetty/);
});

test('says so when the bookmark has been deleted', async () => {
  await launchApp();

  await tapNotification(JETTY_LINK);

  expect(screen.getByText('That place is no longer saved')).toBeOnTheScreen();
});

test('opens the PSI layer for a haze push', async () => {
  await launchApp();

  await tapNotification(createLayerDeepLink('psi'));

  expect(screen.getByRole('radio', { name: 'PSI' })).toBeChecked();
});
