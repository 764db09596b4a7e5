import { type Environment, trimEnvironment } from '../../core/environment';
import { timestampSchema } from '../../core/time/schemas';
import type { PlaybackOptions } from '../feed/recording/playback';
import { resolveArgumentPath } from './commandLine';

const TIME_PATTERN = /^([\d-]+)(?:T| +)(\d\d?:\d\d)(:[\d.]+)? ?(Z|[+-]\d\d:\d\d)?$/;

/** Seconds are optional, and a time without a UTC offset is Singapore time. */
function parseRecordingTimeMs(text: string): number {
  const [, date, time = '', seconds = ':00', offset = '+08:00'] = TIME_PATTERN.exec(text.toUpperCase()) ?? [];
  const result = timestampSchema.safeParse(`${date}T${time.padStart(5, '0')}${seconds}${offset}`);
  if (!result.success) {
    throw new Error(
      `FEED_RECORDING_TIME must be a date and time such as "2021-09-27 14:30", received "${text}"`,
    );
  }
  return Date.parse(result.data);
}

/** Returns undefined when `environment` names no recording. */
export function parsePlaybackOptions(environment: Environment): PlaybackOptions | undefined {
  const { FEED_RECORDING_DIRECTORY: directory, FEED_RECORDING_TIME: time } = trimEnvironment(environment);
  if (time && !directory) {
    throw new Error(`FEED_RECORDING_TIME is "${time}", but FEED_RECORDING_DIRECTORY is not set`);
  }
  if (!directory) {
    return undefined;
  }
  return {
    directory: resolveArgumentPath(directory, environment),
    timeMs: time ? parseRecordingTimeMs(time) : undefined,
  };
}
