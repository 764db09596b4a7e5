import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { File } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { jsx, jsxs } from 'react/jsx-runtime';
import { registerWidgetRefresh, widget } from '../../../widget/phoneWidget';
import { appGroup } from '../nativeModules/expoWidgets';
import { phone } from '../support/phone';
import { TIMELINES } from './widgetStates';

jest.mock('expo-widgets', () => jest.requireActual('../nativeModules/expoWidgets'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

const ENVIRONMENT = { widgetFamily: 'systemSmall', colorScheme: 'light', widgetContentMargins: {} };

/** Evaluates the stored layout as the extension does: with @expo/ui as globals, and none of the app's modules. */
function renderLayout(props: object, environment = {}) {
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  render(runInNewContext(`(${appGroup.layout})`, globals)(props, { ...ENVIRONMENT, ...environment }));
}

async function renderWidget(state: string, environment = {}) {
  await widget.showTimeline(TIMELINES[state]);
  renderLayout(appGroup.entries[0].props, environment);
}

function listNativeProps(propName: string) {
  return screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && propName in props).map(
    ({ props }) => props,
  );
}

function listTexts() {
  return listNativeProps('text').map(({ text }) => text);
}

test.each([
  ['current', ['Office', '29°', 'Cloudy', 'PSI 54', '12:00']],
  ['stale', ['Office', '29°', 'Cloudy', 'PSI 54', '1h ago']],
  ['expired', ['Office', 'Out of date', 'Tap to refresh']],
  ['neverFetched', ['Office', 'No weather yet', 'Tap to open Raintree']],
])('the small widget draws the %s state', async (state, expectedTexts) => {
  await renderWidget(state);

  expect(listTexts()).toEqual(expectedTexts);
});

test.each([
  ['current', ['Office', 'Updated 12:00', '29°', 'Cloudy', '24-hr PSI', '54', 'Moderate']],
  ['stale', ['Office', 'Updated 1h ago', '29°', 'Cloudy', 'PSI at 12:00', '54', 'Moderate']],
  ['expired', ['Office', 'Out of date', 'Tap to refresh']],
  ['neverFetched', ['Office', 'No weather yet', 'Tap to open Raintree']],
])('the medium widget draws the %s state', async (state, expectedTexts) => {
  await renderWidget(state, { widgetFamily: 'systemMedium' });

  expect(listTexts()).toEqual(expectedTexts);
});

test('draws a placeholder before the app has stored an entry', () => {
  renderLayout({});

  expect(listTexts()).toEqual(['Raintree', 'Tap to open']);
});

test.each([
  ['current', 'light', '#0C2547'],
  ['current', 'dark', '#FFFFFF'],
  ['stale', 'light', '#4F6885'],
  ['stale', 'dark', '#A9B8CE'],
])('a %s temperature in %s mode is %s', async (state, colorScheme, color) => {
  await renderWidget(state, { colorScheme });

  const temperatureProps = listNativeProps('text').find(({ text }) => text === '29°');
  expect(temperatureProps.modifiers).toContainEqual(modifiers.foregroundStyle(color));
});

test('the whole widget links to the map', async () => {
  await renderWidget('current');

  expect(screen.root.props.modifiers).toContainEqual(modifiers.widgetURL('raintree:///'));
});

test('supplies its own margins on iOS 16', async () => {
  await renderWidget('current', { widgetContentMargins: undefined });

  expect(screen.root.props.modifiers).toContainEqual(modifiers.padding({ all: 16 }));
});

test('draws its icon from a copy in the shared container', async () => {
  await renderWidget('current');

  const [{ uiImage }] = listNativeProps('uiImage');
  expect(uiImage).toMatch(/^file:\/\/\/mock\/document\/\w+\.png$/);
  expect(new File(uiImage).exists).toBe(true);
});

test('schedules the entry that ends the figures a day later', async () => {
  await widget.showTimeline(TIMELINES.current);

  expect(appGroup.entries.at(-1)).toMatchObject({
    date: new Date('2027-01-19T12:00:01+08:00'),
    props: { content: { title: 'Out of date' } },
  });
});

test('stores no null or undefined, which UserDefaults rejects', async () => {
  await widget.showTimeline(TIMELINES.current);

  expect(JSON.stringify(appGroup.entries, (_key, value) => value ?? null)).not.toContain(':null');
});

test('asks the system for a background run every 30 minutes', () => {
  registerWidgetRefresh({ ...phone.services, widget });

  expect(registerTaskAsync).toHaveBeenCalledWith('refreshWidgets', { minimumInterval: 30 });
});

test('the background task fetches and stores the weather', async () => {
  registerWidgetRefresh({ ...phone.services, widget });
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  await runTask();

  renderLayout(appGroup.entries[0].props);
  expect(listTexts()).toEqual(['Singapore', '29°', 'Cloudy', 'PSI 54', '12:00']);
});
