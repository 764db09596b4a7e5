import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { DARK_COLORS, LIGHT_COLORS } from '../../../theme/colors';
import { advanceTime, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';
import { openForecastTab, resumeOffline } from './forecastScreen';

const TABS = [
  { label: '7 days', path: '/v1/forecast/daily', otherPath: '/v1/forecast/hourly', dataText: '32°' },
  { label: '3-hourly', path: '/v1/forecast/hourly', otherPath: '/v1/nowcast', dataText: '29°' },
  // The nowcast's navy card has the dark colours in both schemes.
  {
    label: 'Now',
    path: '/v1/nowcast',
    otherPath: '/v1/forecast/daily',
    dataText: 'Cloudy',
    colors: DARK_COLORS,
  },
];

describe.each(TABS)('$label', ({ label, path, otherPath, dataText, colors = LIGHT_COLORS }) => {
  function findDataElement() {
    return screen.queryAllByText(dataText)[0];
  }

  test('shows a skeleton while its source loads', async () => {
    phone.api.holdRoute(path);

    await openForecastTab(label);

    expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();
  });

  test('says "Data unavailable" when its source fails', async () => {
    phone.api.failRoute(path);

    await openForecastTab(label);

    expect(screen.getByText('Data unavailable')).toBeOnTheScreen();
  });

  test('loads its data on Retry', async () => {
    const restoreRoute = phone.api.failRoute(path);
    await openForecastTab(label);
    restoreRoute();

    await pressControl('Retry');

    expect(findDataElement()).toBeOnTheScreen();
  });

  test('shows no notice when another source fails', async () => {
    phone.api.failRoute(otherPath);

    await openForecastTab(label);

    expect(screen.queryByText(/Data unavailable|Offline/)).toBeNull();
  });

  test('shows its cached data under both notices when a refresh fails', async () => {
    await openForecastTab(label);
    phone.api.failRoute(path);

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('Data unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Offline · updated 12:00')).toBeOnTheScreen();
    expect(findDataElement()).toBeOnTheScreen();
  });

  test('shows only the offline bar without a connection', async () => {
    await openForecastTab(label);

    await resumeOffline(10 * MINUTE_MS);

    expect(screen.getByRole('status')).toHaveTextContent('Offline · updated 12:00');
  });

  test('keeps its colours 60 minutes after the fetch', async () => {
    await openForecastTab(label);

    await resumeOffline(60 * MINUTE_MS);

    expect(findDataElement()).not.toHaveStyle({ color: colors.textSecondary });
  });

  test('is greyed out 61 minutes after the fetch', async () => {
    await openForecastTab(label);

    await resumeOffline(61 * MINUTE_MS);

    expect(findDataElement()).toHaveStyle({ color: colors.textSecondary });
  });

  test('replaces its data with the offline state 25 hours after the fetch', async () => {
    await openForecastTab(label);

    await resumeOffline(25 * HOUR_MS);

    expect(findDataElement()).toBeUndefined();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
