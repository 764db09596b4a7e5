import { expect, test } from 'vitest';
import { bookmarkNameSchema } from '../../../core/bookmarks/bookmark';

test.each(['Office', '家', 'அலுவலகம்', '<b>Mum\'s</b> "flat"', '007', 'a'.repeat(40), '🌧'.repeat(40)])(
  'keeps the name %s as typed',
  (name) => {
    expect(bookmarkNameSchema.parse(name)).toBe(name);
  },
);

test('trims surrounding white space of any kind', () => {
  expect(bookmarkNameSchema.parse('\u3000 Office\u00a0\n')).toBe('Office');
});

test.each([
  ['', 'Enter a name for this place'],
  ['   ', 'Enter a name for this place'],
  ['\u200b', 'Enter a name for this place'],
  ['\u3164\u2800', 'Enter a name for this place'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
  ['Block\t12', 'Remove tabs and line breaks from the name'],
])('refuses the name %j with "%s"', (name, expectedMessage) => {
  expect(bookmarkNameSchema.safeParse(name).error.issues[0].message).toBe(expectedMessage);
});
