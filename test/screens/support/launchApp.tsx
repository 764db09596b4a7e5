import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../../bootstrap/AppProviders';
import {
  serializeUserData,
  USER_DATA_STORAGE_KEY,
  type UserDataSeed,
} from '../../../dev/harness/userDataSeed';
import { createPhoneServices } from '../../../platform/adapters/createPhoneServices';
import type { PlatformServices } from '../../../platform/services';
import { FAKE_API_URL } from '../../fakes/fakeApi';
import { phone } from './phone';

const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

interface LaunchOptions extends UserDataSeed {
  /** Added to the phone's real adapters. */
  services?: Partial<PlatformServices>;
}

const laidOutElements = new WeakSet();

/** Jest has no layout engine, so each new view is given the screen's size. Returns whether there was one. */
function layOutNewElements(): boolean {
  const elements = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !laidOutElements.has(node),
  );
  for (const element of elements) {
    laidOutElements.add(element);
    act(() => void element.props.onLayout({ nativeEvent: { layout: SCREEN_LAYOUT }, persist: jest.fn() }));
  }
  return elements.length > 0;
}

/** Moves the clock, and lets requests, renders and layout finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  while (layOutNewElements()) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Opens the whole app at `path`, with the native adapters. */
export async function launchApp(
  path = '/',
  { services: extraServices, ...userDataSeed }: LaunchOptions = {},
) {
  if (Object.keys(userDataSeed).length > 0) {
    phone.storageItems.set(USER_DATA_STORAGE_KEY, serializeUserData(userDataSeed));
  }
  const services = { ...createPhoneServices(FAKE_API_URL), widget: phone.widget, ...extraServices };
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Backgrounds the app and ends its process. The phone keeps what the app stored. */
export async function closeApp() {
  await changePhone(() => phone.setInForeground(false));
  screen.unmount();
  jest.clearAllTimers();
  phone.events.removeAllListeners();
  phone.isInForeground = true;
}

/** Applies a change that the phone reports to the running app. */
export async function changePhone(applyChange: () => unknown) {
  act(() => void applyChange());
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Operates a system switch, which has no role on Android. */
export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}

export function isSwitchOn(label: string): boolean {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}
