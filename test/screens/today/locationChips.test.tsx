import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

test('selects Singapore over the GPS position', async () => {
  phone.locationPermission.status = 'granted';
  await launchApp('/today');

  await pressControl('Singapore', 'radio');

  expect(screen.getByRole('radio', { name: 'Singapore' })).toBeChecked();
});
