import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Switch } from 'react-native';
import { USER_DATA_STORAGE_KEY } from '../../../dev/harness/userDataSeed';
import { pressDialogButton } from '../support/dialogs';
import { launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

test('opens the saved bookmarks on Retry after a failed read', async () => {
  jest.spyOn(phone.services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await launchApp('/bookmarks', { bookmarks: [{ name: 'Office' }] });

  await pressControl('Retry');

  expect(screen.getByText('Office')).toBeOnTheScreen();
});

test('keeps unreadable data when starting afresh is cancelled', async () => {
  phone.storageItems.set(USER_DATA_STORAGE_KEY, '{"bookmarks":');
  await launchApp();

  await pressControl('Start afresh');
  await pressDialogButton('Cancel');

  expect(phone.storageItems.get(USER_DATA_STORAGE_KEY)).toBe('{"bookmarks":');
});

test('opens the map when starting afresh is confirmed', async () => {
  phone.storageItems.set(USER_DATA_STORAGE_KEY, '{"bookmarks":');
  await launchApp();

  await pressControl('Start afresh');
  await pressDialogButton('Erase');

  expect(screen.getByText('Radar 12:00')).toBeOnTheScreen();
});

test('leads from an unknown route to the map', async () => {
  await launchApp('/unknown');

  await pressControl('Open the map');

  expect(screen.getByText('Radar 12:00')).toBeOnTheScreen();
});

test('recovers from a crashed screen on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderSwitch = jest.fn(() => {
    throw new Error('Render failed');
  });
  await launchApp('/', { bookmarks: [{}], services: { Switch: renderSwitch } });
  await pressControl('Bookmarks');

  renderSwitch.mockReturnValue(<Switch />);
  await pressControl('Retry');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('loads the basemap on Retry after a failure', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
  await launchApp();

  await pressControl(/Couldn't open the map/);

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
