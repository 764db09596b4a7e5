import { fireEvent, screen } from '@testing-library/react-native';
import { BEDOK_JETTY } from '../../factories/coordinates';
import { createNowcastArea } from '../../factories/weather';
import { pressDialogButton } from '../support/dialogs';
import { launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

const EMPTY_MESSAGE = 'No saved places. Long-press the map or tap Add.';

function openList() {
  return launchApp('/bookmarks', { bookmarks: [{ ...BEDOK_JETTY, name: 'Jetty' }] });
}

async function typeNewName(name: string) {
  await openList();
  await pressControl(/^Jetty/);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

test('shows the empty state on a new install', async () => {
  await launchApp();

  await pressControl('Bookmarks');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('shows the nearest nowcast', async () => {
  phone.api.routes['/v1/nowcast'] = [
    createNowcastArea(),
    createNowcastArea({ area: 'Bedok', lat: 1.321, lon: 103.924, forecast: 'Fair (Day)' }),
  ];

  await openList();

  expect(screen.getByText('Fair · Bedok')).toBeOnTheScreen();
});

test('renames a bookmark', async () => {
  await typeNewName('Fishing spot');

  await pressControl('Save');

  expect(screen.getByText('Fishing spot')).toBeOnTheScreen();
});

test('refuses to rename a bookmark to a blank', async () => {
  await typeNewName(' ');

  await pressControl('Save');

  expect(screen.getByText('Enter a name for this place')).toBeOnTheScreen();
});

test('starts from the saved name after an edit was discarded', async () => {
  await typeNewName('Fishing');
  await pressControl('Close');
  await pressDialogButton('Discard');

  await pressControl(/^Jetty/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jetty');
});

test('shows a bookmark on the map', async () => {
  await openList();
  await pressControl(/^Jetty/);

  await pressControl('Show on map');

  expect(screen.getByTestId('callout')).toHaveTextContent(/Jetty/);
});

test('deletes a bookmark with the swipe action', async () => {
  await openList();

  await pressControl('Delete Jetty');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('deletes a bookmark from its sheet', async () => {
  await openList();
  await pressControl(/^Jetty/);

  fireEvent.press(screen.getByLabelText('Delete'));

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('restores a deleted bookmark on Undo', async () => {
  await openList();
  await pressControl('Delete Jetty');

  await pressControl('Undo');

  expect(screen.getByText('Jetty')).toBeOnTheScreen();
});
