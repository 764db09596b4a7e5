import { formatTimestamp } from '../../core/time/singaporeTime';
import { getFreshness } from '../../core/weather/dataAge';
import type { RadarFrame, StationReading } from '../../core/weather/schemas';
import { calculateMotionVector } from '../../core/weather/wind';
import type { SourceSnapshot } from '../feed/feedSource';
import type { DecodedRadarFrame } from '../radar/radarFrameStore';

export const RADAR_IMAGES_PATH = '/v1/radar/images';

/** Every frame gets the same motion vector, from the wind that is fresh at the time of the newest frame. */
export function listRadarFrames(
  frames: DecodedRadarFrame[],
  wind: SourceSnapshot<StationReading>,
): RadarFrame[] {
  const newestTimeMs = Math.max(...frames.map(({ grid }) => grid.timeMs));
  const windReadings = wind.isAvailable ? wind.records : [];
  const motionVector = calculateMotionVector(
    windReadings.filter(({ timestamp }) => getFreshness(Date.parse(timestamp), newestTimeMs) === 'fresh'),
  );
  return frames.map(({ grid, imageName, hasRain }) => ({
    time: formatTimestamp(grid.timeMs),
    imageUri: `${RADAR_IMAGES_PATH}/${imageName}`,
    bounds: grid.bounds,
    motionVector,
    hasRain,
  }));
}
