import { expect, test } from 'vitest';
import { createLayerDeepLink, parseDeepLinkPath } from '../../core/deepLinks';

test('turns a map link into a router path', () => {
  expect(parseDeepLinkPath(createLayerDeepLink('psi'))).toBe('/?layer=psi');
});

test('ignores a link that leaves the app', () => {
  expect(parseDeepLinkPath('https://example.com/?layer=psi')).toBeUndefined();
});
