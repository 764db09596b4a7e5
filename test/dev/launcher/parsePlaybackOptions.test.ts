import { expect, test } from 'vitest';
import { parsePlaybackOptions } from '../../../dev/launcher/parsePlaybackOptions';

test('treats blank variables as unset', () => {
  expect(parsePlaybackOptions({ FEED_RECORDING_DIRECTORY: ' ', FEED_RECORDING_TIME: '' })).toBeUndefined();
});

test('resolves the directory from where npm was invoked', () => {
  const options = parsePlaybackOptions({ FEED_RECORDING_DIRECTORY: '../storm/', INIT_CWD: '/data/project' });

  expect(options?.directory).toBe('/data/storm');
});

test.each(['2021-09-27T09:30:00+08:00', '2021-09-27T09:30', ' 2021-09-27 9:30 ', '2021-09-27t01:30:00.000z'])(
  'reads "%s" as 09:30 in Singapore',
  (time) => {
    const options = parsePlaybackOptions({ FEED_RECORDING_DIRECTORY: 'storm', FEED_RECORDING_TIME: time });

    expect(options?.timeMs).toBe(Date.parse('2021-09-27T09:30:00+08:00'));
  },
);

test.each(['noon', '14:30', '2021-02-30 14:30', '2021-09-27 25:00'])('rejects the time "%s"', (time) => {
  expect(() =>
    parsePlaybackOptions({ FEED_RECORDING_DIRECTORY: 'storm', FEED_RECORDING_TIME: time }),
  ).toThrow('FEED_RECORDING_TIME must be a date and time');
});

test('rejects a time without a directory', () => {
  expect(() => parsePlaybackOptions({ FEED_RECORDING_TIME: '2021-09-27 14:30' })).toThrow(
    'FEED_RECORDING_DIRECTORY is not set',
  );
});
