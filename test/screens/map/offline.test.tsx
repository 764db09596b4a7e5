import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { NOON_MS } from '../../factories/weather';
import { closeApp, launchApp, pressControl } from '../support/launchApp';
import { listFeatures, listVisibleRasters } from '../support/nativeMap';
import { phone } from '../support/phone';

async function relaunchOffline(elapsedMs: number) {
  await launchApp();
  await closeApp();
  phone.setConnected(false);
  jest.setSystemTime(NOON_MS + elapsedMs);
  await launchApp();
}

function getDrawnData() {
  return {
    markers: listFeatures('weather-markers').map(({ properties }) => properties),
    rasters: listVisibleRasters().map(({ paint }) => paint),
  };
}

test('draws the cached layer and radar in airplane mode', async () => {
  await relaunchOffline(10 * MINUTE_MS);

  expect(getDrawnData()).toMatchObject({
    markers: [{ label: '29°', opacity: 1 }],
    rasters: [{ 'raster-saturation': 0 }],
  });
});

test('shows the offline bar with the time of the last update', async () => {
  await relaunchOffline(10 * MINUTE_MS);

  expect(screen.getByText('Offline · updated 12:00')).toBeOnTheScreen();
});

test('does not call cached data unavailable in airplane mode', async () => {
  await relaunchOffline(10 * MINUTE_MS);

  expect(screen.queryByText('Data unavailable')).toBeNull();
});

test('greys out data that is over an hour old', async () => {
  await relaunchOffline(61 * MINUTE_MS);

  expect(getDrawnData()).toMatchObject({
    markers: [{ color: '#4F6885', opacity: 0.5 }],
    rasters: [{ 'raster-saturation': -1 }],
  });
});

test('draws no data that is over 24 hours old', async () => {
  await relaunchOffline(25 * HOUR_MS);

  expect(getDrawnData()).toEqual({ markers: [], rasters: [] });
});

test('says "Data unavailable" on the layer whose source fails', async () => {
  phone.api.failRoute('/v1/layers/wind');

  await launchApp('/?layer=wind');

  expect(screen.getByTestId('layer-status')).toHaveTextContent(/Data unavailable/);
});

test('shows no warning on a healthy layer while another source fails', async () => {
  await launchApp();
  phone.api.failRoute('/v1/layers/wind');

  await pressControl('Refresh');

  expect(screen.queryByText(/Data unavailable|Offline/)).toBeNull();
});

test('loads a failed layer on Retry', async () => {
  const restoreRoute = phone.api.failRoute('/v1/layers/temperature');
  await launchApp();

  restoreRoute();
  await pressControl('Retry');

  expect(getDrawnData().markers).toMatchObject([{ label: '29°' }]);
});

test('says that the phone is offline when there is no cache', async () => {
  phone.setConnected(false);

  await launchApp();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
