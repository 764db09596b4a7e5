import { AppRegistry, NativeModules } from 'react-native';
import { phone } from '../support/phone';
import { TIMELINES } from './widgetStates';

const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
// The library reads its native module while it loads.
NativeModules.AndroidWidget = nativeModule;
const { registerWidgetRefresh, widget } = jest.requireActual('../../../widget/phoneWidget');

function addWidget(widgetName = 'SmallWeatherWidget', width = 168) {
  nativeModule.getWidgetInfo.mockImplementation(async (name) =>
    name === widgetName ? [{ widgetName, widgetId: 1, width, height: 176 }] : [],
  );
}

/** Returns the view tree that the native side was last given. */
function getDrawnTree(colorScheme = 'light') {
  return nativeModule.drawWidgetById.mock.lastCall[0][colorScheme];
}

function listProps({ props, children }) {
  return [props, ...children.flatMap(listProps)];
}

function listDrawnTexts() {
  return listProps(getDrawnTree()).flatMap(({ text }) => text ?? []);
}

function runHeadlessTask(widgetAction: string) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetRefresh({ ...phone.services, widget });
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({ widgetAction, widgetName: 'SmallWeatherWidget', widgetId: 1 });
}

beforeEach(() => addWidget());

test.each([
  ['current', ['Office', '29°', 'Cloudy', 'PSI 54', '18 Jan, 12:00']],
  ['stale', ['Office', '29°', 'Cloudy', 'PSI 54', '18 Jan, 12:00']],
  ['expired', ['Office', 'Out of date', 'Tap to refresh']],
  ['neverFetched', ['Office', 'No weather yet', 'Tap to open Raintree']],
])('the small widget draws the %s state', async (state, expectedTexts) => {
  await widget.showTimeline(TIMELINES[state]);

  expect(listDrawnTexts()).toEqual(expectedTexts);
});

test.each([
  ['current', ['Office', 'Updated 18 Jan, 12:00', '29°', 'Cloudy', '24-hr PSI', '54', 'Moderate']],
  ['stale', ['Office', 'Updated 18 Jan, 12:00', '29°', 'Cloudy', 'PSI at 12:00', '54', 'Moderate']],
  ['expired', ['Office', 'Out of date', 'Tap to refresh']],
  ['neverFetched', ['Office', 'No weather yet', 'Tap to open Raintree']],
])('the medium widget draws the %s state', async (state, expectedTexts) => {
  addWidget('MediumWeatherWidget', 330);

  await widget.showTimeline(TIMELINES[state]);

  expect(listDrawnTexts()).toEqual(expectedTexts);
});

test.each([
  ['current', 'light', '#0C2547'],
  ['current', 'dark', '#FFFFFF'],
  ['stale', 'light', '#4F6885'],
  ['stale', 'dark', '#A9B8CE'],
])('a %s temperature in %s mode is %s', async (state, colorScheme, color) => {
  await widget.showTimeline(TIMELINES[state]);

  expect(listProps(getDrawnTree(colorScheme))).toContainEqual(
    expect.objectContaining({ text: '29°', color }),
  );
});

test('the whole widget links to the map', async () => {
  await widget.showTimeline(TIMELINES.current);

  expect(getDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'raintree:///' },
  });
});

test('the periodic update fetches and draws the weather', async () => {
  await runHeadlessTask('WIDGET_UPDATE');

  expect(listDrawnTexts()).toEqual(['Singapore', '29°', 'Cloudy', 'PSI 54', '18 Jan, 12:00']);
});

test('a new widget shows a message until its first weather arrives', async () => {
  const releaseRoute = phone.api.holdRoute('/v1/nowcast');

  const task = runHeadlessTask('WIDGET_ADDED');
  await jest.advanceTimersByTimeAsync(100);
  expect(listDrawnTexts()).toContain('No weather yet');

  releaseRoute();
  await task;
  expect(listDrawnTexts()).toContain('29°');
});

test('a widened widget changes to the medium layout without a request', async () => {
  await runHeadlessTask('WIDGET_UPDATE');
  phone.api.requests = [];
  addWidget('SmallWeatherWidget', 330);

  await runHeadlessTask('WIDGET_RESIZED');

  expect(listDrawnTexts()).toContain('24-hr PSI');
  expect(phone.api.requests).toEqual([]);
});

test('removing a widget sends no request', async () => {
  await runHeadlessTask('WIDGET_DELETED');

  expect(phone.api.requests).toEqual([]);
});
