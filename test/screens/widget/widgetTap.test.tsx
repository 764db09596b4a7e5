import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { changePhone, launchApp } from '../support/launchApp';

test.each(['/', '/bookmarks'])(
  'a widget tap while the app is at %s leaves only the map open',
  async (path) => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    await launchApp(path);
    const [, openUrl] = addEventListener.mock.lastCall;

    await changePhone(() => openUrl({ url: 'raintree:///' }));

    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  },
);
