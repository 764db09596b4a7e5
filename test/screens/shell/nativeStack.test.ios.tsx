import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';
import { DARK_COLORS } from '../../../theme/colors';
import { launchApp } from '../support/launchApp';

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

test('limits the back swipe to the edge of the picker', async () => {
  await launchApp('/bookmarks/new');

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
});

test('paints the dark background behind transitions in dark mode', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await launchApp();

  expect(screen.UNSAFE_getAllByType(ScreenStack).at(-1).props.nativeContainerStyle).toEqual({
    backgroundColor: DARK_COLORS.background,
  });
});
