import { interpolateLinearly } from '../arithmetic';
import type { AstroDay } from './astroDay';
import type { Tide } from './tide';

// Highs and lows alternate, so four consecutive extremes are two of each.
const NEXT_TIDE_COUNT = 4;

type TideDay = Pick<AstroDay, 'extendedTides'>;

interface TideLevel {
  heightMeters: number;
  trend: 'rising' | 'falling';
  nextTide: Tide;
}

/** Returns the two highs and two lows after `timeMs`, in time order. */
export function getNextTides({ extendedTides }: TideDay, timeMs: number): Tide[] {
  return extendedTides.filter(({ time }) => Date.parse(time) > timeMs).slice(0, NEXT_TIDE_COUNT);
}

/** Interpolates a half cosine between the extremes around `timeMs`. Returns undefined without both. */
export function getTideLevel({ extendedTides }: TideDay, timeMs: number): TideLevel | undefined {
  const nextIndex = extendedTides.findIndex(({ time }) => Date.parse(time) > timeMs);
  const previousTide = extendedTides[nextIndex - 1];
  const nextTide = extendedTides[nextIndex];
  if (previousTide === undefined || nextTide === undefined) {
    return undefined;
  }

  const previousTimeMs = Date.parse(previousTide.time);
  const timeFraction = (timeMs - previousTimeMs) / (Date.parse(nextTide.time) - previousTimeMs);
  const heightFraction = (1 - Math.cos(Math.PI * timeFraction)) / 2;
  return {
    heightMeters: interpolateLinearly(previousTide.height, nextTide.height, heightFraction),
    trend: nextTide.type === 'high' ? 'rising' : 'falling',
    nextTide,
  };
}
