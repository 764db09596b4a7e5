import { screen } from '@testing-library/react-native';
import { BEDOK_JETTY } from '../../factories/coordinates';
import { launchApp, pressControl } from '../support/launchApp';
import {
  dragMapTo,
  finishCameraMove,
  listFeatures,
  longPressMap,
  panMapTo,
  pressFeature,
} from '../support/nativeMap';

/** 3 points east of the jetty at zoom 12. */
const JITTER_COORDINATE = { ...BEDOK_JETTY, lon: BEDOK_JETTY.lon + 0.0005 };

async function openSaveCallout() {
  await launchApp();
  await finishCameraMove(BEDOK_JETTY);
  await longPressMap(BEDOK_JETTY);
}

test('keeps the callout of a long press when the finger moves by 3 points', async () => {
  await openSaveCallout();

  await panMapTo(JITTER_COORDINATE);

  expect(screen.getByTestId('callout')).toBeOnTheScreen();
});

test.each([
  ['a drag', { ...BEDOK_JETTY, lon: BEDOK_JETTY.lon + 0.002 }, 12],
  ['a pinch', BEDOK_JETTY, 12.1],
])('closes the callout during %s', async (_description, center, zoom) => {
  await openSaveCallout();

  await dragMapTo(center, zoom);

  expect(screen.queryByTestId('callout')).toBeNull();
});

test('keeps following the GPS when a tap moves the map by 3 points', async () => {
  await launchApp();
  await pressControl('Follow GPS', 'switch');
  await finishCameraMove(BEDOK_JETTY);

  await panMapTo(JITTER_COORDINATE);

  expect(screen.getByRole('switch', { name: 'Follow GPS' })).toBeChecked();
});

test('selects a pressed pin when the map reports only the station beside it', async () => {
  await launchApp('/', { bookmarks: [{ name: 'Jetty', ...BEDOK_JETTY }] });
  const [stationFeature] = listFeatures('weather-markers');
  const [pinFeature] = listFeatures('user-markers');

  await pressFeature(stationFeature, pinFeature.geometry.coordinates);

  expect(screen.getByTestId('callout')).toHaveTextContent(/Jetty/);
});
