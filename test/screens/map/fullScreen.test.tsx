import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { changePhone, launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

test('leaves the exit as the only button', async () => {
  await launchApp();

  await pressControl('Full screen');

  expect(screen.getByRole('button')).toHaveAccessibleName('Exit full screen');
});

test.each(['Radar 12:00', '© OpenStreetMap contributors · URA, SLA', 'Offline · updated 12:00'])(
  'keeps "%s" on screen',
  async (expectedText) => {
    await launchApp();
    await changePhone(() => phone.setConnected(false));

    await pressControl('Full screen');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('exits on the hardware Back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  await pressControl('Full screen');

  const [, pressBack] = addEventListener.mock.lastCall;
  await changePhone(pressBack);

  expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
});
