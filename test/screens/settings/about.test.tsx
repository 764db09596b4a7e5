import { screen } from '@testing-library/react-native';
import { TIDE_ATTRIBUTION } from '../../../core/astronomy/credits';
import { launchApp, pressControl } from '../support/launchApp';

const REQUIRED_CREDITS = [
  '© OpenStreetMap contributors',
  'Singapore Open Data Licence',
  'GeoNames',
  'OurAirports',
  TIDE_ATTRIBUTION,
  'Astronomy Engine',
  'Clementine',
  'SIL Open Font License',
  'Phosphor',
  'MapLibre',
];

test('opens the account of what the server stores from Settings', async () => {
  await launchApp('/settings');

  await pressControl('About Raintree');

  expect(screen.getByRole('heading', { name: 'What our server stores' })).toBeOnTheScreen();
});

test("shows the app's version", async () => {
  await launchApp('/about', { services: { appVersion: '2.3.4' } });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('credits every bundled work', async () => {
  await launchApp('/about');

  const missingCredits = REQUIRED_CREDITS.filter(
    (text) => screen.queryByText(text, { exact: false }) === null,
  );
  expect(missingCredits).toEqual([]);
});
