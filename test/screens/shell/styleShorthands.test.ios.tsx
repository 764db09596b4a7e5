import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchApp } from '../support/launchApp';

// styled-components expands its shorthands, and on a phone a longhand beats even a later shorthand.
const LONGHAND_BY_SHORTHAND = {
  padding: 'paddingTop',
  paddingVertical: 'paddingTop',
  paddingHorizontal: 'paddingLeft',
  margin: 'marginTop',
  marginVertical: 'marginTop',
  marginHorizontal: 'marginLeft',
  borderRadius: 'borderTopLeftRadius',
};

function hasOverriddenShorthand(style) {
  return Object.entries(LONGHAND_BY_SHORTHAND).some(
    ([shorthand, longhand]) =>
      shorthand in style && longhand in style && style[shorthand] !== style[longhand],
  );
}

test.each([
  '/',
  '/bookmarks',
  '/bookmarks/new',
  '/forecast',
  '/today',
  '/sun',
  '/moon',
  '/tides',
  '/night-sky',
  '/settings',
  '/about',
])('%s has no style shorthand that a phone would ignore', async (path) => {
  await launchApp(path, { bookmarks: [{}] });

  const styles = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').map(
    ({ props }) => StyleSheet.flatten(props.style) ?? {},
  );

  expect(styles.filter(hasOverriddenShorthand)).toEqual([]);
});
