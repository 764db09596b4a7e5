import { expect, test } from 'vitest';
import { parseBuildSettings } from '../../config/buildSettings';

test('uses the defaults for unset and empty variables', () => {
  expect(parseBuildSettings({ APP_IDENTIFIER: '' })).toEqual({
    APP_IDENTIFIER: 'sg.raintree.app',
    APP_BUILD_NUMBER: 1,
  });
});

test('reads values with surrounding spaces', () => {
  expect(parseBuildSettings({ APP_IDENTIFIER: ' com.example.rain ', APP_BUILD_NUMBER: '12 ' })).toEqual({
    APP_IDENTIFIER: 'com.example.rain',
    APP_BUILD_NUMBER: 12,
  });
});

test.each([
  ['APP_IDENTIFIER', 'raintree'],
  ['APP_IDENTIFIER', 'com.example.rain-tree'],
  ['APP_BUILD_NUMBER', '1.2'],
  ['APP_BUILD_NUMBER', '0'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseBuildSettings({ [name]: value })).toThrow(name);
});
