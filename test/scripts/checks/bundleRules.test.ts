import { expect, test } from 'vitest';
import { listBundleFailures } from '../../../scripts/checks/bundleRules';

const BUNDLE = { platform: 'ios', sizeBytes: 5_500_000, modulePaths: ['/index.ts'] };

test('accepts a bundle of exactly 5.5 MB', () => {
  expect(listBundleFailures(BUNDLE)).toEqual([]);
});

test('rejects a larger bundle', () => {
  expect(listBundleFailures({ ...BUNDLE, sizeBytes: 5_500_020 })).toEqual([
    'The ios bundle exceeds 5.50 MB by 20 bytes',
  ]);
});

test.each(['/dev/ports.ts', '/test/fakes/fakeApi.ts', '/server/config.ts'])('rejects %s', (modulePath) => {
  expect(listBundleFailures({ ...BUNDLE, modulePaths: ['/index.ts', modulePath] })).toEqual([
    `The ios bundle contains ${modulePath}`,
  ]);
});

test("accepts a package's own server directory", () => {
  const modulePaths = ['/index.ts', '/node_modules/expo-router/server/index.js'];

  expect(listBundleFailures({ ...BUNDLE, modulePaths })).toEqual([]);
});

test('rejects a source map with absolute paths', () => {
  expect(listBundleFailures({ ...BUNDLE, modulePaths: ['/home/raintree/index.ts'] })).toEqual([
    'The ios source map does not list /index.ts',
  ]);
});
