import { screen } from '@testing-library/react-native';
import { closeApp, isSwitchOn, launchApp, pressControl, setSwitch } from '../support/launchApp';

test('opens the map on the chosen default layer after a restart', async () => {
  await launchApp('/settings');
  await pressControl('Default layer');
  await pressControl('Wind', 'radio');

  await closeApp();
  await launchApp();

  expect(screen.getByRole('radio', { name: 'Wind' })).toBeChecked();
});

test('marks the saved default layer in the list', async () => {
  await launchApp('/settings', { settings: { defaultLayer: 'pm25' } });

  await pressControl('Default layer');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('PM2.5');
});

test('removes the marquee from the map when it is switched off', async () => {
  await launchApp();
  const [marquee] = screen.getAllByText(/^29°C, Cloudy/, { includeHiddenElements: true });
  await pressControl('Settings');

  await setSwitch('Marquee', false);
  await pressControl('Back');

  expect(marquee).not.toBeOnTheScreen();
});

test('removes the speaker from the map when text-to-speech is switched off', async () => {
  await launchApp();
  const speaker = screen.getByLabelText('Read the weather aloud');
  await pressControl('Settings');

  await setSwitch('Text-to-speech', false);
  await pressControl('Back');

  expect(speaker).not.toBeOnTheScreen();
});

test.each(['Marquee', 'Text-to-speech'])('has %s on by default', async (label) => {
  await launchApp('/settings');

  expect(isSwitchOn(label)).toBe(true);
});

test('states the units', async () => {
  await launchApp('/settings');

  expect(screen.getByText('°C, km/h')).toBeOnTheScreen();
});
