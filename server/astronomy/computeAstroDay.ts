import type { AstroDay } from '../../core/astronomy/astroDay';
import { computeDaySummary } from './computeDaySummary';
import { computeMoonDetails } from './moonDetails';
import { computePlanets } from './planets';
import { computeSunDetails } from './sunDetails';
import { listExtendedTides } from './tides';

export function computeAstroDay(date: string): AstroDay {
  return {
    ...computeDaySummary(date),
    ...computeSunDetails(date),
    ...computeMoonDetails(date),
    extendedTides: listExtendedTides(date),
    planets: computePlanets(date),
  };
}
