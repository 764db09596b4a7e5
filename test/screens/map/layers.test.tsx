import { screen } from '@testing-library/react-native';
import { BEDOK_JETTY } from '../../factories/coordinates';
import { createReading, createRegions } from '../../factories/weather';
import { launchApp, pressControl } from '../support/launchApp';
import { listFeatures, pressFeature, pressMap } from '../support/nativeMap';
import { phone } from '../support/phone';

function listMarkers() {
  return listFeatures('weather-markers').map(({ properties }) => properties);
}

test.each([
  ['PSI', 'North 54'],
  ['PM2.5', 'North 14'],
  ['Visibility', '10+'],
  ['Wind', '12'],
  ['Humidity', '78'],
  ['Temperature', '29°'],
])('labels a %s marker "%s"', async (layerLabel, expectedLabel) => {
  await launchApp();

  await pressControl(layerLabel, 'radio');

  expect(listMarkers()[0].label).toBe(expectedLabel);
});

test('opens on the default layer of the settings', async () => {
  await launchApp('/', { settings: { defaultLayer: 'humidity' } });

  expect(screen.getByRole('radio', { name: 'Humidity' })).toBeChecked();
});

test('points the arrow of a wind from the north to the south', async () => {
  phone.api.routes['/v1/layers/wind'] = [createReading({ layer: 'wind', value: 9, windDirectionDegrees: 0 })];
  await launchApp();

  await pressControl('Wind', 'radio');

  expect(listMarkers()).toMatchObject([{ imageId: 'light-windArrow', rotationDegrees: 180 }]);
});

test('draws calm wind without an arrow', async () => {
  phone.api.routes['/v1/layers/wind'] = [
    createReading({ layer: 'wind', value: 0, windDirectionDegrees: 90 }),
  ];

  await launchApp('/?layer=wind');

  expect(listMarkers()).toMatchObject([{ imageId: 'light-stationBubble', label: '0' }]);
});

test('draws a dry gauge as a dot and a wet one with its value', async () => {
  phone.api.routes['/v1/layers/rainfall'] = [
    createReading({ value: 0 }),
    createReading({ stationId: 'S08', value: 0.197 }),
  ];

  await launchApp('/?layer=rainfall');

  expect(listMarkers()).toMatchObject([{ kind: 'dot' }, { kind: 'bubble', label: '0.2' }]);
});

test('hides the marker of a station without a value', async () => {
  phone.api.routes['/v1/layers/temperature'] = [
    createReading({ value: null }),
    createReading({ stationId: 'S24', value: 30 }),
  ];

  await launchApp();

  expect(listMarkers()).toMatchObject([{ id: 'S24' }]);
});

test('labels the PSI layer "24-hr" when there is no 1-hour value', async () => {
  await launchApp('/?layer=psi');

  expect(screen.getByText('24-hr PSI · 12:00')).toBeOnTheScreen();
});

test('prefers the 1-hour PSI', async () => {
  phone.api.routes['/v1/regions'] = createRegions().map((region) => ({ ...region, psi1h: 120 }));

  await launchApp('/?layer=psi');

  expect(listMarkers()[0]).toMatchObject({ label: 'North 120', secondaryLabel: 'Unhealthy' });
});

test('shows the Sumatra hotspot count with the PSI layer', async () => {
  await launchApp('/?layer=psi');

  expect(screen.getByText('Sumatra hotspots: 34 on 17 Jan')).toBeOnTheScreen();
});

test('replaces the station markers with nowcast icons', async () => {
  await launchApp();

  await pressControl('Nowcast', 'switch');

  expect(listMarkers()).toMatchObject([{ id: 'Bishan', imageId: 'light-cloudy' }]);
});

test("shows a pressed marker's station name, value and time", async () => {
  await launchApp('/?layer=wind');

  await pressFeature(listFeatures('weather-markers')[0]);

  expect(screen.getByTestId('callout')).toHaveTextContent(/Macritchie Reservoir.*12 km\/h.*from NE · 12:00/);
});

test('closes the callout on a press elsewhere', async () => {
  await launchApp();
  await pressFeature(listFeatures('weather-markers')[0]);

  await pressMap(BEDOK_JETTY);

  expect(screen.queryByTestId('callout')).toBeNull();
});

test('gives screen readers the markers as text', async () => {
  await launchApp();

  expect(screen.getByLabelText('Map of Singapore. Macritchie Reservoir: 29.4°C')).toBeOnTheScreen();
});
