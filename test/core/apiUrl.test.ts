import { expect, test } from 'vitest';
import { parseReleaseApiUrl } from '../../core/apiUrl';

test.each(['https://api.example.com', 'https://api.example.com/', ' https://api.example.com '])(
  'accepts "%s"',
  (value) => {
    expect(parseReleaseApiUrl(value)).toBe('https://api.example.com');
  },
);

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])('rejects %j', (value) => {
  expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
