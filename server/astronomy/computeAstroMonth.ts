import type { AstroMonth } from '../../core/astronomy/astroMonth';
import { listDatesOfMonth } from '../../core/time/calendar';
import { computeDaySummary } from './computeDaySummary';

export function computeAstroMonth(month: string): AstroMonth {
  return { month, days: listDatesOfMonth(month).map(computeDaySummary) };
}
