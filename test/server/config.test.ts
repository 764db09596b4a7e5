import { expect, test } from 'vitest';
import { parseConfig } from '../../server/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://raintree@localhost/raintree',
  WEATHER_FEED_URL: 'http://127.0.0.1:4001',
  PUSH_RELAY_URL: 'https://relay.example/push',
};

test('applies the defaults', () => {
  expect(parseConfig(ENVIRONMENT)).toEqual({
    ...ENVIRONMENT,
    HOST: '0.0.0.0',
    PORT: 4000,
    TRUST_PROXY: false,
  });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: ' ' }).PORT).toBe(4000);
});

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'Invalid configuration. DATABASE_URL: Expected a postgres:// URL; ' +
      'WEATHER_FEED_URL: Expected an http(s) URL; PUSH_RELAY_URL: Expected an http(s) URL',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/raintree'],
  ['WEATHER_FEED_URL', 'localhost:4001'],
  ['PUSH_RELAY_URL', 'ftp://relay.example'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'nginx'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: Expected`);
});

test.each([
  ['true', true],
  ['False', false],
  ['10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
])('accepts TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});
