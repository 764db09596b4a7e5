import { fireEvent, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { advanceTime, launchApp, pressControl } from '../support/launchApp';
import { openForecastTab } from './forecastScreen';

async function swipeToPage(position: number) {
  fireEvent(screen.UNSAFE_getByType('RNCViewPager'), 'pageSelected', { nativeEvent: { position } });
  await advanceTime();
}

function spyOnSetPage() {
  return jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');
}

test('opens from the map on the 7-day tab', async () => {
  await launchApp();

  await pressControl('Forecast');

  expect(screen.getByRole('tab', { name: '7 days' })).toBeSelected();
});

test('moves the native pager when a tab is pressed', async () => {
  await launchApp('/forecast');
  const setPage = spyOnSetPage();

  await pressControl('Now', 'tab');

  expect(setPage.mock.calls).toEqual([[2]]);
});

test('selects the tab of the page that is swiped to', async () => {
  await launchApp('/forecast');

  await swipeToPage(1);

  expect(screen.getByRole('tab', { name: '3-hourly' })).toBeSelected();
});

test('does not interrupt a swipe with a page command', async () => {
  await launchApp('/forecast');
  const setPage = spyOnSetPage();

  await swipeToPage(1);

  expect(setPage).not.toHaveBeenCalled();
});

test('hides the other pages from screen readers', async () => {
  await openForecastTab('Now');

  expect(screen.queryByText('Next 48 hours')).toBeNull();
});

test.each(['7 days', '3-hourly'])('says that "%s" is for all of Singapore', async (label) => {
  await openForecastTab(label);

  expect(screen.getByText('All Singapore')).toBeOnTheScreen();
});
