import { type Coordinate, translateCoordinate } from '../../../core/geography/coordinate';
import { createConvectiveRainField } from './convectiveRain';

export const RAIN_MODES = ['simulated', 'dry', 'everywhere'] as const;
export type RainMode = (typeof RAIN_MODES)[number];

/** Returns the radar intensity level at `coordinate`, from 0 to 33. */
export type RainField = (coordinate: Coordinate) => number;

/** Returns the rain at `timeMs`. Every simulated source derives from one model, so they agree. */
export type RainModel = (timeMs: number) => RainField;

const UNIFORM_RAIN_LEVEL = 17;

export const RAIN_MODELS: Record<RainMode, RainModel> = {
  simulated: createConvectiveRainField,
  dry: () => () => 0,
  everywhere: () => () => UNIFORM_RAIN_LEVEL,
};

/** An exponential fit to gauges under real echoes: 0.5 mm/h at level 5 and 60 mm/h at level 31. */
export function convertToRainRateMmPerHour(level: number): number {
  return level === 0 ? 0 : 0.5 * 120 ** ((level - 5) / 26);
}

/** Returns the levels on a 3 x 3 grid that is centred on `coordinate`. */
export function sampleNearbyLevels(rainField: RainField, coordinate: Coordinate): number[] {
  const offsetsKm = [-1.5, 0, 1.5];
  return offsetsKm.flatMap((eastKm) =>
    offsetsKm.map((northKm) => rainField(translateCoordinate(coordinate, { eastKm, northKm }))),
  );
}
