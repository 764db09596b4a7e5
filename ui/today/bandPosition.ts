import { clampValue } from '../../core/arithmetic';
import { type BandScale, findBand } from '../../core/weather/bands';

/** Returns the position of `value`, from 0 to 1, on a bar that gives each band the same width. */
export function getBandPosition(scale: BandScale, value: number): number {
  const { severity, minimumValue } = findBand(scale, value);
  // The last band has no upper limit, so it spans as many values as the one before it.
  const adjacentBand = scale[severity + 1] ?? scale[severity - 1] ?? scale[0];
  const valueCount = Math.abs(adjacentBand.minimumValue - minimumValue);
  // Adding a half centres each integer in its share of the band.
  const bandFraction = (Math.round(value) - minimumValue + 0.5) / valueCount;
  return (severity + clampValue(bandFraction, 0, 1)) / scale.length;
}
